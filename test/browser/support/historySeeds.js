import { buildSavedRecord } from '../../../store/history/recordBuilders.js';
import { getShardKey } from '../../../store/history/shardFormat.js';

/** Returns the storage values, by key, of a phone that has saved `entries`. */
export function buildHistoryValues(entries) {
  const valuesByKey = {};
  for (const entry of entries) {
    const key = getShardKey(entry.id);
    const line = JSON.stringify(buildSavedRecord(entry));
    valuesByKey[key] = key in valuesByKey ? `${valuesByKey[key]}\n${line}` : line;
  }
  return valuesByKey;
}

/** Returns `launchPhone` options for a phone whose history holds `entries`. */
export function seedHistory(entries) {
  const localStorage = Object.entries(buildHistoryValues(entries)).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
  };
}
