import { z } from 'zod';
import { createSingleRecordStore } from '../createSingleRecordStore.js';

const recordSchema = z.object({ jobIds: z.array(z.string()).catch([]) });

/** Server jobs that no download needs any more and whose deletion is not confirmed yet. */
export function createJobReleasesStore({ storage }) {
  return createSingleRecordStore({ storage, name: 'jobReleases', recordSchema }, (update, get) => ({
    addJobId: (jobId) => update({ jobIds: [...new Set([...get().jobIds, jobId])] }),
    removeJobId: (jobId) => update({ jobIds: get().jobIds.filter((id) => id !== jobId) }),
  }));
}
