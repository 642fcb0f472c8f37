import { historyChangeSchema, MAX_HISTORY_BATCH_ENTRIES } from '@stowreel/contract';
import { storeRemoteEntries } from './storeRemoteEntries.js';

const BATCH_REJECTION_CODES = ['bad_request', 'too_large'];

/** The tombstone of an entry that never left the phone is of no use to any account. */
function isUnclaimedEntry(record) {
  return record?.accountId === null && !record.deletedAt;
}

function isPushable(scope, record) {
  return (
    record.isPending && record.accountId === scope.accountId && !scope.rejectedRecords.has(record)
  );
}

export function hasChangesToPush(scope) {
  return scope
    .listRecords()
    .some((record) => isUnclaimedEntry(record) || isPushable(scope, record));
}

/** The owner is stored before the request, which can succeed without its reply arriving. */
function claimNewEntries(scope) {
  const ids = scope
    .listRecords()
    .filter(isUnclaimedEntry)
    .map(({ id }) => id);
  return scope.updateRecords(ids, (record) =>
    isUnclaimedEntry(record) ? { ...record, accountId: scope.accountId } : record,
  );
}

function listUploads(scope) {
  const uploads = [];
  for (const record of scope.listRecords()) {
    if (!isPushable(scope, record)) continue;
    // Parsing also removes the fields that never leave the phone.
    const { success, data: change } = historyChangeSchema.safeParse(record);
    if (success) uploads.push({ record, change });
    else scope.rejectedRecords.add(record);
  }
  return uploads;
}

/** Returns the entries as the server stored them. A rejected batch is bisected to its bad record. */
async function pushBatch(scope, uploads) {
  const entries = uploads.map(({ change }) => change);
  try {
    const reply = await scope.callApi((token) => scope.services.api.putHistory({ token, entries }));
    return reply.entries;
  } catch (error) {
    if (!BATCH_REJECTION_CODES.includes(error.code)) throw error;
  }
  if (uploads.length === 1) {
    scope.rejectedRecords.add(uploads[0].record);
    return [];
  }
  const middleIndex = Math.floor(uploads.length / 2);
  return [
    ...(await pushBatch(scope, uploads.slice(0, middleIndex))),
    ...(await pushBatch(scope, uploads.slice(middleIndex))),
  ];
}

export async function pushChanges(scope) {
  await claimNewEntries(scope);
  const uploads = listUploads(scope);
  const remoteEntries = [];
  try {
    for (let index = 0; index < uploads.length; index += MAX_HISTORY_BATCH_ENTRIES) {
      const batch = uploads.slice(index, index + MAX_HISTORY_BATCH_ENTRIES);
      remoteEntries.push(...(await pushBatch(scope, batch)));
    }
  } finally {
    await storeRemoteEntries(scope, remoteEntries);
  }
}
