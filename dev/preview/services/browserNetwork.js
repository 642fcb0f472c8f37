import { network } from '../../../services/network.js';

let isMetered = false;

export function setMetered(nextIsMetered) {
  isMetered = nextIsMetered;
  // expo-network re-reads navigator.onLine on this event and notifies its listeners.
  window.dispatchEvent(new Event('online'));
}

/** The real adapter, plus a switch for mobile data, which a browser cannot detect. */
export const browserNetwork = {
  getState: async () => ({ ...(await network.getState()), isMetered }),
  subscribe: (listener) => network.subscribe((state) => listener({ ...state, isMetered })),
};
