import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '../../../server/durations.js';
import { waitUntil } from '../../support/waitUntil.js';
import { getJobRow, isStorageEmpty, listObjectKeys } from '../support/storedData.js';
import { createBlockingFfmpeg } from './support/blockingFfmpeg.js';
import { SHORT_LEASE, startDeployment } from './support/startDeployment.js';

const deployment = await startDeployment();
const { api, startProcess, createJob, startBlockedJob } = deployment;
const { assertJobDelivered, assertNothingOutlivesUsers } = deployment;
after(deployment.close);

test('the jobs of workers killed in a fetch, a merge and an upload are finished', async (t) => {
  const ffmpeg = await createBlockingFfmpeg(api.variables.STORAGE_DIR);
  const limits = { ...SHORT_LEASE, copyJobConcurrency: 2 };
  const firstWorker = await startProcess(t, { variables: ffmpeg.variables, limits });
  const fetching = await startBlockedJob();
  const merging = await createJob();
  await ffmpeg.waitForStart();
  const secondWorker = await startProcess(t, { limits, freezeAt: 'afterUpload' });
  const uploading = await createJob();
  await secondWorker.waitForOutput('process frozen');

  await Promise.all([firstWorker.stopProcess(), secondWorker.stopProcess()]);
  await ffmpeg.waitForExit();
  fetching.openSource();
  await startProcess(t);

  for (const started of [fetching, merging, uploading]) await assertJobDelivered(started);
  await assertNothingOutlivesUsers(fetching.user, merging.user, uploading.user);
});

test('a frozen worker that wakes after its lease does not publish', async (t) => {
  const frozenWorker = await startProcess(t, { limits: SHORT_LEASE, freezeAt: 'beforeUpload' });
  const { user, job } = await createJob();
  await frozenWorker.waitForOutput('process frozen');
  await startProcess(t);
  await assertJobDelivered({ user, job });
  const publishedRow = await getJobRow(api.context, job);

  frozenWorker.sendSignal('SIGCONT');
  await frozenWorker.waitForOutput('"outcome":"discarded"');

  assert.deepEqual(await getJobRow(api.context, job), publishedRow);
  await waitUntil(async () => String(await listObjectKeys(api.context)) === publishedRow.objectKey);
  await assertNothingOutlivesUsers(user);
});

test('SIGTERM hands a running job to another worker without waiting for its lease', async (t) => {
  const ffmpeg = await createBlockingFfmpeg(api.variables.STORAGE_DIR);
  const limits = { leaseDurationMs: HOUR_MS };
  const worker = await startProcess(t, { variables: ffmpeg.variables, limits });
  const { user, job } = await createJob();
  await ffmpeg.waitForStart();

  assert.equal(await worker.stopProcess('SIGTERM'), 0);
  assert.ok(await isStorageEmpty(api.context));

  await startProcess(t);
  await assertJobDelivered({ user, job });
  await assertNothingOutlivesUsers(user);
});

test("a cancel stops the ffmpeg of another process and deletes the job's scratch", async (t) => {
  const ffmpeg = await createBlockingFfmpeg(api.variables.STORAGE_DIR);
  await startProcess(t, { variables: ffmpeg.variables });
  const { user, job } = await createJob();
  await ffmpeg.waitForStart();

  await user.sendRequest('DELETE', `/jobs/${job.id}`);

  assert.ok(await ffmpeg.waitForExit());
  assert.ok(await waitUntil(() => isStorageEmpty(api.context)));
});

test('a vanished object is produced again by a free retry', async (t) => {
  await startProcess(t);
  const { user, job } = await createJob();
  await user.waitForJobEnd(job);
  await api.context.objectStore.deleteObject((await getJobRow(api.context, job)).objectKey);

  await user.sendRequest('POST', `/jobs/${job.id}/retry`);

  await assertJobDelivered({ user, job });
  await assertNothingOutlivesUsers(user);
});
