import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BrandMark } from '../../../components/BrandMark.jsx';

/** Its lower edge extends behind the rounded corners of the panel that follows. */
export function LinkCardBanner() {
  const { t } = useTranslation();
  return (
    <View className="-mb-5 gap-0.5 overflow-hidden rounded-t-2xl bg-accent px-4 pb-10 pt-6">
      <View className="absolute start-[68%] top-1 opacity-15">
        <BrandMark size={190} tone="inverse" />
      </View>
      <AppText role="heading" variant="screenTitle" tone="inverse">
        {t('home.headline')}
      </AppText>
      <AppText variant="secondary" tone="inverse">
        {t('home.tagline')}
      </AppText>
    </View>
  );
}
