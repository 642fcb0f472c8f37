import { JOB_LIFETIME_MS } from '@stowreel/contract';
import pMap from 'p-map';
import { HOUR_MS } from '../durations.js';
import { getStorageDirectories, listDirectory } from '../storage/directories.js';
import { findOrphanedKeys, isObjectKey } from '../storage/objectKeys.js';
import { SWEEP_MARGIN_MS } from './sweepMargin.js';

const DELETE_CONCURRENCY = 16;
// A probe lasts seconds, so an older file was left by a killed process.
const PROBE_SCRATCH_LIFETIME_MS = HOUR_MS;

function removeEntries(entries) {
  return pMap(entries, (entry) => entry.remove(), {
    concurrency: DELETE_CONCURRENCY,
    stopOnError: false,
  });
}

/** Uses the system time, because that is what stamps files. */
function removeEntriesOlderThan(entries, ageMs) {
  return removeEntries(entries.filter((entry) => Date.now() - entry.modifiedAtMs >= ageMs));
}

async function sweepVideoEntries({ database }, listedEntries) {
  const entries = listedEntries.filter((entry) => isObjectKey(entry.key));
  // Age needs no database, so this holds during an outage and after a database is replaced.
  await removeEntriesOlderThan(entries, JOB_LIFETIME_MS - SWEEP_MARGIN_MS);
  const orphanedKeys = await findOrphanedKeys(
    database,
    entries.map((entry) => entry.key),
  );
  await removeEntries(entries.filter((entry) => orphanedKeys.has(entry.key)));
}

/** Covers incomplete uploads as well as objects. A failure in one page does not skip the others. */
export async function sweepObjects(context) {
  await pMap(context.objectStore.listEntries(), (entries) => sweepVideoEntries(context, entries), {
    concurrency: 1,
    stopOnError: false,
  });
}

/** An attempt's scratch directory is named after its object key. */
export async function sweepJobScratch(context) {
  const { jobScratch } = getStorageDirectories(context.settings);
  await sweepVideoEntries(context, await listDirectory(jobScratch));
}

export async function sweepProbeScratch({ settings }) {
  const entries = await listDirectory(getStorageDirectories(settings).probeScratch);
  await removeEntriesOlderThan(entries, PROBE_SCRATCH_LIFETIME_MS);
}
