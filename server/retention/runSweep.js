import { sweepAccounts } from '../accounts/sweepAccounts.js';
import { sweepBookkeeping, sweepDescriptions, sweepJobs } from './sweepRows.js';
import { sweepJobScratch, sweepObjects, sweepProbeScratch } from './sweepStorage.js';

// Rows go first: deleting a row is what makes its object and scratch directory orphans.
const SWEEP_STEPS = [
  sweepJobs,
  sweepDescriptions,
  sweepBookkeeping,
  sweepAccounts,
  sweepJobScratch,
  sweepProbeScratch,
  sweepObjects,
];

/** Deletes everything that has expired. A failing step is logged and does not stop the others. */
export async function runSweep(context) {
  for (const runStep of SWEEP_STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      context.logger.error({ error, step: runStep.name }, 'sweep step failed');
    }
  }
}
