import { useNavigation } from '@react-navigation/native';
import { CONCURRENT_DOWNLOAD_LIMIT } from '@stowreel/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Meter } from '../../../components/Meter.jsx';
import { Panel } from '../../../components/Panel.jsx';
import { countActiveDownloads } from '../../../store/selectors.js';
import { useDownloads, useFormatters } from '../../appContext.js';
import { useAvailableQuota } from '../../useAvailableQuota.js';

export function QuotaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClockTime } = useFormatters();
  const { limit, remaining, resetsAt } = useAvailableQuota();
  const activeCount = useDownloads(({ items }) => countActiveDownloads(items));

  return (
    <Panel className="px-4">
      <View className="gap-3 py-4">
        <View className="flex-row items-center gap-3">
          <Icon name="pie-chart" size={20} tone="accent" />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="strong">{t('common.quotaLeft', { remaining, limit })}</AppText>
            <AppText variant="detail" tone="soft">
              {t('common.quotaReset', { time: formatClockTime(resetsAt) })}
            </AppText>
          </View>
        </View>
        <Meter fraction={remaining / limit} label={t('home.quotaMeter')} />
      </View>
      <Pressable
        role="button"
        className="min-h-[52px] flex-row items-center gap-3 border-t border-divider py-2 active:opacity-70"
        onPress={() => navigation.navigate('Downloads')}
      >
        <Icon name="activity" size={20} tone="accent" />
        <AppText variant="secondary" className="flex-1">
          {t('home.activeDownloads', { active: activeCount, limit: CONCURRENT_DOWNLOAD_LIMIT })}
        </AppText>
        <Icon name="chevron-right" size={20} tone="soft" />
      </Pressable>
    </Panel>
  );
}
