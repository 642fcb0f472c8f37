import { Mutex } from 'async-mutex';

const RETRY_DELAY_MS = 60_000;

/** Sends `DELETE /jobs/:id` for each id of the job releases store until the server confirms it. */
export function createJobReleaser({ services, stores, session }) {
  const mutex = new Mutex();
  let subscriptions = [];
  let retryTimer;
  let isStopped = false;

  async function releaseJob(id) {
    try {
      await session.callApi((token) => services.api.deleteJob({ token, id }));
    } catch (error) {
      if (error.code !== 'gone') throw error;
    }
    stores.jobReleases.getState().removeJobId(id);
  }

  /** Never rejects; a failure is retried later. */
  function releaseJobs() {
    return mutex.runExclusive(async () => {
      clearTimeout(retryTimer);
      if (!stores.session.getState().isOnline) return;
      try {
        for (const id of stores.jobReleases.getState().jobIds) await releaseJob(id);
      } catch {
        if (!isStopped) retryTimer = setTimeout(releaseJobs, RETRY_DELAY_MS);
      }
    });
  }

  function start() {
    subscriptions = [
      stores.jobReleases.subscribe((state, previousState) => {
        if (state.jobIds.length > previousState.jobIds.length) releaseJobs();
      }),
      stores.session.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) releaseJobs();
      }),
    ];
  }

  function stop() {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
  }

  return { start, stop, releaseJobs };
}
