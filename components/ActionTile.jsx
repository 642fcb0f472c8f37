import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';

/** A button with its icon above its label. Three fit in a wrapping row at the default text size. */
export function ActionTile({ icon, label, isBusy = false, onPress }) {
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      className="min-w-[31%] max-w-full grow items-center gap-1 rounded-xl bg-tint px-1 py-3 active:opacity-70"
      onPress={onPress}
    >
      <View className="h-6 justify-center">
        {isBusy ? <Spinner /> : <Icon name={icon} size={22} tone="accent" />}
      </View>
      <AppText variant="label" tone="accent" className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
