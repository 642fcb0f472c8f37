import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../services/createDeviceServices.js';
import { createSignIn } from '../../services/signIn/createSignIn.js';
import { createNativeError, device, isAndroid } from './support/device.js';
import { endForegroundService } from './support/doubles/backgroundActions.js';
import { systemModules } from './support/doubles/system.js';
import { androidTest, iosTest } from './support/platformTests.js';
import {
  advanceSeconds,
  lockPhone,
  openAppLink,
  returnToApp,
  shareToApp,
  tapNotification,
} from './support/userActions.js';

const { background, notifications, incoming, signIn } = createDeviceServices();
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

describe('sign-in', () => {
  const { ExpoWebBrowser, ExpoAppleAuthentication } = systemModules;

  /** Acts as Google's pages and token endpoint. Returns the parameters that each receives. */
  function simulateGoogle(redirectParameters) {
    const requests = {};
    function authorize(url) {
      requests.authorization = Object.fromEntries(new URL(url).searchParams);
      const { redirect_uri: redirectUri, state } = requests.authorization;
      return `${redirectUri}?${new URLSearchParams({ state, ...redirectParameters })}`;
    }
    ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async (url) => ({
      type: 'success',
      url: authorize(url),
    }));
    // Android opens a browser tab, and the redirect arrives later as an app link.
    ExpoWebBrowser.openBrowserAsync.mockImplementation(async (url) => {
      Promise.resolve(authorize(url)).then(openAppLink);
      return { type: 'opened' };
    });
    global.fetch = async (_url, { body }) => {
      requests.token = Object.fromEntries(new URLSearchParams(body));
      return Response.json({ access_token: 'access', id_token: 'google-token' });
    };
    return requests;
  }

  const signInWithGoogle = () => signIn.requestIdToken({ provider: 'google', nonce: 'nonce-1' });
  const signInWithApple = () => signIn.requestIdToken({ provider: 'apple', nonce: 'nonce-1' });

  test('offers Apple only on iOS', async () => {
    expect(await signIn.getSupportedProviders()).toEqual(
      isAndroid ? ['google'] : ['apple', 'google'],
    );
  });

  test('does not offer Google without a client id', async () => {
    expect(await createSignIn({}).getSupportedProviders()).not.toContain('google');
  });

  test("asks Google for a code with the platform's client id and the server's nonce", async () => {
    const requests = simulateGoogle({ code: 'code-1' });
    await signInWithGoogle();
    expect(requests.authorization).toMatchObject({
      response_type: 'code',
      client_id: `${Platform.OS}-client`,
      redirect_uri: 'com.stowreel.app:/oauthredirect',
      scope: 'openid email',
      nonce: 'nonce-1',
      code_challenge_method: 'S256',
    });
  });

  test('exchanges the code and the PKCE verifier for the ID token', async () => {
    const requests = simulateGoogle({ code: 'code-1' });
    expect(await signInWithGoogle()).toBe('google-token');
    expect(requests.token.code).toBe('code-1');
    expect(createHash('sha256').update(requests.token.code_verifier).digest('base64url')).toBe(
      requests.authorization.code_challenge,
    );
  });

  test('returns null when the user refuses consent at Google', async () => {
    simulateGoogle({ error: 'access_denied' });
    expect(await signInWithGoogle()).toBeNull();
  });

  test('rejects a redirect with another state', async () => {
    simulateGoogle({ code: 'code-1', state: 'other' });
    await expect(signInWithGoogle()).rejects.toMatchObject({ code: 'state_mismatch' });
  });

  iosTest("passes the server's nonce to Apple unchanged", async () => {
    ExpoAppleAuthentication.requestAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `apple-token ${nonce}`,
      authorizationCode: 'code-1',
      user: 'user-1',
    }));
    expect(await signInWithApple()).toBe('apple-token nonce-1');
  });

  iosTest("returns null when the user closes Apple's sheet", async () => {
    const cancellation = createNativeError('ERR_REQUEST_CANCELED', 'The user canceled');
    ExpoAppleAuthentication.requestAsync.mockRejectedValue(cancellation);
    expect(await signInWithApple()).toBeNull();
  });
});
