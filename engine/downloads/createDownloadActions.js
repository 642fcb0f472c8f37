import { canCancelDownload, canRetryDownload, isFailedDownload } from '../../store/selectors.js';

/** A tap can arrive after the state has changed, so an action that no longer applies is ignored. */
export function createDownloadActions({ stores, permissions }) {
  const { getDownload, updateDownload } = stores.downloads.getState();

  function matchesDownload(id, predicate) {
    const download = getDownload(id);
    return download !== undefined && predicate(download);
  }

  function cancelDownload(id) {
    if (matchesDownload(id, canCancelDownload)) updateDownload(id, { state: 'cancelled' });
  }

  function dismissDownload(id) {
    if (matchesDownload(id, isFailedDownload)) updateDownload(id, { state: 'cancelled' });
  }

  function retryDownload(id) {
    if (!matchesDownload(id, canRetryDownload)) return;
    permissions.requestPermissions();
    updateDownload(id, {
      state: 'queued',
      isRetryPending: true,
      errorCode: null,
      errorReason: null,
    });
  }

  function pauseDownload(id) {
    if (matchesDownload(id, canCancelDownload)) updateDownload(id, { isPaused: true });
  }

  function resumeDownload(id) {
    updateDownload(id, { isPaused: false });
  }

  function allowMobileData(id) {
    updateDownload(id, { allowsMobileData: true });
  }

  return {
    cancelDownload,
    dismissDownload,
    retryDownload,
    pauseDownload,
    resumeDownload,
    allowMobileData,
  };
}
