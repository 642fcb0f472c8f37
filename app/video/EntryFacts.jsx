import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.jsx';
import { DividedPanel } from '../../components/DividedPanel.jsx';
import { TitleText } from '../../components/TitleText.jsx';
import { useFormatters } from '../appContext.js';

function FactRow({ label, value }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 py-3">
      <AppText variant="secondary" tone="soft">
        {label}
      </AppText>
      <AppText variant="label" className="shrink">
        {value}
      </AppText>
    </View>
  );
}

export function EntryFacts({ entry }) {
  const { t } = useTranslation();
  const { formatAddress, formatClockTime, formatDay, formatDetails, formatQuality, formatSize } =
    useFormatters();

  return (
    <DividedPanel>
      <FactRow label={t('video.quality')} value={formatQuality(entry)} />
      <FactRow label={t('video.size')} value={formatSize(entry.sizeBytes)} />
      <FactRow
        label={t('video.saved')}
        value={formatDetails([formatDay(entry.savedAt), formatClockTime(entry.savedAt)])}
      />
      <FactRow label={t('video.site')} value={formatAddress(entry.site)} />
      <View className="gap-1 py-3">
        <AppText variant="secondary" tone="soft">
          {t('video.link')}
        </AppText>
        <TitleText selectable variant="secondary">
          {entry.sourceUrl}
        </TitleText>
      </View>
    </DividedPanel>
  );
}
