import { useEffect } from 'react';
import { useServices } from './appContext.js';

/** Has the screen reader speak `message` each time that it changes to a non-empty value. */
export function useAnnouncement(message) {
  const { announcer } = useServices();
  useEffect(() => {
    if (message) announcer.announce(message);
  }, [announcer, message]);
}
