import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Meter } from '../../../components/Meter.jsx';
import { useFormatters } from '../../appContext.js';
import { useDownloadStatus } from './useDownloadStatus.js';

const NOTE_KEYS = { queued: 'downloads.queuedNote', wifi: 'downloads.wifiNote' };

export function DownloadProgress({ download }) {
  const { t } = useTranslation();
  const { formatDetails, formatPercent, formatSize } = useFormatters();
  const { name, label, icon, tone, isIdle, fraction, bytesDone } = useDownloadStatus(download);

  const done = formatSize(bytesDone);
  const byteProgress = download.sizeBytes
    ? t('downloads.byteProgress', { done, total: formatSize(download.sizeBytes) })
    : done;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row items-center gap-1.5">
          <Icon name={icon} size={16} tone={tone} />
          <AppText variant="label" tone={tone} className="shrink">
            {label}
          </AppText>
        </View>
        <AppText variant="label">{formatPercent(fraction)}</AppText>
      </View>
      <Meter fraction={fraction} isIdle={isIdle} label={t('downloads.progressLabel')} />
      <AppText variant="detail" tone="soft">
        {formatDetails([byteProgress, NOTE_KEYS[name] && t(NOTE_KEYS[name])])}
      </AppText>
    </View>
  );
}
