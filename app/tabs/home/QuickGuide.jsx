import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { SectionHeading } from '../../../components/SectionHeading.jsx';

const STEPS = [
  { icon: 'share-2', titleKey: 'home.guide.linkTitle', noteKey: 'home.guide.linkNote' },
  { icon: 'sliders', titleKey: 'home.guide.qualityTitle', noteKey: 'home.guide.qualityNote' },
  { icon: 'play-circle', titleKey: 'home.guide.galleryTitle', noteKey: 'home.guide.galleryNote' },
];

export function QuickGuide() {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-2">
      <SectionHeading>{t('home.guideHeading')}</SectionHeading>
      {STEPS.map(({ icon, titleKey, noteKey }) => (
        <View key={icon} accessible className="flex-row items-center gap-3">
          <View className="size-11 items-center justify-center rounded-xl bg-tint">
            <Icon name={icon} size={20} tone="accent" />
          </View>
          <View className="flex-1">
            <AppText variant="label">{t(titleKey)}</AppText>
            <AppText variant="detail" tone="soft">
              {t(noteKey)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
