import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createPersistence } from '../createPersistence.js';
import { isFinalDownload } from '../selectors.js';
import { downloadSchema } from './downloadSchema.js';

/** The saved queue, oldest first. An item keeps its identity until one of its fields changes. */
export function createDownloadsStore({ storage }) {
  return createStore((set, get) => {
    const persistence = createPersistence({
      storage,
      name: 'downloads',
      recordSchema: downloadSchema,
      getRecordsById: () => Object.fromEntries(get().items.map((item) => [item.id, item])),
    });

    function setItems(items) {
      set({ items });
      persistence.flushInBackground();
    }

    return {
      items: [],
      isLoaded: false,
      flush: persistence.flush,

      async load() {
        if (get().isLoaded) return;
        const items = await persistence.readRecords();
        items.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
        set({ items, isLoaded: true });
      },

      getDownload: (id) => get().items.find((item) => item.id === id),

      addDownload(fields) {
        const { items } = get();
        const sequenceNumber = (items.at(-1)?.sequenceNumber ?? 0) + 1;
        setItems([...items, downloadSchema.parse({ ...fields, sequenceNumber })]);
      },

      /** `done` and `cancelled` are final, so a late reply cannot revive a download. */
      updateDownload(id, patch) {
        const download = get().getDownload(id);
        if (!download || isFinalDownload(download)) return;
        const updatedDownload = { ...download, ...patch };
        if (shallow(download, updatedDownload)) return;
        setItems(get().items.map((item) => (item === download ? updatedDownload : item)));
      },

      removeDownload: (id) => setItems(get().items.filter((item) => item.id !== id)),
    };
  });
}
