import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { useSwipeReveal } from './useSwipeReveal.js';
import { VideoRow } from './VideoRow.jsx';

const BUTTON_WIDTH = 104;
const BUTTON_GAP = 8;
// Larger text would not fit BUTTON_WIDTH.
const MAX_FONT_SCALE = 1.5;

function RemoveButton({ label, onPress }) {
  return (
    <Pressable
      role="button"
      className="absolute inset-y-0 end-0 items-center justify-center gap-1 rounded-xl bg-danger px-2 active:opacity-70"
      style={{ width: BUTTON_WIDTH }}
      onPress={onPress}
    >
      <Icon name="trash-2" size={20} tone="inverse" />
      <AppText
        variant="caption"
        tone="inverse"
        className="text-center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

/**
 * A VideoRow whose remove button appears after a swipe or a long press. Screen readers get it as a
 * custom action.
 */
export function RemovableVideoRow({
  itemId,
  removeLabel,
  onRemove,
  isRevealed,
  onRevealChange,
  onPress,
  ...rowProps
}) {
  const { swipeGesture, offsetStyle, isSwiping } = useSwipeReveal({
    itemId,
    distance: BUTTON_WIDTH + BUTTON_GAP,
    isRevealed,
    onRevealChange,
  });
  const isButtonShown = isRevealed || isSwiping;

  return (
    <View>
      {isButtonShown && <RemoveButton label={removeLabel} onPress={onRemove} />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          <VideoRow
            {...rowProps}
            accessibilityActions={[{ name: 'remove', label: removeLabel }]}
            onAccessibilityAction={onRemove}
            onLongPress={() => onRevealChange(true)}
            // A swipe with a mouse ends in a click.
            onPress={() => !isButtonShown && onPress()}
          />
          {isRevealed && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0"
              onPress={() => onRevealChange(false)}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
