import { JOB_LIFETIME_MS } from '@stowreel/contract';
import pMap from 'p-map';
import { HOUR_MS } from '../durations.js';
import { getStorageDirectories, listDirectory } from '../storage/directories.js';
import { filterOrphanedEntries } from '../storage/objectKeys.js';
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

async function removeOrphanedEntries({ database, clock }, entries) {
  const cutoffMs = clock.now() - JOB_LIFETIME_MS + SWEEP_MARGIN_MS;
  await removeEntries(await filterOrphanedEntries(database, entries, cutoffMs));
}

/** Covers incomplete uploads as well as objects. */
export async function sweepObjects(context) {
  for await (const entries of context.objectStore.listEntries()) {
    await removeOrphanedEntries(context, entries);
  }
}

/** An attempt's scratch directory is named after its object key. */
export async function sweepJobScratch(context) {
  const { jobScratch } = getStorageDirectories(context.settings);
  await removeOrphanedEntries(context, await listDirectory(jobScratch));
}

export async function sweepProbeScratch({ settings, clock }) {
  const entries = await listDirectory(getStorageDirectories(settings).probeScratch);
  const cutoffMs = clock.now() - PROBE_SCRATCH_LIFETIME_MS;
  await removeEntries(entries.filter((entry) => entry.modifiedAtMs <= cutoffMs));
}
