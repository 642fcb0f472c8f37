import { ScrollView, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

/** Fills its parent, and scrolls when the text is large. `children` is the next action. */
export function EmptyState({ icon, title, hint, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-6 p-6"
    >
      <View className="size-32 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={64} tone="accent" />
      </View>
      <View className="w-full max-w-[320px] gap-2">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText variant="secondary" tone="soft" className="text-center">
          {hint}
        </AppText>
      </View>
      {children}
    </ScrollView>
  );
}
