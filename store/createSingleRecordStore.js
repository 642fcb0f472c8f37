import { createStore } from 'zustand/vanilla';
import { createPersistence } from './createPersistence.js';

/**
 * Creates a store whose `recordSchema` fields are saved as one record. Each field needs a
 * `catch` value, which is both its default and what replaces it when damaged.
 * `createState(update, get)` returns the other fields and the actions.
 */
export function createSingleRecordStore({ storage, name, recordSchema }, createState) {
  return createStore((set, get) => {
    const persistence = createPersistence({
      storage,
      name,
      recordSchema,
      getRecordsById: () => ({ current: recordSchema.parse(get()) }),
    });

    async function load() {
      if (get().isLoaded) return;
      const [record] = await persistence.readRecords();
      set({ ...record, isLoaded: true });
    }

    function update(patch) {
      set(patch);
      persistence.flushInBackground();
    }

    return {
      ...recordSchema.parse({}),
      isLoaded: false,
      load,
      flush: persistence.flush,
      ...createState(update, get),
    };
  });
}
