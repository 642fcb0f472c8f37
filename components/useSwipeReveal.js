import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_MS } from '../style/theme.js';
import { useTheme } from '../style/ThemeProvider.jsx';

const DRAG_START_OFFSETS = [-12, 12];
// A release counts as if the finger kept its speed for this long.
const MOMENTUM_SEC = 0.05;
const TIMING = { duration: TRANSITION_MS };

/**
 * Slides a row towards the start by up to `distance`. The library's Swipeable cannot mirror this:
 * its right-hand container covers the left-hand actions and takes their taps.
 */
export function useSwipeReveal({ itemId, distance, isRevealed, onRevealChange }) {
  const startSign = useTheme().direction === 'rtl' ? 1 : -1;
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  // FlashList reuses a row for other items, which must not inherit its offset.
  useLayoutEffect(() => offset.set(0), [itemId, offset]);
  useLayoutEffect(() => {
    offset.set(withTiming(isRevealed ? distance : 0, TIMING));
  }, [itemId, isRevealed, distance, offset]);

  function finishSwipe(shouldReveal) {
    setIsSwiping(false);
    onRevealChange(shouldReveal);
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(DRAG_START_OFFSETS)
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX * startSign, 0, distance)))
    .onEnd(({ velocityX }) => {
      const shouldReveal = offset.get() + velocityX * startSign * MOMENTUM_SEC > distance / 2;
      offset.set(
        withTiming(shouldReveal ? distance : 0, TIMING, () =>
          scheduleOnRN(finishSwipe, shouldReveal),
        ),
      );
    });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() * startSign }],
  }));

  return { swipeGesture, offsetStyle, isSwiping };
}
