import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { JOB_LIFETIME_MS } from '@stowreel/contract';
import { runSweep } from '../../../server/retention/runSweep.js';
import { waitUntil } from '../../support/waitUntil.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { sendRequest } from '../support/sendRequest.js';
import { isStorageEmpty } from '../support/storedData.js';
import { createTestClock } from '../support/testClock.js';
import { startDeployment } from './support/startDeployment.js';

const { api, startProcess, createJob, close } = await startDeployment();
after(close);

const JOB_REMOVALS = {
  'a cancel': ({ user, job }) => user.sendRequest('DELETE', `/jobs/${job.id}`),
  'account deletion': ({ user }) => user.sendRequest('DELETE', '/account'),
  expiry: () => runSweep({ ...api.context, clock: createTestClock(Date.now() + JOB_LIFETIME_MS) }),
};

for (const [name, removeJob] of Object.entries(JOB_REMOVALS)) {
  test(`a worker that uploads just after ${name} leaves no job and no object`, async (t) => {
    const worker = await startProcess(t, { freezeAt: 'beforeUpload' });
    const { user, job } = await createJob();
    await worker.waitForOutput('process frozen');

    await removeJob({ user, job });
    worker.sendSignal('SIGCONT');
    await worker.waitForOutput('"outcome":"discarded"');

    assert.ok(await waitUntil(() => isStorageEmpty(api.context)));
    assertRefusal(await sendRequest('GET', job.tempFileUrl), 410, 'gone');
  });
}
