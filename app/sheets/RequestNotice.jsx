import { useTranslation } from 'react-i18next';
import { NoticeBox } from '../../components/NoticeBox.jsx';
import { describeError } from '../../locales/describeError.js';
import { useFormatters } from '../appContext.js';
import { OpenSettingsButton } from '../OpenSettingsButton.jsx';
import { useAnnouncement } from '../useAnnouncement.js';

/** Explains the blocker or the error of a `useDownloadRequest` result. */
export function RequestNotice({ request: { blocker, quota, error } }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const errorMessage = error && describeError(t, error);
  useAnnouncement(errorMessage);

  if (blocker === 'permission') {
    return (
      <NoticeBox icon="lock" message={t('errors.permissionDenied')}>
        <OpenSettingsButton />
      </NoticeBox>
    );
  }
  if (blocker === 'quota') {
    return (
      <NoticeBox
        tone="accent"
        icon="clock"
        title={t('common.quotaLeft', { remaining: quota.remaining, limit: quota.limit })}
        message={t('options.quotaUsed', { time: formatClockTime(quota.resetsAt) })}
      />
    );
  }
  return errorMessage ? <NoticeBox message={errorMessage} /> : null;
}
