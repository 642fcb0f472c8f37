import { files } from '../../services/files.js';
import { secrets } from '../../services/secrets.js';
import { createThumbnails } from '../../services/thumbnails/createThumbnails.js';
import { device } from './support/device.js';
import { androidTest } from './support/platformTests.js';
import { API_URL, server, VIDEO_BYTES } from './support/server.js';
import { createReadyJob, downloadId, runTransfer, transfer } from './support/transfers.js';
import { advanceSeconds, lockPhone, setNetworkType } from './support/userActions.js';

const thumbnails = createThumbnails();

describe('transfer', () => {
  test('reports progress up to the size of the file', async () => {
    const onProgress = jest.fn();
    await runTransfer({ onProgress });
    expect(onProgress).toHaveBeenNthCalledWith(1, { bytesDone: 500 });
    expect(onProgress).toHaveBeenLastCalledWith({ bytesDone: 1200 });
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

describe('thumbnails', () => {
  async function downloadThumbnail() {
    const url = `${API_URL}/thumbnails/${server.state.createId()}`;
    const outcome = thumbnails.downloadThumbnail({ id: 'entry-1', url }).catch((error) => error);
    await advanceSeconds(1);
    return outcome;
  }

  test('stores a thumbnail at the URI that it reports', async () => {
    await downloadThumbnail();
    const path = thumbnails.getThumbnailUri('entry-1').replace('file://', '');
    expect(device.files.get(path)).toEqual(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  });

  test('reads a deleted thumbnail as null', async () => {
    await downloadThumbnail();
    await thumbnails.deleteThumbnail('entry-1');
    expect(await thumbnails.readThumbnail('entry-1')).toBeNull();
  });

  test('keeps the request, and so its token, out of an error', async () => {
    server.handleRequest = async () => ({ status: 500 });
    expect((await downloadThumbnail()).cause).toBeUndefined();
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

test('credentials stored by version 1 are readable', async () => {
  const credentials = { user: { id: 'user-1' }, token: 'access', refreshToken: 'refresh' };
  device.keychain.set('credentials', { value: JSON.stringify(credentials) });
  expect(await secrets.readCredentials()).toEqual(credentials);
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
