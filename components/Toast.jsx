import { useEffect } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { getTextBasisStyle } from '../style/textBasis.js';
import { FLOATING_SHADOW } from '../style/theme.js';
import { AppText } from './AppText.jsx';

export function Toast({ message, actionLabel, onAction }) {
  // The keyboard covers the bottom of the screen, where a toast is shown.
  useEffect(() => {
    Keyboard.dismiss();
  }, [message]);

  return (
    <View
      role="status"
      className="min-h-[52px] flex-row flex-wrap items-center justify-end rounded-2xl bg-ink p-1"
      style={FLOATING_SHADOW}
    >
      <AppText variant="secondary" tone="inverse" className="p-3" style={getTextBasisStyle(160)}>
        {message}
      </AppText>
      {Boolean(actionLabel) && (
        <Pressable
          role="button"
          className="min-h-11 justify-center px-3 active:opacity-70"
          onPress={onAction}
        >
          <AppText variant="label" tone="inverse" className="underline">
            {actionLabel}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
