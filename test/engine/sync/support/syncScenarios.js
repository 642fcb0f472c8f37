import { randomUUID } from 'node:crypto';
import { createTestPhone } from '../../support/createTestPhone.js';
import { completeFirstRun, startPhone } from '../../support/scenarios.js';

export const CREDENTIALS = { email: 'owner@example.test', password: 'correct horse' };

/** Advances long enough for one sync, and less than the first retry delay. */
export function advancePastSync({ clock }) {
  return clock.advanceBy(2000);
}

export async function runAccountAction(phone, actionName, argument = CREDENTIALS) {
  await phone.clock.advanceUntilSettled(phone.engine.account[actionName](argument));
  await advancePastSync(phone);
}

export async function startPhoneWithAccount(testContext) {
  const phone = await startPhone(testContext);
  await runAccountAction(phone, 'createAccount');
  return phone;
}

/** Starts a guest's phone on the same backend, with a clock that is off by `clockErrorMs`. */
export function startOtherPhone({ backend, clock }, clockErrorMs = 0) {
  const phoneClock = { ...clock, now: () => clock.now() + clockErrorMs };
  return completeFirstRun(createTestPhone({ platform: 'android', backend, clock: phoneClock }));
}

export async function signInOnOtherPhone(phone, credentials) {
  const otherPhone = await startOtherPhone(phone);
  await runAccountAction(otherPhone, 'signIn', credentials);
  return otherPhone;
}

/** Records a finished download with its thumbnail, and resolves to the entry's id. */
export async function saveEntry(phone, fields) {
  const { id = randomUUID(), title } = fields;
  phone.device.thumbnails.set(id, new TextEncoder().encode(`JPEG of ${title}`));
  const entry = {
    id,
    sourceUrl: `https://videos.test/${id}`,
    site: 'videos.test',
    quality: '720p',
    sizeBytes: 1000,
    galleryAssetId: `asset-${id}`,
    ...fields,
  };
  await phone.clock.advanceUntilSettled(phone.stores.history.getState().recordSave(entry));
  return id;
}

export function deleteEntry(phone, id) {
  return phone.clock.advanceUntilSettled(phone.stores.history.getState().deleteEntry(id));
}

export function listTitles(phone) {
  return phone
    .getHistoryEntries()
    .map(({ title }) => title)
    .sort();
}
