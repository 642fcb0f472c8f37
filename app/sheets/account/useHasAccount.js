import { getAccountId } from '../../../store/accountSelectors.js';
import { useSession } from '../../appContext.js';

export function useHasAccount() {
  return useSession(getAccountId) !== null;
}
