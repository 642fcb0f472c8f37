import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import {
  advanceUntilState,
  HOUR_MS,
  launchApp,
  MINUTE_MS,
  startDownload,
  startDownloadUntil,
  startPhone,
  transferHalfOfVideo,
} from '../support/scenarios.js';

function listNotices({ device }) {
  return [...device.notices.values()].map(({ title, body, target }) => ({ title, body, target }));
}

async function lockPhoneFor(phone, durationMs) {
  await phone.clock.advanceBy(10);
  phone.setForeground(false);
  await phone.clock.advanceBy(durationMs);
}

test('Acceptance 3: Download in progress. Locked, the notification updates and the file saves', async (t) => {
  const phone = await startPhone(t);
  const id = await startDownload(phone, 'Holiday');
  await lockPhoneFor(phone, MINUTE_MS);

  const updates = phone.listCalls('background.updateWork').map(({ argument }) => argument);
  assert.deepEqual(updates.slice(-2), [
    { title: 'Holiday', body: 'Downloading · 30%', percent: 30 },
    { title: 'Holiday', body: 'Downloading · 70%', percent: 70 },
  ]);
  assert.equal(phone.device.workNotification, null);
  assert.deepEqual(listNotices(phone), [
    { title: 'Saved', body: 'Holiday', target: { screen: 'video', entryId: id } },
  ]);
});

test('one service covers three downloads, so the third starts while locked', async (t) => {
  const phone = await startPhone(t);
  for (const title of ['First', 'Second', 'Third']) await startDownload(phone, title);
  await lockPhoneFor(phone, MINUTE_MS);
  assert.equal(phone.device.galleryAssets.length, 3);
  assert.equal(phone.listCalls('background.startWork').length, 1);
});

test('the shared notification shows the oldest download and counts the others', async (t) => {
  const phone = await startPhone(t);
  for (const title of ['First', 'Second', 'Third']) await startDownload(phone, title);
  await phone.clock.advanceBy(1500);
  const { title, body } = phone.device.workNotification;
  assert.deepEqual([title, body], ['First', 'Preparing · 0% · 2 more videos']);
});

test('a failure ends the service and posts Failed until the row is dismissed', async (t) => {
  const phone = await startPhone(t);
  phone.device.freeBytes = 0;
  const id = await startDownloadUntil(phone, 'failed', 'Holiday');
  await phone.clock.advanceBy(100);
  assert.equal(phone.device.workNotification, null);
  assert.deepEqual(listNotices(phone), [
    { title: 'Failed', body: 'Holiday', target: { screen: 'downloads' } },
  ]);

  phone.engine.downloads.dismissDownload(id);
  await phone.clock.advanceBy(100);
  assert.deepEqual(listNotices(phone), []);
});

test('the service stops while paused downloads occupy both slots', async (t) => {
  const phone = await startPhone(t);
  for (const title of ['First', 'Second']) {
    phone.engine.downloads.pauseDownload(await startDownload(phone, title));
  }
  await startDownload(phone, 'Third');
  await phone.clock.advanceBy(100);
  assert.equal(phone.device.workNotification, null);
});

test('an unanswered notification prompt does not delay the download', async (t) => {
  const phone = await startPhone(t);
  phone.device.answerNotificationPrompt = () => new Promise(() => {});
  await startDownloadUntil(phone, 'done');
  assert.equal(phone.device.galleryAssets.length, 1);
});

test('the service runs when the phone is locked at the notification prompt', async (t) => {
  const phone = await startPhone(t);
  phone.device.answerNotificationPrompt = () => new Promise(() => {});
  await startDownload(phone);
  await lockPhoneFor(phone, MINUTE_MS);
  assert.equal(phone.listCalls('background.startWork').length, 1);
  assert.equal(phone.device.galleryAssets.length, 1);
});

test('failing notification services do not fail the download', async (t) => {
  const phone = await startPhone(t);
  for (const name of [
    'notifications.requestPermission',
    'notifications.postNotice',
    'background.updateWork',
  ]) {
    phone.device.serviceErrors.set(name, new Error('Notifications are disabled.'));
  }
  await startDownloadUntil(phone, 'done');
  assert.equal(phone.device.galleryAssets.length, 1);
});

test('a refused service start is repeated at the next return to the app, not before', async (t) => {
  const phone = await startPhone(t);
  phone.device.serviceErrors.set('background.startWork', new Error('Refused.'));
  await transferHalfOfVideo(phone);
  assert.equal(phone.listCalls('background.startWork').length, 1);

  phone.device.serviceErrors.clear();
  phone.setForeground(true);
  await phone.clock.advanceBy(100);
  assert.notEqual(phone.device.workNotification, null);
});

test('locked and offline for under an hour, the transfer resumes by itself', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.setNetwork(OFFLINE);
  await lockPhoneFor(phone, HOUR_MS - MINUTE_MS);
  assert.equal(phone.device.workNotification.body, 'Waiting for network');

  phone.setNetwork(WIFI);
  await advanceUntilState(phone, id, 'done');
});

test('after an hour offline the service gives way to a notice, until the next open', async (t) => {
  const phone = await startPhone(t);
  await transferHalfOfVideo(phone);
  phone.setNetwork(OFFLINE);
  await lockPhoneFor(phone, HOUR_MS + MINUTE_MS);
  assert.equal(phone.device.workNotification, null);
  assert.deepEqual(
    listNotices(phone).map(({ title }) => title),
    ['Downloads paused'],
  );

  phone.setNetwork(WIFI);
  phone.setForeground(true);
  await lockPhoneFor(phone, MINUTE_MS);
  assert.deepEqual(
    listNotices(phone).map(({ title }) => title),
    ['Saved'],
  );
});

test('a notice left by a killed process is removed at launch', async (t) => {
  const phone = await startPhone(t, { platform: 'ios' });
  phone.device.workNotification = { title: 'Holiday', body: 'Downloading' };
  await launchApp(phone);
  await phone.clock.advanceBy(100);
  assert.equal(phone.device.workNotification, null);
});

test('a Failed notice of a download that continues after a kill is removed at launch', async (t) => {
  const phone = await startPhone(t);
  const id = await transferHalfOfVideo(phone);
  phone.device.notices.set(id, { title: 'Failed' });
  await launchApp(phone);
  await phone.clock.advanceBy(100);
  assert.deepEqual(listNotices(phone), []);
});
