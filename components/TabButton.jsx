import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { TAB_ROLE } from './tabRole.js';

// Four labels share one line. Like the system's tab bar, iOS enlarges a tab on a long press.
const MAX_FONT_SCALE = 1.2;

export function TabButton({ icon, label, isSelected, badge, isBadgeAlert, ...pressableProps }) {
  const tone = isSelected ? 'accent' : 'soft';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5 py-2 active:opacity-60"
      {...pressableProps}
    >
      <View>
        <Icon name={icon} tone={tone} />
        {Boolean(badge) && (
          <View
            className={clsx(
              'absolute -end-3.5 -top-1.5 min-w-5 items-center rounded-full border-2 border-page px-0.5 py-px',
              isBadgeAlert ? 'bg-danger' : 'bg-accent',
            )}
          >
            <AppText variant="badge" tone="inverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}
