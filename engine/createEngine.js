import { AppError, cleanLink, extractLink } from '@stowreel/contract';
import { createNetworkMonitor } from './createNetworkMonitor.js';
import { createDownloadQueue } from './downloads/createDownloadQueue.js';
import { assertSameItem } from './downloads/videoFields.js';
import { createHistoryActions } from './history/createHistoryActions.js';
import { ignoreFailure } from './ignoreFailure.js';
import { createAccountActions } from './session/createAccountActions.js';
import { createSession } from './session/createSession.js';
import { createHistorySync } from './sync/createHistorySync.js';

/** The app's logic. It runs outside React, so downloads continue while no screen is mounted. */
export function createEngine({ services, stores, translate }) {
  const networkMonitor = createNetworkMonitor({ services, stores });
  const session = createSession({ services, stores, networkMonitor });
  const queue = createDownloadQueue({ services, stores, session, networkMonitor, translate });
  const history = createHistoryActions({ services, stores });
  const sync = createHistorySync({ services, stores, session });
  const account = createAccountActions({ services, stores, session, queue, history, sync });
  const subscriptions = [];
  let startPromise = null;

  const isNoticeAccepted = () => stores.settings.getState().responsibleUseAcceptedAt !== null;

  /** Also creates the guest session that an offline first run could not. */
  function refreshProfile() {
    if (isNoticeAccepted() && stores.session.getState().isOnline) {
      ignoreFailure(session.refreshProfile());
    }
  }

  async function handleForegroundChange(isForeground) {
    if (!isForeground) return;
    await ignoreFailure(networkMonitor.refreshNetworkState());
    refreshProfile();
  }

  function handleSessionChange(state, previousState) {
    if (state.isOnline && !previousState.isOnline) refreshProfile();
  }

  async function loadStores() {
    const savedStores = [stores.settings, stores.session, stores.downloads, stores.jobReleases];
    await Promise.all(savedStores.map((store) => store.getState().load()));
    // The launch does not wait for a large history, and History shows its own load error.
    ignoreFailure(stores.history.getState().load());
  }

  async function launchEngine() {
    await loadStores();
    // The iOS keychain outlives an uninstall, and a new install starts as a guest.
    if (!isNoticeAccepted() && !stores.session.getState().user) await session.discardCredentials();

    subscriptions.push(networkMonitor.watchNetwork());
    await ignoreFailure(networkMonitor.refreshNetworkState());
    subscriptions.push(
      services.lifecycle.subscribe(handleForegroundChange),
      stores.session.subscribe(handleSessionChange),
    );
    queue.start();
    history.start();
    sync.start();
    refreshProfile();
  }

  /** Rejects when storage is unreadable, and can then be called again. */
  function start() {
    startPromise ??= launchEngine().catch((error) => {
      startPromise = null;
      throw error;
    });
    return startPromise;
  }

  /** Ends all timers and subscriptions. A stopped engine cannot be started again. */
  async function stop() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await Promise.all([queue.stop(), sync.stop(), history.stop()]);
  }

  function acceptNotice() {
    const responsibleUseAcceptedAt = new Date(services.clock.now()).toISOString();
    stores.settings.getState().updateSettings({ responsibleUseAcceptedAt });
    refreshProfile();
  }

  async function analyseLink(text, { item, signal } = {}) {
    const link = extractLink(text);
    if (!link) throw new AppError('invalid_url', 'text contains no valid http or https link.');
    const url = cleanLink(link);
    return session.callApi((token) => services.api.resolveLink({ token, url, item, signal }));
  }

  /** Resolves the video of the history entry `entry` again. */
  async function analyseEntry(entry) {
    const videoInfo = await analyseLink(entry.sourceUrl, { item: entry.item });
    assertSameItem(entry, videoInfo);
    return videoInfo;
  }

  return {
    start,
    stop,
    acceptNotice,
    analyseLink,
    analyseEntry,
    downloads: queue.actions,
    account,
    history,
    sync,
  };
}
