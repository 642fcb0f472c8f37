import { useLayoutEffect, useRef, useState } from 'react';
import { I18nManager, Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../style/ThemeProvider.jsx';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { VideoRow } from './VideoRow.jsx';

// Swipeable arranges its actions by the system's direction, which can differ from the app's.
const CONTAINER_STYLE = { direction: I18nManager.isRTL ? 'rtl' : 'ltr', overflow: 'visible' };
// The button has a fixed width, which is the length of the swipe.
const MAX_FONT_SCALE = 1.5;

function RemoveButton({ label, onPress }) {
  return (
    <Pressable
      role="button"
      className="flex-1 items-center justify-center gap-1 rounded-xl bg-danger px-2 active:opacity-70"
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
 * custom action. `onReveal(swipeableRef)` lets the list close this row later.
 */
export function RemovableVideoRow({ id, removeLabel, onRemove, onReveal, onPress, ...rowProps }) {
  const { direction } = useTheme();
  const swipeableRef = useRef(null);
  const [revealedId, setRevealedId] = useState(null);
  const isRevealed = revealedId === id;
  const isRightToLeft = direction === 'rtl';

  // FlashList reuses this component for other ids, which must not inherit an open row.
  if (revealedId && !isRevealed) setRevealedId(null);
  useLayoutEffect(() => swipeableRef.current.reset(), [id]);

  function markRevealed() {
    setRevealedId(id);
    onReveal(swipeableRef);
  }

  function revealButton() {
    markRevealed();
    if (isRightToLeft) swipeableRef.current.openLeft();
    else swipeableRef.current.openRight();
  }

  const renderAction = () => (
    <View className="w-28 ps-2" style={{ direction }}>
      {isRevealed && <RemoveButton label={removeLabel} onPress={onRemove} />}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      childrenContainerStyle={{ direction }}
      overshootFriction={8}
      renderLeftActions={isRightToLeft ? renderAction : undefined}
      renderRightActions={isRightToLeft ? undefined : renderAction}
      onSwipeableOpenStartDrag={markRevealed}
      onSwipeableClose={() => setRevealedId(null)}
    >
      <VideoRow
        {...rowProps}
        accessibilityActions={[{ name: 'remove', label: removeLabel }]}
        onAccessibilityAction={onRemove}
        onLongPress={revealButton}
        // A swipe with a mouse ends in a click.
        onPress={() => !isRevealed && onPress()}
      />
    </Swipeable>
  );
}
