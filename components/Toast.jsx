import { View } from 'react-native';
import { FLOATING_SHADOW } from '../style/theme.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';

export function Toast({ message, actionLabel, onAction }) {
  return (
    <View
      role="status"
      className="min-h-[52px] flex-row flex-wrap items-center justify-end rounded-2xl border border-divider bg-panel p-1"
      style={FLOATING_SHADOW}
    >
      <AppText variant="secondary" className="shrink grow basis-40 px-3 py-3">
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <Button isCompact variant="plain" label={actionLabel} onPress={onAction} />
      )}
    </View>
  );
}
