import { createDeviceServices } from '../../services/createDeviceServices.js';
import { device } from './support/device.js';
import { endForegroundService } from './support/doubles/backgroundActions.js';
import { androidTest, iosTest } from './support/platformTests.js';
import {
  advanceSeconds,
  lockPhone,
  openAppLink,
  returnToApp,
  shareToApp,
  tapNotification,
} from './support/userActions.js';

const { background, notifications, incoming } = createDeviceServices();
const WORK_NOTICE = { channelName: 'Downloads', title: 'A video', body: 'Preparing' };

async function startWork() {
  await notifications.requestPermission();
  await Promise.all([background.startWork(WORK_NOTICE), advanceSeconds(1)]);
}

afterEach(() => background.stopWork());

describe('background work', () => {
  test('shows one notice until the work stops', async () => {
    await startWork();
    expect([...device.notifications.values()]).toMatchObject([{ title: 'A video' }]);
    await background.stopWork();
    expect(device.notifications.size).toBe(0);
  });

  androidTest('does not name the channel after the video', async () => {
    await startWork();
    expect(device.channelNames).toEqual(['Downloads']);
  });

  androidTest('survives a stop that immediately follows the start', async () => {
    await Promise.all([
      background.startWork(WORK_NOTICE),
      background.stopWork(),
      advanceSeconds(1),
    ]);
    expect(device).toMatchObject({ crashes: [], foregroundService: null });
  });

  androidTest('posts no progress after the stop', async () => {
    await startWork();
    await Promise.all([background.stopWork(), background.updateWork(WORK_NOTICE)]);
    expect(device.notifications.size).toBe(0);
  });

  androidTest('removes the notification of a service that Android has ended', async () => {
    await startWork();
    endForegroundService();
    await background.updateWork({ ...WORK_NOTICE, percent: 50 });
    await background.stopWork();
    expect(device.notifications.size).toBe(0);
  });

  androidTest('starts in the foreground after a refusal in the background', async () => {
    lockPhone();
    await expect(background.startWork(WORK_NOTICE)).rejects.toThrow('NotAllowed');
    returnToApp();
    await startWork();
    expect(device.foregroundService.isInForeground).toBe(true);
  });

  iosTest('holds background time until the last of two tasks ends', async () => {
    let finishLongTask;
    const longTask = background.runWithBackgroundTime(
      () => new Promise((resolve) => (finishLongTask = resolve)),
    );
    await background.runWithBackgroundTime(async () => {});
    expect(device.hasBackgroundTime).toBe(true);
    finishLongTask();
    await longTask;
    expect(device.hasBackgroundTime).toBe(false);
  });
});

describe('incoming events', () => {
  const TEXT_PAYLOAD = { shareType: 'text', value: 'See https://videos.test/caption' };

  function collectEvents() {
    const events = [];
    incoming.subscribe((event) => events.push(event));
    return events;
  }

  test('delivers the share that launched the app, once', () => {
    shareToApp(TEXT_PAYLOAD);
    const events = collectEvents();
    returnToApp();
    expect(events).toEqual([{ type: 'share', text: TEXT_PAYLOAD.value }]);
  });

  test('prefers a shared link to its caption', () => {
    const events = collectEvents();
    shareToApp(TEXT_PAYLOAD, { shareType: 'url', value: 'https://videos.test/1' });
    expect(events).toEqual([{ type: 'share', text: 'https://videos.test/1' }]);
  });

  androidTest('delivers a share that recreates the activity and sends no url event', () => {
    const events = collectEvents();
    device.sharedPayloads = [TEXT_PAYLOAD];
    returnToApp();
    expect(events).toEqual([{ type: 'share', text: TEXT_PAYLOAD.value }]);
  });

  const SIGNED_LINK = 'https://videos.test/a%20b?v=1&signature=c%2Bd+e#t=5';
  test.each([
    `stowreel://save?url=${encodeURIComponent(SIGNED_LINK)}`,
    `stowreel://save/?from=shortcut&url=${encodeURIComponent(SIGNED_LINK)}`,
    `stowreel://save?url=${SIGNED_LINK}`,
  ])('reads the exact link from %s', (appLink) => {
    const events = collectEvents();
    openAppLink(appLink);
    expect(events).toEqual([{ type: 'link', text: SIGNED_LINK }]);
  });

  test.each([
    'stowreel://save',
    'stowreel://other?url=x',
    'com.stowreel.app:/oauthredirect?code=1',
  ])('ignores %s', (appLink) => {
    const events = collectEvents();
    openAppLink(appLink);
    expect(events).toEqual([]);
  });

  test('does not throw on a malformed escape', () => {
    const events = collectEvents();
    openAppLink('stowreel://save?url=%E0%A4%A');
    expect(events).toMatchObject([{ type: 'link' }]);
  });

  test('opens Downloads from the progress notification', async () => {
    const events = collectEvents();
    await startWork();
    tapNotification(device.postedNotifications.at(-1));
    expect(events).toEqual([{ type: 'open', target: { screen: 'downloads' } }]);
  });

  test('opens the target of the notice that launched the app', async () => {
    const target = { screen: 'video', entryId: 'entry-1' };
    await notifications.requestPermission();
    await notifications.postNotice({
      id: 'entry-1',
      channelName: 'Results',
      title: 'Saved',
      target,
    });
    tapNotification(device.notifications.get('entry-1'));
    expect(collectEvents()).toEqual([{ type: 'open', target }]);
  });
});
