import { Pressable, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

/** `trailing` sits at the end and `children` below. With `onPress` the whole row is the target. */
export function SettingsRow({
  icon,
  title,
  note,
  isDestructive = false,
  trailing,
  children,
  ...pressableProps
}) {
  const content = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 flex-row items-start gap-3">
        {icon && <Icon name={icon} size={22} tone={isDestructive ? 'danger' : 'accent'} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="row" tone={isDestructive ? 'danger' : 'ink'}>
            {title}
          </AppText>
          {Boolean(note) && (
            <AppText variant="secondary" tone="soft">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );

  return pressableProps.onPress ? (
    <Pressable className="py-4 active:opacity-70" {...pressableProps}>
      {content}
    </Pressable>
  ) : (
    <View className="gap-3 py-4">
      {content}
      {children}
    </View>
  );
}
