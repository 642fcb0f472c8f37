import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { ignoreFailure } from '../ignoreFailure.js';

const UPDATE_INTERVAL_MS = 1000;

/**
 * Starts, updates and stops the ongoing notification, which on Android is the foreground service,
 * so that it matches `getContent()`. A null content means that there is no work.
 */
export function createWorkNotification({ background, permissions, getContent, getChannelName }) {
  const mutex = new Mutex();
  // 'unknown' at launch, since a killed process can leave its notification behind.
  let status = 'unknown';
  let shownContent = null;
  let throttleTimer = null;

  function throttleUpdates() {
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      synchronizeContent();
    }, UPDATE_INTERVAL_MS);
  }

  async function startWork() {
    // The notification prompt is not awaited, because the phone can be locked before it is
    // answered. After a grant, the next update makes the notification visible.
    await permissions.waitForGalleryPrompt();
    const content = getContent();
    if (!content) return;
    try {
      const { title, body } = content;
      await background.startWork({ channelName: getChannelName(), title, body });
      status = 'started';
      shownContent = { title, body, percent: null };
      throttleUpdates();
    } catch {
      // Android 12 and later refuse a start from the background. Downloads continue without it.
      status = 'refused';
    }
  }

  async function updateWork(content) {
    if (throttleTimer || shallow(content, shownContent)) return;
    shownContent = content;
    await background.updateWork(content).finally(throttleUpdates);
  }

  async function stopWork() {
    if (status === 'stopped') return;
    clearTimeout(throttleTimer);
    throttleTimer = null;
    await background.stopWork();
    status = 'stopped';
  }

  async function applyContent() {
    const content = getContent();
    if (!content) await stopWork();
    else if (status === 'started') await updateWork(content);
    else if (status !== 'refused') await startWork();
  }

  function synchronizeContent() {
    return ignoreFailure(mutex.runExclusive(applyContent));
  }

  function synchronizeProgress() {
    if (status === 'started' && !throttleTimer) synchronizeContent();
  }

  function allowNextStart() {
    if (status === 'refused') status = 'unknown';
  }

  return { synchronizeContent, synchronizeProgress, allowNextStart };
}
