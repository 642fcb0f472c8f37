import { createDeviceServices } from '../../services/createDeviceServices.js';
import { device, isAndroid } from './support/device.js';
import { androidTest, iosTest } from './support/platformTests.js';
import { API_URL, server, VIDEO_BYTES } from './support/server.js';
import { advanceSeconds, lockPhone, setNetworkType } from './support/userActions.js';

const { transfer, gallery, thumbnails, secrets, files, createId } = createDeviceServices();
const downloadId = 'download-1';

function createReadyJob() {
  const job = { id: createId(), createdAt: Date.now(), readyAt: 0 };
  server.state.jobs.set(job.id, job);
  return `${API_URL}/files/${job.id}`;
}

/** Runs a transfer for `seconds`, then aborts it. Returns its error, if any. */
async function runTransfer({ url = createReadyJob(), seconds = 2, onProgress = () => {} } = {}) {
  const controller = new AbortController();
  const outcome = transfer
    .downloadFile({ downloadId, url, signal: controller.signal, onProgress })
    .catch((error) => error);
  await advanceSeconds(seconds);
  controller.abort();
  await advanceSeconds(1);
  return outcome;
}

async function saveVideo(fileName = 'Clip_720p.mp4') {
  await runTransfer();
  await gallery.requestPermission();
  const assetId = await gallery.saveVideo({ downloadId, fileName });
  await transfer.deleteFile(downloadId);
  return assetId;
}

describe('transfer', () => {
  test('reports progress up to the size of the file', async () => {
    const onProgress = jest.fn();
    await runTransfer({ onProgress });
    expect(onProgress).toHaveBeenNthCalledWith(1, { bytesDone: 500, totalBytes: 1200 });
    expect(onProgress).toHaveBeenLastCalledWith({ bytesDone: 1200, totalBytes: 1200 });
  });

  test('rejects and stops receiving on abort', async () => {
    expect(await runTransfer({ seconds: 0.5 })).toBeInstanceOf(Error);
    expect(device.receivedByteCount).toBe(500);
  });

  test('continues after an abort without receiving a byte twice', async () => {
    const url = createReadyJob();
    await runTransfer({ url, seconds: 0.5 });
    await runTransfer({ url });
    expect([...device.files.values()]).toEqual([VIDEO_BYTES]);
    expect(device.receivedByteCount).toBe(VIDEO_BYTES.length);
  });

  test('starts again when the server ignores Range', async () => {
    const url = createReadyJob();
    await runTransfer({ url, seconds: 0.5 });
    server.handleRequest = async () => ({ status: 200, body: VIDEO_BYTES });
    await runTransfer({ url });
    expect([...device.files.values()]).toEqual([VIDEO_BYTES]);
  });

  test('discards the partial file after HTTP 416', async () => {
    const url = createReadyJob();
    await runTransfer({ url, seconds: 0.5 });
    server.handleRequest = async () => ({ status: 416 });
    expect(await runTransfer({ url })).toMatchObject({ code: 'network' });
    expect(await transfer.getDownloadedBytes(downloadId)).toBe(0);
  });

  test.each([
    [403, 'gone'],
    [409, 'job_failed'],
    [410, 'gone'],
    [429, 'rate_limited'],
    [503, 'server_error'],
  ])('reports HTTP %i as %s', async (status, code) => {
    server.handleRequest = async () => ({ status });
    expect(await runTransfer()).toMatchObject({ code });
  });

  test('reports a full disk as insufficient_space', async () => {
    device.capacityBytes = 600;
    expect(await runTransfer()).toMatchObject({ code: 'insufficient_space' });
  });

  androidTest('reports a lost connection as network', async () => {
    setNetworkType('NONE');
    expect(await runTransfer()).toMatchObject({ code: 'network' });
  });

  test('lists a download until its file is deleted', async () => {
    await runTransfer();
    expect(await transfer.listDownloadIds()).toEqual([downloadId]);
    await transfer.deleteFile(downloadId);
    expect(await transfer.listDownloadIds()).toEqual([]);
  });

  test('accepts the deletion of an absent file', async () => {
    await expect(transfer.deleteFile(downloadId)).resolves.toBeUndefined();
  });
});

describe('gallery: saving', () => {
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

  androidTest('finds a save whose name got a counter, and not an earlier one', async () => {
    await saveVideo('Clip_720p.mp4');
    const query = { fileName: 'Clip_720p.mp4', sizeBytes: 1200, since: Date.now() + 1 };
    expect(await gallery.findSavedVideo(query)).toBeNull();
    const assetId = await saveVideo('Clip_720p.mp4');
    expect(await gallery.findSavedVideo(query)).toBe(assetId);
  });

  androidTest('does not find a video of another size', async () => {
    await saveVideo('Clip_720p.mp4');
    const query = { fileName: 'Clip_720p.mp4', sizeBytes: 1201, since: 0 };
    expect(await gallery.findSavedVideo(query)).toBeNull();
  });
});

describe('gallery: playing and sharing', () => {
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

describe('thumbnails', () => {
  async function downloadThumbnail() {
    const url = `${API_URL}/thumbnails/${createId()}`;
    const outcome = thumbnails.downloadThumbnail({ id: 'entry-1', url }).catch((error) => error);
    await advanceSeconds(1);
    return outcome;
  }

  test('stores a picture at the URI that it reports', async () => {
    await downloadThumbnail();
    const path = thumbnails.getThumbnailUri('entry-1').replace('file://', '');
    expect(device.files.get(path)).toEqual(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  });

  test('reads a deleted picture as null', async () => {
    await downloadThumbnail();
    await thumbnails.deleteThumbnail('entry-1');
    expect(await thumbnails.readThumbnail('entry-1')).toBeNull();
  });

  test.each([
    [401, 'unauthorized'],
    [404, 'not_found'],
    [500, 'server_error'],
  ])('reports HTTP %i as %s and stores nothing', async (status, code) => {
    server.handleRequest = async () => ({ status });
    expect(await downloadThumbnail()).toMatchObject({ code });
    expect(thumbnails.hasThumbnail('entry-1')).toBe(false);
  });
});

test('credentials are readable while the phone is locked', async () => {
  await secrets.writeCredentials({ token: 'secret' });
  device.hasBackgroundTime = true;
  lockPhone();
  expect(await secrets.readCredentials()).toEqual({ token: 'secret' });
});

test('a shared text file is UTF-8 and keeps its byte order mark', async () => {
  await files.shareTextFile({ fileName: 'history.csv', mimeType: 'text/csv', text: '\uFEFFع' });
  expect([...device.sharedFiles[0].bytes]).toEqual([0xef, 0xbb, 0xbf, 0xd8, 0xb9]);
});
