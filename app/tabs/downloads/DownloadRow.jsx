import { useTranslation } from 'react-i18next';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { VideoRow } from '../../../components/VideoRow.jsx';
import { describeError } from '../../../locales/describeError.js';
import { useFormatters, useServices } from '../../appContext.js';
import { DownloadActions } from './DownloadActions.jsx';
import { DownloadProgress } from './DownloadProgress.jsx';

export function DownloadRow({ download }) {
  const { t } = useTranslation();
  const { thumbnails } = useServices();
  const { formatAddress, formatQuality, formatVideoDuration } = useFormatters();

  return (
    <VideoRow
      role="group"
      aria-label={download.title}
      title={download.title}
      thumbnailUri={download.thumbnailUrl}
      fallbackThumbnailUri={thumbnails.getThumbnailUri(download.id)}
      qualityLabel={formatQuality(download)}
      durationLabel={formatVideoDuration(download.durationSec)}
      details={[formatAddress(download.site)]}
    >
      {download.state === 'failed' ? (
        <NoticeBox
          title={t('downloads.status.failed')}
          message={describeError(t, { code: download.errorCode, reason: download.errorReason })}
        />
      ) : (
        <DownloadProgress download={download} />
      )}
      <DownloadActions download={download} />
    </VideoRow>
  );
}
