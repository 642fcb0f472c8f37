import { Mutex } from 'async-mutex';
import { ignoreFailure } from '../ignoreFailure.js';

const getStatesById = (downloads) => new Map(downloads.map(({ id, state }) => [id, state]));

/** Posts "Saved" or "Failed" when a download ends. Returns the unsubscribe function. */
export function watchDownloadResults({ services, stores, translate }) {
  const { notifications, haptics, lifecycle } = services;
  // A dismissal must not overtake the notice that it dismisses.
  const mutex = new Mutex();
  const runInOrder = (operation) => ignoreFailure(mutex.runExclusive(operation));
  const dismissResult = (id) => runInOrder(() => notifications.dismissNotice(id));

  function postResult({ id, title: body }, title, target) {
    const channelName = translate('notifications.resultChannel');
    runInOrder(() => notifications.postNotice({ id, channelName, title, body, target }));
  }

  function handleStateChange(download, previousState) {
    const { id, state } = download;
    if (previousState === 'failed') dismissResult(id);
    if (state === 'failed') {
      postResult(download, translate('notifications.failed'), { screen: 'downloads' });
    }
    if (state === 'done') {
      postResult(download, translate('notifications.saved'), { screen: 'video', entryId: id });
      if (lifecycle.isForeground()) runInOrder(() => haptics.signalSuccess());
    }
  }

  // The app can be killed after posting "Failed" and before storing that state.
  for (const { id, state } of stores.downloads.getState().items) {
    if (state !== 'failed' && state !== 'done') dismissResult(id);
  }

  // Zustand's `previousState` argument repeats a change when a listener updates the store.
  let statesById = getStatesById(stores.downloads.getState().items);
  return stores.downloads.subscribe(({ items }) => {
    const previousStatesById = statesById;
    statesById = getStatesById(items);
    for (const download of items) {
      const previousState = previousStatesById.get(download.id);
      if (download.state !== previousState) handleStateChange(download, previousState);
    }
  });
}
