import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { IconButton } from '../../../components/IconButton.jsx';
import { ProgressRing } from '../../../components/ProgressRing.jsx';
import { Thumbnail } from '../../../components/Thumbnail.jsx';
import { TitleText } from '../../../components/TitleText.jsx';
import { isActiveDownload, isUnfinishedDownload } from '../../../store/selectors.js';
import { FLOATING_SHADOW } from '../../../style/theme.js';
import { useDownloads, useFormatters, useServices } from '../../appContext.js';
import { useDownloadStatus } from './useDownloadStatus.js';
import { usePauseControl } from './usePauseControl.js';

/** Prefers a download that has just been saved, then one that is moving. */
function selectShownDownload({ items }) {
  const download =
    items.find(({ state }) => state === 'done') ??
    items.find((item) => isActiveDownload(item) && !item.isPaused) ??
    items.find(isUnfinishedDownload);
  const otherCount = items.filter((item) => item !== download && isUnfinishedDownload(item)).length;
  return { download, otherCount };
}

function DownloadCard({ download, otherCount, onOpen }) {
  const { t } = useTranslation();
  const { thumbnails } = useServices();
  const { formatDetails, formatPercent } = useFormatters();
  const { label, icon, tone, isIdle, fraction } = useDownloadStatus(download);
  const pauseControl = usePauseControl(download);
  const percentLabel = !isIdle && fraction < 1 && formatPercent(fraction);
  const moreLabel = otherCount > 0 && t('downloads.moreCount', { count: otherCount });

  return (
    <View
      className="mx-4 my-2 flex-row items-center rounded-2xl border border-accent bg-page pe-2"
      style={FLOATING_SHADOW}
    >
      <Pressable
        role="button"
        aria-label={t('downloads.openDownloads', { title: download.title })}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-70"
        onPress={onOpen}
      >
        <Thumbnail
          uri={download.thumbnailUrl}
          fallbackUri={thumbnails.getThumbnailUri(download.id)}
          className="size-12 rounded-lg"
        />
        <View className="flex-1">
          <TitleText variant="label" numberOfLines={1}>
            {download.title}
          </TitleText>
          <AppText variant="detail" tone="soft">
            {formatDetails([label, percentLabel, moreLabel])}
          </AppText>
        </View>
      </Pressable>
      <ProgressRing fraction={fraction}>
        {pauseControl ? (
          <IconButton tone="accent" {...pauseControl} />
        ) : (
          <Icon name={icon} size={20} tone={tone} />
        )}
      </ProgressRing>
    </View>
  );
}

export function RunningDownloadCard({ onOpen }) {
  const { download, otherCount } = useDownloads(useShallow(selectShownDownload));
  if (!download) return null;
  return <DownloadCard download={download} otherCount={otherCount} onOpen={onOpen} />;
}
