import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { BrandMark } from './BrandMark.jsx';
import { IconButton } from './IconButton.jsx';

/** Shows the mark, or a back arrow when `onBack` is set. `children` are the actions at the end. */
export function ScreenHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-1 px-2.5 py-2">
      {onBack ? (
        <IconButton icon="arrow-left" tone="accent" label={t('common.back')} onPress={onBack} />
      ) : (
        <View className="size-11 items-center justify-center">
          <BrandMark size={34} />
        </View>
      )}
      <AppText role="heading" aria-level={1} variant="screenTitle" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
