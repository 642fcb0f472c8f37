import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { describeError } from '../../../locales/describeError.js';
import { useDownloads, useFormatters } from '../../appContext.js';
import { useAnnouncement } from '../../useAnnouncement.js';
import { selectVisibleDownloads, useDownloadStatus } from './useDownloadStatus.js';

const ANNOUNCED_STEP_COUNT = 4;

function DownloadAnnouncement({ download }) {
  const { t } = useTranslation();
  const { formatDetails, formatPercent } = useFormatters();
  const { name, label, fraction } = useDownloadStatus(download);

  const stepFraction = Math.floor(fraction * ANNOUNCED_STEP_COUNT) / ANNOUNCED_STEP_COUNT;
  const detail =
    name === 'failed'
      ? describeError(t, { code: download.errorCode, reason: download.errorReason })
      : stepFraction > 0 && stepFraction < 1 && formatPercent(stepFraction);
  useAnnouncement(
    t('downloads.announcement', { status: formatDetails([label, detail]), title: download.title }),
  );
  return null;
}

/** Tells a screen reader, on any screen, of each state change and each quarter of progress. */
export function DownloadAnnouncements() {
  const downloads = useDownloads(useShallow(selectVisibleDownloads));
  return downloads.map((download) => (
    <DownloadAnnouncement key={download.id} download={download} />
  ));
}
