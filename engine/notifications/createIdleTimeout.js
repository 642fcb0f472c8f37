import { ignoreFailure } from '../ignoreFailure.js';

// Android 15 allows a dataSync service 6 hours a day, and waiting must not use them up.
const IDLE_TIMEOUT_MS = 60 * 60 * 1000;
const NOTICE_ID = 'resume-downloads';

/** Expires, with a tap-to-resume notice, after an hour of waiting in the background. */
export function createIdleTimeout({ notifications, translate, onExpire }) {
  let timer = null;
  let isExpired = false;

  function expireTimeout() {
    isExpired = true;
    ignoreFailure(
      notifications.postNotice({
        id: NOTICE_ID,
        channelName: translate('notifications.resultChannel'),
        title: translate('notifications.stoppedTitle'),
        body: translate('notifications.stoppedBody'),
        target: { screen: 'downloads' },
      }),
    );
    onExpire();
  }

  function startTimer() {
    if (!isExpired) timer ??= setTimeout(expireTimeout, IDLE_TIMEOUT_MS);
  }

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function clearExpiry() {
    isExpired = false;
    ignoreFailure(notifications.dismissNotice(NOTICE_ID));
  }

  return { startTimer, stopTimer, clearExpiry, hasExpired: () => isExpired };
}
