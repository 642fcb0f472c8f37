import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

const INITIAL_PROGRESS = { fraction: 0, bytesDone: 0, isReconnecting: false };

/**
 * Live progress by download id, never saved. `fraction` is the server's progress while a download
 * is preparing and the transferred share afterwards.
 */
export function createProgressStore() {
  return createStore((set, get) => ({
    byId: {},

    updateProgress(id, patch) {
      const { byId } = get();
      const progress = { ...INITIAL_PROGRESS, ...byId[id], ...patch };
      if (!shallow(progress, byId[id])) set({ byId: { ...byId, [id]: progress } });
    },

    removeProgress(id) {
      const { [id]: removedProgress, ...byId } = get().byId;
      set({ byId });
    },
  }));
}
