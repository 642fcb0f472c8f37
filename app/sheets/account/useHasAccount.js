import { useSession } from '../../appContext.js';

/** False for a guest, also before its session exists. */
export function useHasAccount() {
  return useSession((session) => session.user?.isAnonymous === false);
}
