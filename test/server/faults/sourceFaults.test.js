import assert from 'node:assert/strict';
import { pipeline } from 'node:stream';
import { after, test } from 'node:test';
import { setInterval } from 'node:timers/promises';
import { sendBody } from '../media/support/startSourceServer.js';
import { createTestUser } from '../support/testUser.js';
import { startDeployment } from './support/startDeployment.js';

const deployment = await startDeployment();
const { api, source, clipPath, startProcess, assertJobDelivered } = deployment;
after(deployment.close);

function sendEndlessBody(response, chunk) {
  pipeline(setInterval(10, chunk), response.writeHead(200), () => {});
}

const SOURCE_FAULTS = {
  stalls: {
    sendResponse: () => {},
    limits: { idleTimeoutMs: 1000 },
    expected: { reason: 'source_unreachable', remaining: 9 },
  },
  drips: {
    sendResponse: (response) => sendEndlessBody(response, Buffer.alloc(1)),
    limits: { throughputWindowMs: 1000 },
    expected: { reason: 'source_unreachable', remaining: 9 },
  },
  'never ends': {
    sendResponse: (response) => sendEndlessBody(response, Buffer.alloc(1e6)),
    limits: { maxReceivedBytes: 5e6 },
    expected: { reason: 'too_large', remaining: 10 },
  },
};

/** Returns the failed job of a source that develops the fault after Analyse. */
async function runFaultyJob(t, { sendResponse, limits }) {
  await startProcess(t, { limits: { media: { retryDelayMs: 1, ...limits } } });
  let isFaulty = false;
  const { url } = source.mountFile(clipPath, (exchange) =>
    isFaulty ? sendResponse(exchange.response) : sendBody(exchange, exchange.body),
  );
  const user = await createTestUser(api);
  const body = { jobToken: (await user.resolveLink(url)).jobToken, quality: 'best' };

  isFaulty = true;
  const job = await user.waitForJobEnd((await user.sendRequest('POST', '/jobs', { body })).body);
  isFaulty = false;
  return { user, job };
}

for (const [name, fault] of Object.entries(SOURCE_FAULTS)) {
  test(`a job whose source ${name} fails with ${fault.expected.reason}`, async (t) => {
    const { job } = await runFaultyJob(t, fault);
    assert.deepEqual({ reason: job.reason, remaining: job.quota.remaining }, fault.expected);
  });
}

test('the retry after a source fault is free', async (t) => {
  const { user, job } = await runFaultyJob(t, SOURCE_FAULTS.drips);
  await user.sendRequest('POST', `/jobs/${job.id}/retry`);
  await assertJobDelivered({ user, job });
});
