import { createGallery } from '../../services/gallery/createGallery.js';
import { device, isAndroid } from './support/device.js';
import { androidTest, iosTest } from './support/platformTests.js';
import { VIDEO_BYTES } from './support/server.js';
import { downloadId, runTransfer, transfer } from './support/transfers.js';

const gallery = createGallery();

async function saveVideo(fileName = 'Clip_720p.mp4') {
  await runTransfer();
  await gallery.requestPermission();
  const assetId = await gallery.saveVideo({ downloadId, fileName });
  await transfer.deleteFile(downloadId);
  return assetId;
}

describe('saving', () => {
  test.each([
    'فيديو طويل جدًا_720p.mp4',
    "It's 100% [live]! #1 ~ (final) {a^b}_best.mp4",
    '%20 👨‍👩‍👧_480p.mp4',
  ])('saves the downloaded bytes as %s', async (fileName) => {
    await saveVideo(fileName);
    expect([...device.files]).toEqual([[`/DCIM/${fileName}`, VIDEO_BYTES]]);
  });

  test('keeps the temporary file when the copy does not fit', async () => {
    device.capacityBytes = 2000;
    await expect(saveVideo()).rejects.toMatchObject({ code: 'insufficient_space' });
    expect(await transfer.getDownloadedBytes(downloadId)).toBe(VIDEO_BYTES.length);
  });

  test('saves a file that an interrupted attempt has already renamed', async () => {
    await runTransfer();
    await gallery.requestPermission();
    await gallery.saveVideo({ downloadId, fileName: 'مقطع_720p.mp4' });
    await gallery.saveVideo({ downloadId, fileName: 'مقطع_720p.mp4' });
    expect(device.galleryVideos).toHaveLength(2);
  });

  test('reports a refused permission as permission_denied', async () => {
    device.apiLevel = 26;
    device.promptAnswers = { storage: 'denied', addPhotos: 'denied' };
    await expect(saveVideo()).rejects.toMatchObject({ code: 'permission_denied' });
  });

  androidTest.each([
    [24, ['storage']],
    [29, ['storage']],
    [30, []],
  ])('on API level %i prompts for %j', async (apiLevel, expectedPrompts) => {
    device.apiLevel = apiLevel;
    await saveVideo();
    expect(device.shownPrompts).toEqual(expectedPrompts);
  });

  iosTest('prompts for add-only access', async () => {
    await saveVideo();
    expect(device.shownPrompts).toEqual(['addPhotos']);
  });

  androidTest('finds the newest save, although its name got a counter', async () => {
    await saveVideo('Clip_720p.mp4');
    const assetId = await saveVideo('Clip_720p.mp4');
    const query = { fileName: 'Clip_720p.mp4', sizeBytes: 1200, since: 0 };
    expect(await gallery.findSavedVideo(query)).toBe(assetId);
  });

  androidTest('does not find a save from before `since`', async () => {
    await saveVideo('Clip_720p.mp4');
    const query = { fileName: 'Clip_720p.mp4', sizeBytes: 1200, since: Date.now() + 1000 };
    expect(await gallery.findSavedVideo(query)).toBeNull();
  });

  androidTest('does not find a video of another size', async () => {
    await saveVideo('Clip_720p.mp4');
    const query = { fileName: 'Clip_720p.mp4', sizeBytes: 1201, since: 0 };
    expect(await gallery.findSavedVideo(query)).toBeNull();
  });
});

describe('playing and sharing', () => {
  androidTest('opens a video in another app with read access', async () => {
    const assetId = await saveVideo();
    expect(await gallery.openVideo(assetId)).toEqual({ status: 'opened' });
    expect(device.startedIntents).toEqual([
      { action: 'android.intent.action.VIEW', data: assetId, type: 'video/mp4', flags: 1 },
    ]);
  });

  test('plays a video in the app when no other app can', async () => {
    device.hasVideoPlayer = false;
    const assetId = await saveVideo();
    expect(await gallery.openVideo(assetId)).toEqual({ status: 'playable', uri: assetId });
  });

  test('reports a deleted video as missing', async () => {
    const assetId = await saveVideo();
    device.galleryVideos = [];
    expect(await gallery.openVideo(assetId)).toEqual({ status: 'missing' });
    expect(await gallery.shareVideo(assetId)).toEqual({ status: 'missing' });
  });

  androidTest('reports a video in the trash as missing', async () => {
    const assetId = await saveVideo();
    device.galleryVideos[0].path = '/DCIM/.trashed-1800000000-Clip_720p.mp4';
    expect(await gallery.openVideo(assetId)).toEqual({ status: 'missing' });
  });

  test('reports a video as unreadable without read access', async () => {
    device.apiLevel = 26;
    const assetId = await saveVideo();
    device.permissions = { storage: 'denied', readPhotos: 'denied' };
    expect(await gallery.openVideo(assetId)).toEqual({ status: 'unreadable' });
  });

  iosTest('reports a video outside a limited selection as unreadable', async () => {
    device.promptAnswers = { readPhotos: 'limited' };
    expect(await gallery.openVideo('ph://unselected')).toEqual({ status: 'unreadable' });
  });

  test('shares the saved file and leaves no copy', async () => {
    await gallery.shareVideo(await saveVideo('مقطع [1]_720p.mp4'));
    const path = `${isAndroid ? '/DCIM' : '/app/cache'}/مقطع [1]_720p.mp4`;
    expect(device.sharedFiles).toMatchObject([{ path, bytes: VIDEO_BYTES }]);
    expect(device.files.size).toBe(1);
  });
});
