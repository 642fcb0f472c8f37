import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAvailableQuota } from '../../../store/selectors.js';
import { analyseVideo, HOUR_MS, startPhone } from '../support/scenarios.js';
import { startOtherPhone } from '../sync/support/syncScenarios.js';

const USED_COUNT = 7;

/** The server's clock starts at 06:00 UTC. */
async function startPhoneWithUsage(testContext, clockErrorMs) {
  const phone = await startOtherPhone(await startPhone(testContext), clockErrorMs);
  phone.backend.state.setUsageCount(phone.getSession().user.id, USED_COUNT);
  await analyseVideo(phone);
  return phone;
}

function getUsedCount({ getSession, clock }) {
  const quota = getAvailableQuota({ ...getSession(), downloads: [], nowMs: clock.now() });
  return quota.limit - quota.remaining;
}

test("a phone whose clock is days ahead shows the server's count", async (t) => {
  const phone = await startPhoneWithUsage(t, 72 * HOUR_MS);
  assert.equal(getUsedCount(phone), USED_COUNT);
});

test('a phone whose clock is days ahead rolls over at its own UTC midnight', async (t) => {
  const phone = await startPhoneWithUsage(t, 72 * HOUR_MS);
  phone.clock.skipTime(18 * HOUR_MS);
  assert.equal(getUsedCount(phone), 0);
});

test('a reply with an unchanged quota corrects a rollover that came early', async (t) => {
  const phone = await startPhoneWithUsage(t, 2 * HOUR_MS);
  phone.clock.skipTime(17 * HOUR_MS);
  await analyseVideo(phone);
  assert.equal(getUsedCount(phone), USED_COUNT);
});

test("a phone whose clock is behind keeps the count until the server's day ends", async (t) => {
  const phone = await startPhoneWithUsage(t, -7 * HOUR_MS);
  phone.clock.skipTime(2 * HOUR_MS);
  assert.equal(getUsedCount(phone), USED_COUNT);
});
