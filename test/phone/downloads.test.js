import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEngine } from '../../engine/createEngine.js';
import { createI18n } from '../../locales/createI18n.js';
import { createDeviceServices } from '../../services/createDeviceServices.js';
import { createStores } from '../../store/createStores.js';
import { device } from './support/device.js';
import { androidTest, iosTest } from './support/platformTests.js';
import { resetServer, server, VIDEO_BYTES } from './support/server.js';
import { isSuspended } from './support/suspension.js';
import { advanceSeconds, lockPhone, returnToApp, setNetworkType } from './support/userActions.js';

// The sample video then takes one minute.
const SLOW_BYTES_PER_SECOND = 20;
const { t: translate } = createI18n(['en']);
let engine;
let stores;

async function launchEngine() {
  const services = createDeviceServices();
  stores = createStores(services);
  engine = createEngine({ services, stores, translate });
  await engine.start();
}

/** Ends the app without letting it write to storage again, then launches it. */
async function killAndRelaunch() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await Promise.all([engine.stop(), advanceSeconds(5)]);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries);
  await launchEngine();
}

async function startDownload(title = 'Clip') {
  const link = `https://videos.test/watch?title=${encodeURIComponent(title)}`;
  const [videoInfo] = await Promise.all([engine.analyseLink(link), advanceSeconds(0.2)]);
  const id = await engine.downloads.enqueueDownload(videoInfo, '720p');
  await advanceSeconds(0.01);
  return id;
}

const getDownloads = () => stores.downloads.getState().items;
const getGalleryNames = () => device.galleryVideos.map(({ filename }) => filename);
const getSavedBytes = () => device.galleryVideos.map(({ path }) => device.files.get(path));
const getShownNotifications = () => [...device.notifications.values()];

beforeEach(async () => {
  await launchEngine();
  engine.acceptNotice();
});

afterEach(() => Promise.all([engine.stop(), advanceSeconds(5)]));

describe('while the phone is locked', () => {
  beforeEach(() => {
    device.bytesPerSecond = SLOW_BYTES_PER_SECOND;
  });

  androidTest('Acceptance 3: Download in progress, the notification keeps updating', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(34);
    const [{ progressBar }] = getShownNotifications();
    expect(progressBar.value).toBeGreaterThanOrEqual(48);
    expect(getShownNotifications()).toMatchObject([
      { title: 'Clip', body: `Downloading · ${progressBar.value}%` },
    ]);
  });

  test('Acceptance 3: Download in progress, the file saves and the notice says so', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(70);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
    expect(getShownNotifications()).toMatchObject([{ title: 'Saved', body: 'Clip' }]);
  });

  androidTest('progress is posted at most once a second', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(70);
    const postTimes = device.postedNotifications
      .filter(({ progressBar }) => progressBar)
      .map(({ postedAtMs }) => postedAtMs);
    const intervals = postTimes.slice(1).map((postedAtMs, index) => postedAtMs - postTimes[index]);
    expect(Math.min(...intervals)).toBe(1000);
  });

  iosTest('the suspended app shows one quiet notice without a number', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(45);
    expect(isSuspended()).toBe(true);
    expect(device.postedNotifications).toMatchObject([
      { title: 'Clip', body: 'Downloading', interruptionLevel: 'passive' },
    ]);
  });

  test('a video that takes minutes to prepare is saved', async () => {
    resetServer({ preparationMs: 180_000 });
    await startDownload();
    lockPhone();
    await advanceSeconds(250);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
  });

  test('the third download starts and is saved', async () => {
    for (const title of ['One', 'Two', 'Three']) await startDownload(title);
    lockPhone();
    await advanceSeconds(45);
    expect(getDownloads()[2].state).toBe('queued');
    await advanceSeconds(100);
    expect(getGalleryNames().sort()).toEqual(['One_720p.mp4', 'Three_720p.mp4', 'Two_720p.mp4']);
  });

  test('a transfer continues from its offset when the network returns', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(20);
    setNetworkType('NONE');
    await advanceSeconds(120);
    setNetworkType('WIFI');
    await advanceSeconds(60);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
    expect(device.receivedByteCount).toBe(VIDEO_BYTES.length);
  });

  test('a job that fails ends with the notice "Failed"', async () => {
    resetServer({ preparationMs: 180_000 });
    await startDownload();
    lockPhone();
    await advanceSeconds(60);
    server.state.jobs.forEach((job) => (job.failure = { errorCode: 'server_error' }));
    await advanceSeconds(10);
    expect(getShownNotifications()).toMatchObject([{ title: 'Failed', body: 'Clip' }]);
  });

  test('refused notifications do not block the save', async () => {
    device.promptAnswers = { notifications: 'denied' };
    await startDownload();
    lockPhone();
    await advanceSeconds(70);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
  });

  test('the app releases its background work after the last save', async () => {
    await startDownload();
    lockPhone();
    await advanceSeconds(70);
    expect(device).toMatchObject({ foregroundService: null, hasBackgroundTime: false });
  });

  androidTest('"Wi-Fi only" receives no byte on mobile data', async () => {
    stores.settings.getState().updateSettings({ wifiOnly: true });
    await startDownload();
    lockPhone();
    await advanceSeconds(20);
    setNetworkType('CELLULAR');
    const wifiByteCount = device.receivedByteCount;
    await advanceSeconds(60);
    expect(device.receivedByteCount).toBe(wifiByteCount);
    expect(getShownNotifications()).toMatchObject([{ body: 'Waiting for Wi-Fi' }]);
  });
});

