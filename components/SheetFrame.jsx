import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../style/theme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';

const ENTRY_OFFSET = 160;
const DRAG_START_OFFSET = 8;
const DISMISS_OFFSET = 80;
const MIN_SCRIM_HEIGHT = 16;

function useSheetMotion(onClose) {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_OFFSET)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onClose);
      // onClose can ask for confirmation and leave the sheet open.
      offset.set(withTiming(0, { duration: TRANSITION_MS }));
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, offsetStyle };
}

/** A bottom sheet over a scrim. `children` scroll above the keyboard; `footer` stays in view. */
export function SheetFrame({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { dragGesture, offsetStyle } = useSheetMotion(onClose);

  return (
    <View className="flex-1 bg-black/60">
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + MIN_SCRIM_HEIGHT }}
          onPress={onClose}
        />
        <Animated.View style={[styles.sheet, offsetStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-[20px] border border-b-0 border-outline bg-page"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View className="mt-2 h-1 w-10 self-center rounded-full bg-divider" />
                <View className="flex-row items-center pb-1 pe-1.5 ps-4">
                  <AppText role="heading" variant="heading" className="flex-1">
                    {title}
                  </AppText>
                  <IconButton icon="x" tone="soft" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-4 pb-4 pt-1"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-3 border-t border-divider p-4">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
});
