import { extractLink } from '@stowreel/contract';
import { Mutex } from 'async-mutex';
import { hasSeveralVideos, openTab, openVideoSheet } from './routes.js';

/** Acts on shares, deep links and notification taps, in the order of their arrival. */
export function routeIncomingEvents({ services, stores, engine, navigationRef }) {
  const linkMutex = new Mutex();

  /** The navigator mounts once the stores are loaded and the first-run notice is accepted. */
  async function waitForNavigator() {
    if (navigationRef.isReady()) return;
    await new Promise((resolve) => {
      const unsubscribe = navigationRef.addListener('ready', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves to false when the user has to choose in a sheet, which also explains a refusal. */
  async function enqueueDefaultQuality(videoInfo) {
    const { defaultQuality } = stores.settings.getState();
    const option = videoInfo.options.find(({ quality }) => quality === defaultQuality);
    if (!option?.available || hasSeveralVideos(videoInfo)) return false;
    // Android delivers a share again when it restores the app from Recents.
    if (stores.history.getState().findByVideoKey(videoInfo.videoKey)) return false;
    try {
      await engine.downloads.enqueueDownload(videoInfo, option.quality);
      stores.linkForm.getState().clearQueuedLink(videoInfo.sourceUrl);
      return true;
    } catch {
      return false;
    }
  }

  async function receiveLink({ type, text }) {
    await waitForNavigator();
    openTab(navigationRef, 'Home');
    const linkForm = stores.linkForm.getState();
    linkForm.setText(extractLink(text) ?? text);
    const videoInfo = await linkForm.analyseText();
    if (!videoInfo) return;

    // Any web page can open a deep link, so only a share starts a download without a tap.
    const isEnqueued = type === 'share' && (await enqueueDefaultQuality(videoInfo));
    await waitForNavigator();
    if (isEnqueued) openTab(navigationRef, 'Downloads');
    else openVideoSheet(navigationRef, videoInfo);
  }

  async function openNotificationTarget({ screen, entryId }) {
    await waitForNavigator();
    openTab(navigationRef, screen === 'video' ? 'History' : 'Downloads');
    if (screen === 'video') navigationRef.navigate('VideoDetail', { entryId });
  }

  services.incoming.subscribe((event) => {
    if (event.type === 'open') openNotificationTarget(event.target);
    else linkMutex.runExclusive(() => receiveLink(event));
  });
}
