import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import { createVirtualClock } from '../support/createVirtualClock.js';
import { createBackend, HOUR_MS, launchApp } from '../support/scenarios.js';
import {
  advancePastSync,
  deleteEntry,
  runAccountAction,
  saveEntry,
  startOtherPhone,
} from './support/syncScenarios.js';

const PHONE_COUNT = 3;
const DECADE_MS = 10 * 365 * 24 * HOUR_MS;

const listIds = (phone) => phone.getHistoryEntries().map(({ id }) => id);

const ACTIONS = {
  async saveVideo(phone, model) {
    const id = `00000000-0000-4000-8000-${String(model.savedIds.length).padStart(12, '0')}`;
    model.savedIds.push(await saveEntry(phone, { id, title: id }));
  },
  async removeEntry(phone, model, entryIndex) {
    const ids = listIds(phone);
    if (ids.length === 0) return;
    const id = ids[entryIndex % ids.length];
    await deleteEntry(phone, id);
    model.deletions.push({ phone, id });
  },
  toggleNetwork: (phone) => phone.setNetwork(phone.device.network.isOnline ? OFFLINE : WIFI),
  losePushReply: (phone) => phone.device.lostReplyPatterns.push(/^PUT \/history$/),
  losePullReply: (phone) => phone.device.lostReplyPatterns.push(/^GET \/history$/),
  loseThumbnailReply: (phone) => phone.device.lostReplyPatterns.push(/thumbnail$/),
  returnToApp: (phone) => phone.setForeground(true),
  restartApp: (phone) => launchApp(phone),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  // Saves are listed twice more, so that removals find entries.
  actionName: fc.constantFrom('saveVideo', 'saveVideo', ...Object.keys(ACTIONS)),
  entryIndex: fc.nat(20),
  // The short delays put the next step in the middle of a sync.
  delayMs: fc.constantFrom(0, 10, 50, 1000, 20_000),
});
const clockErrorsArbitrary = fc.array(
  fc.constantFrom(0, -HOUR_MS, HOUR_MS, -DECADE_MS, DECADE_MS),
  {
    minLength: PHONE_COUNT,
    maxLength: PHONE_COUNT,
  },
);

async function startSignedInPhones(clock, clockErrorsMs) {
  const backend = createBackend(clock);
  const phones = [];
  for (const clockErrorMs of clockErrorsMs) {
    const phone = await startOtherPhone({ backend, clock }, clockErrorMs);
    await runAccountAction(phone, phones.length === 0 ? 'createAccount' : 'signIn');
    phones.push(phone);
  }
  return phones;
}

/** Every phone uploads in the first round, and pulls the others' uploads in the second. */
async function reconnectAndSync(phones) {
  for (const phone of [...phones, ...phones]) {
    phone.device.lostReplyPatterns.length = 0;
    phone.setNetwork(WIFI);
    phone.setForeground(true);
    await advancePastSync(phone);
  }
}

async function checkConvergence({ clock, clockErrorsMs, steps }) {
  const phones = await startSignedInPhones(clock, clockErrorsMs);
  const model = { savedIds: [], deletions: [] };
  for (const { phoneIndex, actionName, entryIndex, delayMs } of steps) {
    await ACTIONS[actionName](phones[phoneIndex], model, entryIndex);
    await clock.advanceBy(delayMs);
    for (const { phone, id } of model.deletions) {
      assert.ok(!listIds(phone).includes(id), `Entry ${id} reappeared after its deletion`);
    }
  }
  await reconnectAndSync(phones);

  const deletedIds = model.deletions.map(({ id }) => id);
  const expectedIds = model.savedIds.filter((id) => !deletedIds.includes(id));
  for (const phone of phones) {
    assert.deepEqual(listIds(phone).sort(), expectedIds);
    assert.deepEqual(listIds(phone), listIds(phones[0]), 'The order differs between phones');
    assert.deepEqual(
      expectedIds.filter((id) => !phone.device.thumbnails.has(id)),
      [],
    );
  }
}

test('three phones converge despite wrong clocks, offline spells, lost replies and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      clockErrorsArbitrary,
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
      (clockErrorsMs, steps) => {
        const clock = createVirtualClock();
        return checkConvergence({ clock, clockErrorsMs, steps }).finally(clock.uninstall);
      },
    ),
    { seed: 20_270_108, numRuns: 30 },
  ));
