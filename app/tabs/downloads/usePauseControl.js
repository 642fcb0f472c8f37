import { useTranslation } from 'react-i18next';
import { canCancelDownload } from '../../../store/selectors.js';
import { useEngine } from '../../appContext.js';

/** Returns the props of a Pause or Resume button, or null when there is nothing to pause. */
export function usePauseControl(download) {
  const { t } = useTranslation();
  const { downloads } = useEngine();
  const { id, state, isPaused, waitReason } = download;

  if (!canCancelDownload(download)) return null;
  if (isPaused) {
    return {
      icon: 'play',
      label: t('downloads.resume'),
      onPress: () => downloads.resumeDownload(id),
    };
  }
  if (state === 'queued' || waitReason === 'wifi') return null;
  return { icon: 'pause', label: t('downloads.pause'), onPress: () => downloads.pauseDownload(id) };
}
