import { Mutex } from 'async-mutex';

const FORMAT_VERSION = 1;

function serializeRecord(record) {
  return JSON.stringify({ version: FORMAT_VERSION, record });
}

/** Returns null for `text` that is damaged or has another format version. */
function parseRecord(text, recordSchema) {
  try {
    const { version, record } = JSON.parse(text);
    return version === FORMAT_VERSION ? recordSchema.parse(record) : null;
  } catch {
    return null;
  }
}

/**
 * Mirrors `getRecordsById()` to `storage`, one key per record, so that a damaged record takes no
 * other with it.
 */
export function createPersistence({ storage, name, recordSchema, getRecordsById }) {
  const keyPrefix = `${name}/`;
  const mutex = new Mutex();
  let storedTextByKey = null;

  async function readRecords() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const rows = (await storage.multiGet(keys))
      .map(([key, text]) => ({ key, text, record: parseRecord(text, recordSchema) }))
      .filter(({ record }) => record !== null);
    storedTextByKey = new Map(rows.map(({ key, text }) => [key, text]));
    return rows.map(({ record }) => record);
  }

  async function writeChangedRecords() {
    // Writing after a failed read would replace the stored records with defaults.
    if (!storedTextByKey) throw new Error(`Cannot write "${name}" before it has been read.`);
    const textByKey = new Map(
      Object.entries(getRecordsById()).map(([id, record]) => [
        keyPrefix + id,
        serializeRecord(record),
      ]),
    );
    const changedRows = [...textByKey].filter(([key, text]) => storedTextByKey.get(key) !== text);
    const removedKeys = [...storedTextByKey.keys()].filter((key) => !textByKey.has(key));
    if (changedRows.length > 0) await storage.multiSet(changedRows);
    changedRows.forEach(([key, text]) => storedTextByKey.set(key, text));
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    removedKeys.forEach((key) => storedTextByKey.delete(key));
  }

  /** Resolves once the current records are in storage. */
  function flush() {
    return mutex.runExclusive(writeChangedRecords);
  }

  /** A record whose write failed still differs from storage, so the next flush writes it again. */
  function flushInBackground() {
    flush().catch(() => {});
  }

  return { readRecords, flush, flushInBackground };
}
