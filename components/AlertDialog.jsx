import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Overlay } from './Overlay.jsx';

/** Shown while mounted. `action` holds the props of the confirming Button. */
export function AlertDialog({
  icon,
  title,
  message,
  isDestructive = false,
  action,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // Closing would not stop an action that is already running.
  function requestClose() {
    if (!action.isBusy) onClose();
  }

  return (
    <Overlay label={title} onClose={requestClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerClassName="grow items-center justify-center p-4"
        >
          <View
            onAccessibilityEscape={requestClose}
            className="w-full max-w-[360px] gap-4 rounded-3xl border border-outline bg-panel p-6"
          >
            <View
              className={clsx(
                'size-14 items-center justify-center self-center rounded-full',
                isDestructive ? 'bg-danger-tint' : 'bg-tint',
              )}
            >
              <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />
            </View>
            <View className="gap-2">
              <AppText role="heading" variant="dialogTitle" className="text-center">
                {title}
              </AppText>
              <AppText tone="soft" className="text-center">
                {message}
              </AppText>
            </View>
            {children}
            <View className="gap-2">
              <Button variant={isDestructive ? 'danger' : 'primary'} {...action} />
              <Button
                variant="neutral"
                label={t('common.cancel')}
                disabled={action.isBusy}
                onPress={onClose}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
