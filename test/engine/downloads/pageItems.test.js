import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  advanceUntilState,
  interceptRequests,
  MINUTE_MS,
  startPhone,
} from '../support/scenarios.js';

async function enqueuePlaylistItems({ engine, clock }, itemNumbers) {
  const videoInfo = await clock.advanceUntilSettled(
    engine.analyseLink('https://videos.test/playlist'),
  );
  return clock.advanceUntilSettled(engine.downloads.enqueueItems(videoInfo, itemNumbers, '480p'));
}

function editResolveReplies(phone, editVideoInfo) {
  interceptRequests(phone, /resolve/, async (sendToBackend) => {
    const reply = await sendToBackend();
    editVideoInfo(reply.body);
    return reply;
  });
}

const listFileNames = ({ device }) => device.galleryAssets.map(({ fileName }) => fileName);

test('the chosen items of a page are saved at one quality', async (t) => {
  const phone = await startPhone(t);
  await enqueuePlaylistItems(phone, [1, 3]);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(listFileNames(phone), ['Sample video 1_480p.mp4', 'Sample video 3_480p.mp4']);
});

test('several items share one permission prompt', async (t) => {
  const phone = await startPhone(t);
  phone.device.answerGalleryPrompt = () => 'denied';
  await enqueuePlaylistItems(phone, [1, 2, 3]);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.equal(phone.listCalls('gallery.requestPermission').length, 1);
});

test('more items than the quota allows queue nothing', async (t) => {
  const phone = await startPhone(t);
  phone.backend.state.setUsageCount(phone.getSession().user.id, 8);
  await assert.rejects(enqueuePlaylistItems(phone, [1, 2, 3]), { code: 'quota_exceeded' });
  assert.deepEqual(phone.getDownloads(), []);
});

test('an item without the chosen quality is saved at the nearest one above', async (t) => {
  const phone = await startPhone(t);
  editResolveReplies(phone, ({ options }) => Object.assign(options[2], { available: false }));
  await enqueuePlaylistItems(phone, [2]);
  await phone.clock.advanceBy(MINUTE_MS);
  assert.deepEqual(listFileNames(phone), ['Sample video 2_720p.mp4']);
});

test('an item number that now means another video fails instead of saving it', async (t) => {
  const phone = await startPhone(t);
  const [id] = await enqueuePlaylistItems(phone, [1]);
  phone.backend.state.descriptions.clear();
  editResolveReplies(phone, (videoInfo) => Object.assign(videoInfo, { videoKey: 'another' }));
  await advanceUntilState(phone, id, 'failed');
  assert.equal(phone.getDownload(id).errorReason, 'not_found');
  assert.equal(phone.getUsageCount(), 0);
});

test('Save again refuses an item number that now means another video', async (t) => {
  const phone = await startPhone(t);
  const [id] = await enqueuePlaylistItems(phone, [2]);
  await advanceUntilState(phone, id, 'done');
  editResolveReplies(phone, (videoInfo) => Object.assign(videoInfo, { videoKey: 'another' }));
  const analysis = phone.engine.analyseEntry(phone.getHistoryEntries()[0]);
  await assert.rejects(phone.clock.advanceUntilSettled(analysis), { reason: 'not_found' });
});
