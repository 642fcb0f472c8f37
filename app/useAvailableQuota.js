import { getQuotaResetTime } from '@stowreel/contract';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getAvailableQuota } from '../store/selectors.js';
import { useDownloads, useServices, useSession } from './appContext.js';

/** Returns `{ limit, remaining, resetsAt }`, and rolls over when the day ends. */
export function useAvailableQuota() {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(clock.now);
  const quota = useSession((session) => session.quota);
  const lastQuotaSync = useSession((session) => session.lastQuotaSync);
  const availableQuota = useDownloads(
    useShallow(({ items }) => getAvailableQuota({ quota, lastQuotaSync, downloads: items, nowMs })),
  );

  // `nowMs` is a dependency so that a timer which fires early is set again.
  useEffect(() => {
    const readClock = () => setNowMs(clock.now());
    const timer = setTimeout(readClock, Date.parse(getQuotaResetTime(nowMs)) - clock.now());
    // Timers do not run in the background.
    const unsubscribe = lifecycle.subscribe(readClock);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, nowMs]);

  return availableQuota;
}
