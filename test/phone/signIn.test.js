import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../services/createDeviceServices.js';
import { createSignIn } from '../../services/signIn/createSignIn.js';
import { createNativeError, isAndroid } from './support/device.js';
import { systemModules } from './support/doubles/system.js';
import { iosTest } from './support/platformTests.js';
import { openAppLink } from './support/userActions.js';

const { signIn } = createDeviceServices();
const { ExpoWebBrowser, ExpoAppleAuthentication } = systemModules;

/** Acts as Google's pages and token endpoint. Returns the parameters that each receives. */
function simulateGoogle(redirectParameters) {
  const requests = {};
  function authorizeRequest(url) {
    requests.authorization = Object.fromEntries(new URL(url).searchParams);
    const { redirect_uri: redirectUri, state } = requests.authorization;
    return `${redirectUri}?${new URLSearchParams({ state, ...redirectParameters })}`;
  }
  ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: authorizeRequest(url),
  }));
  // Android opens a browser tab, and the redirect arrives later as an app link.
  ExpoWebBrowser.openBrowserAsync.mockImplementation(async (url) => {
    Promise.resolve(authorizeRequest(url)).then(openAppLink);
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
