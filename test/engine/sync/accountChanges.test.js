import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitForDelay } from '../support/createAppProcess.js';
import { interceptRequests } from '../support/scenarios.js';
import {
  advancePastSync,
  deleteEntry,
  listTitles,
  runAccountAction,
  saveEntry,
  signInOnOtherPhone,
  startPhoneWithAccount,
} from './support/syncScenarios.js';

const OTHER_CREDENTIALS = { email: 'other@example.test', password: 'battery staple' };

async function switchAccountWithOneEntry(testContext) {
  const phone = await startPhoneWithAccount(testContext);
  const id = await saveEntry(phone, { title: 'Foreign' });
  await runAccountAction(phone, 'signOut', { clearLocalHistory: false });
  await runAccountAction(phone, 'createAccount', OTHER_CREDENTIALS);
  return { phone, id };
}

async function adoptForeignEntries(phone) {
  await phone.clock.advanceUntilSettled(phone.engine.sync.adoptForeignEntries());
  await advancePastSync(phone);
}

test("clearing this phone at sign-out leaves the account's history whole", async (testContext) => {
  const phone = await startPhoneWithAccount(testContext);
  const id = await saveEntry(phone, { title: 'A' });
  await runAccountAction(phone, 'signOut', { clearLocalHistory: true });
  assert.deepEqual(listTitles(phone), []);
  await runAccountAction(phone, 'signIn');
  assert.deepEqual([listTitles(phone), phone.device.thumbnails.has(id)], [['A'], true]);
});

test('sign-out uploads an entry and thumbnail that an outage held back', async (testContext) => {
  const phone = await startPhoneWithAccount(testContext);
  phone.device.isServerReachable = false;
  const id = await saveEntry(phone, { title: 'A' });
  await advancePastSync(phone);
  phone.device.isServerReachable = true;
  await runAccountAction(phone, 'signOut', { clearLocalHistory: true });
  const otherPhone = await signInOnOtherPhone(phone);
  assert.deepEqual([listTitles(otherPhone), otherPhone.device.thumbnails.has(id)], [['A'], true]);
});

test('a pull that ends after sign-out does not refill the cleared history', async (testContext) => {
  const phone = await startPhoneWithAccount(testContext);
  await saveEntry(await signInOnOtherPhone(phone), { title: 'A' });
  await advancePastSync(phone);
  interceptRequests(phone, /history\?/, (sendToBackend) =>
    sendToBackend().finally(() => waitForDelay(1000)),
  );
  const rejection = assert.rejects(phone.engine.sync.syncNow(), { code: 'forbidden' });
  await runAccountAction(phone, 'signOut', { clearLocalHistory: true });
  await rejection;
  assert.deepEqual([listTitles(phone), phone.stores.history.getState().syncCursor], [[], null]);
});

test("one account's entries stay out of the next account", async (testContext) => {
  const { phone } = await switchAccountWithOneEntry(testContext);
  await saveEntry(phone, { title: 'Own' });
  assert.deepEqual(listTitles(await signInOnOtherPhone(phone, OTHER_CREDENTIALS)), ['Own']);
});

test('adopted entries go to the next account with their thumbnails', async (testContext) => {
  const { phone, id } = await switchAccountWithOneEntry(testContext);
  await adoptForeignEntries(phone);
  const otherPhone = await signInOnOtherPhone(phone, OTHER_CREDENTIALS);
  assert.deepEqual(
    [listTitles(otherPhone), otherPhone.device.thumbnails.has(id)],
    [['Foreign'], true],
  );
});

test('removing an adopted entry does not remove it from the first account', async (testContext) => {
  const { phone, id } = await switchAccountWithOneEntry(testContext);
  await adoptForeignEntries(phone);
  await deleteEntry(phone, id);
  await runAccountAction(phone, 'signOut', { clearLocalHistory: false });
  await runAccountAction(phone, 'signIn');
  assert.deepEqual(listTitles(phone), ['Foreign']);
});

test('declining foreign entries lasts until the user changes', async (testContext) => {
  const { phone } = await switchAccountWithOneEntry(testContext);
  phone.getSession().declineForeignEntries();
  await runAccountAction(phone, 'signOut', { clearLocalHistory: false });
  await runAccountAction(phone, 'signIn', OTHER_CREDENTIALS);
  assert.equal(phone.getSession().hasDeclinedForeignEntries, false);
});
