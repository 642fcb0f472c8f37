import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  MINUTE_MS,
  startDownload,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

/** Each job takes longer than iOS lets the app run in the background. */
async function startPhoneWithSlowJobs(testContext) {
  const phone = await startPhone(testContext, { platform: 'ios', preparationMs: 2 * MINUTE_MS });
  phone.device.galleryPermission = 'granted';
  return phone;
}

const listNoticeTitles = ({ device }) => [...device.notices.values()].map(({ title }) => title);

test('iOS gets the file URL as soon as the job exists', async (t) => {
  const phone = await startPhoneWithSlowJobs(t);
  const id = await startDownload(phone);
  await phone.clock.advanceBy(100);
  assert.equal(phone.getDownload(id).state, 'preparing');
  assert.equal(phone.listCalls('transfer.downloadFile').length, 1);
});

test('locked right after the taps, iOS saves three downloads on its completion wakes', async (t) => {
  const phone = await startPhoneWithSlowJobs(t);
  for (const title of ['First', 'Second', 'Third']) await startDownload(phone, title);
  phone.setForeground(false);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.appProcess.isRunning(), false);

  await phone.clock.advanceBy(5 * MINUTE_MS);
  assert.deepEqual(listNoticeTitles(phone), ['Saved', 'Saved', 'Saved']);
  assert.equal(phone.device.workNotification, null);
});

test('a job that fails while iOS has suspended the app ends in a Failed notice', async (t) => {
  const phone = await startPhoneWithSlowJobs(t);
  const id = await startDownload(phone);
  phone.setForeground(false);
  await phone.clock.advanceBy(MINUTE_MS);
  phone.getJob(id).failure = { errorCode: 'server_error', reason: 'damaged' };
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(listNoticeTitles(phone), ['Failed']);
});

test('the system transfer is not stopped when the phone goes offline', async (t) => {
  const phone = await startPhone(t, { platform: 'ios' });
  const id = await transferHalfOfVideo(phone);
  phone.setNetwork(OFFLINE);
  await phone.clock.advanceBy(5 * MINUTE_MS);
  phone.setNetwork(WIFI);
  await advanceUntilState(phone, id, 'done');
  assert.equal(phone.listCalls('transfer.downloadFile').length, 1);
});

test('the iOS notice shows no number', async (t) => {
  const phone = await startPhone(t, { platform: 'ios' });
  await transferHalfOfVideo(phone);
  assert.equal(phone.device.workNotification.body, 'Downloading');
  assert.deepEqual(phone.listCalls('background.updateWork'), []);
});
