import { clsx } from 'clsx';
import { View } from 'react-native';
import { AppText } from './AppText.jsx';

// A badge sits on a thumbnail of fixed size, which larger text would cover.
const MAX_FONT_SCALE = 1.4;

export function Badge({ label, className }) {
  return (
    <View className={clsx('rounded bg-black/75 px-1.5 py-0.5', className)}>
      <AppText variant="badge" tone="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
