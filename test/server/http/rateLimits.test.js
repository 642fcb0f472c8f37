import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '../../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { startTestServer } from '../support/startTestServer.js';
import { buildDescription, createStubMedia } from '../support/stubMedia.js';
import { createTestClock } from '../support/testClock.js';
import { createStubLink, createTestUser } from '../support/testUser.js';

const clock = createTestClock();
const server = await startTestServer({
  media: createStubMedia(),
  clock,
  environment: { ROLE: 'api', TRUST_PROXY: 'loopback' },
  limits: {
    resolvesPerAddressPerMinute: 40,
    descriptionKibPerAddressPerDay: 100,
    jobsPerAddressPerDay: 3,
    unknownJobCancelsPerUserPerHour: 2,
    maxProcessingJobs: 5,
  },
});
after(() => server.close());

let user;
beforeEach(async () => {
  clock.advance(DAY_MS);
  await server.context.database.deleteFrom('jobs').execute();
  user = await createTestUser(server);
});

function postResolve(caller, address = '203.0.113.1') {
  const options = { body: { url: createStubLink() }, headers: { 'x-forwarded-for': address } };
  return caller.sendRequest('POST', '/resolve', options);
}

async function postJob(address) {
  const body = { jobToken: (await user.resolveLink()).jobToken, quality: '720p' };
  return user.sendRequest('POST', '/jobs', { body, headers: { 'x-forwarded-for': address } });
}

async function countAcceptedRequests(requestCount, sendOneRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendOneRequest()));
  const refusals = responses.filter(({ status }) => status >= 300);
  for (const refusal of refusals) assertRefusal(refusal, 429, 'rate_limited');
  return requestCount - refusals.length;
}

test('a user gets 30 resolves a minute', async () => {
  assert.equal(await countAcceptedRequests(35, () => postResolve(user)), 30);
});

test('a limit ends after the time in Retry-After', async () => {
  await countAcceptedRequests(30, () => postResolve(user));
  clock.advance(15_000);
  const { headers, body } = await postResolve(user);
  assert.deepEqual([headers['retry-after'], body.error.retryAfterSec], ['45', 45]);
  clock.advance(45_000);
  assert.equal((await postResolve(user)).status, 200);
});

test('the users of one IPv6 /56 share its resolve limit', async () => {
  const otherUser = await createTestUser(server);
  await countAcceptedRequests(25, () => postResolve(user, '2001:db8:0:100::1'));
  assert.equal(
    await countAcceptedRequests(25, () => postResolve(otherUser, '2001:db8:0:1ff::2')),
    15,
  );
  assert.equal((await postResolve(otherUser, '2001:db8:0:200::1')).status, 200);
});

test('an address can store only a limited volume of descriptions', async (t) => {
  t.mock.method(server.context.media, 'describeVideo', async (request) => ({
    ...buildDescription(request),
    extractorInfo: 'x'.repeat(40 * 1024),
  }));
  assert.equal(await countAcceptedRequests(4, () => postResolve(user)), 2);
});

test("a job refused by its address's limit is not counted", async () => {
  assert.equal(await countAcceptedRequests(5, () => postJob('203.0.113.1')), 3);
  assert.equal(await user.getRemainingQuota(), 7);
});

test('a job gets 10 retries an hour', async () => {
  const { id } = await user.createJob();
  assert.equal(
    await countAcceptedRequests(12, () => user.sendRequest('POST', `/jobs/${id}/retry`)),
    10,
  );
});

test('cancels of unknown jobs are limited', async () => {
  assert.equal(
    await countAcceptedRequests(4, () => user.sendRequest('DELETE', `/jobs/${randomUUID()}`)),
    2,
  );
});

test('a full queue answers busy without counting', async () => {
  await Promise.all([1, 2, 3, 4, 5].map((host) => postJob(`203.0.113.${host}`)));
  const { status, body } = await postJob('203.0.113.6');
  assert.deepEqual([status, body.error.reason], [503, 'busy']);
  assert.equal(await user.getRemainingQuota(), 5);
});
