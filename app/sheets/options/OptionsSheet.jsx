import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { DividedPanel } from '../../../components/DividedPanel.jsx';
import { SheetFrame } from '../../../components/SheetFrame.jsx';
import { Thumbnail } from '../../../components/Thumbnail.jsx';
import { TitleText } from '../../../components/TitleText.jsx';
import { useEngine, useFormatters, useHistory } from '../../appContext.js';
import { closeScreen } from '../../navigation/routes.js';
import { RequestNotice } from '../RequestNotice.jsx';
import { useDownloadRequest } from '../useDownloadRequest.js';
import { AlreadySavedNotice } from './AlreadySavedNotice.jsx';
import { QualityRow } from './QualityRow.jsx';

export function OptionsSheet({ navigation, route }) {
  const { videoInfo } = route.params;
  const { t } = useTranslation();
  const { downloads } = useEngine();
  const { formatAddress, formatVideoDuration } = useFormatters();
  const savedEntry = useHistory((history) => history.findByVideoKey(videoInfo.videoKey));
  const request = useDownloadRequest(videoInfo);
  const { quota, blocker, isSubmitting, submitRequest } = request;

  function selectQuality(quality) {
    if (!isSubmitting) submitRequest(() => downloads.enqueueDownload(videoInfo, quality));
  }

  return (
    <SheetFrame title={t('options.title')} onClose={() => closeScreen(navigation)}>
      <Thumbnail
        isUncropped
        uri={videoInfo.thumbnailUrl}
        durationLabel={formatVideoDuration(videoInfo.durationSec)}
        className="aspect-video w-full rounded-xl"
      />
      <View className="gap-1">
        <TitleText variant="heading" numberOfLines={3}>
          {videoInfo.title}
        </TitleText>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="secondary" tone="soft" className="max-w-full">
            {formatAddress(videoInfo.site)}
          </AppText>
          {blocker !== 'quota' && (
            <AppText variant="secondary" tone="soft">
              {t('common.quotaLeft', { remaining: quota.remaining, limit: quota.limit })}
            </AppText>
          )}
        </View>
      </View>
      <RequestNotice request={request} />
      {savedEntry && <AlreadySavedNotice entry={savedEntry} />}
      <DividedPanel>
        {videoInfo.options.map((option) => (
          <QualityRow
            key={option.quality}
            option={option}
            blocker={blocker}
            onPress={() => selectQuality(option.quality)}
          />
        ))}
      </DividedPanel>
    </SheetFrame>
  );
}