test('a save leaves only the gallery file and the thumbnail', async () => {
  const id = await startDownload();
  await advanceSeconds(10);
  expect([...device.files.keys()].sort()).toEqual([
    '/DCIM/Clip_720p.mp4',
    `/app/documents/thumbnails/${id}.jpg`,
  ]);
});

test('Acceptance 6: Title in Arabic longer than 200 characters is the gallery name', async () => {
  await startDownload('مرحبا! '.repeat(30));
  await advanceSeconds(10);
  expect(getGalleryNames()).toEqual([`${'مرحبا! '.repeat(10).trim()}_720p.mp4`]);
});

test('a paused transfer continues from its offset', async () => {
  const id = await startDownload();
  await advanceSeconds(3.7);
  engine.downloads.pauseDownload(id);
  await advanceSeconds(10);
  expect(device.galleryVideos).toEqual([]);
  engine.downloads.resumeDownload(id);
  await advanceSeconds(10);
  expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
  expect(device.receivedByteCount).toBe(VIDEO_BYTES.length);
});

test('low storage fails before a job is counted', async () => {
  device.capacityBytes = VIDEO_BYTES.length;
  await startDownload();
  await advanceSeconds(10);
  expect(getDownloads()).toMatchObject([{ state: 'failed', errorCode: 'insufficient_space' }]);
  expect(server.state.jobs.size).toBe(0);
});

describe('after the gallery permission is denied', () => {
  beforeEach(async () => {
    device.apiLevel = 26;
    device.promptAnswers = { storage: 'denied', addPhotos: 'denied' };
    await startDownload();
    await advanceSeconds(10);
  });

  test('the download fails before a job is counted', () => {
    expect(getDownloads()).toMatchObject([{ state: 'failed', errorCode: 'permission_denied' }]);
    expect(server.state.jobs.size).toBe(0);
  });

  test('Retry saves the video once it is granted in Settings', async () => {
    device.permissions = { storage: 'granted', addPhotos: 'granted' };
    returnToApp();
    engine.downloads.retryDownload(getDownloads()[0].id);
    await advanceSeconds(10);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
  });
});

describe('after the app is killed', () => {
  test('an interrupted transfer finishes from the same job', async () => {
    await startDownload();
    await advanceSeconds(3.7);
    await killAndRelaunch();
    await advanceSeconds(10);
    expect(getSavedBytes()).toEqual([VIDEO_BYTES]);
    expect(server.state.jobs.size).toBe(1);
  });

  androidTest('a video that had reached the gallery is not saved again', async () => {
    device.onGalleryInsert = () => new Promise(() => {});
    const id = await startDownload();
    await advanceSeconds(10);
    device.onGalleryInsert = () => {};
    await killAndRelaunch();
    await advanceSeconds(10);
    const { galleryAssetId } = stores.history.getState().getEntry(id);
    expect(device.galleryVideos).toMatchObject([{ id: galleryAssetId }]);
  });
});
