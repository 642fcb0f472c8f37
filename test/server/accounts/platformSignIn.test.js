import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getClientId, requestIdToken } from '../../../dev/signIn/requestIdToken.js';
import { startSignInProvider } from '../../../dev/signIn/startSignInProvider.js';
import {
  createIdentityProvider,
  createIdentityProviders,
} from '../../../server/accounts/identityProviders.js';
import { MINUTE_MS } from '../../../server/durations.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { getSuccessBody } from '../support/getSuccessBody.js';
import { generateEmail } from './support/createAccountClient.js';
import { findUserTables } from './support/findUserTables.js';
import { startAccountServer } from './support/startAccountServer.js';

const signInProvider = await startSignInProvider();
const { issuer, issuerUrl, identityProviders } = signInProvider;
const server = await startAccountServer({
  identityProviders: { google: identityProviders.google },
});
const { createGuest, postJson } = server;
after(() => Promise.all([server.close(), signInProvider.close()]));

async function createGuestWithNonce() {
  const guest = await createGuest();
  return { ...guest, ...getSuccessBody(await postJson('/auth/nonce', undefined, guest.token)) };
}

function sendIdToken({ token }, idToken, provider = 'google') {
  return postJson('/auth/platform', { provider, idToken }, token);
}

function signIdToken({ nonce }, claims) {
  const defaultClaims = { sub: randomUUID(), aud: getClientId('google'), nonce };
  return issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, defaultClaims, claims),
  });
}

async function signInAs(guest, email) {
  const idToken = await requestIdToken({
    issuerUrl,
    provider: 'google',
    nonce: guest.nonce,
    email,
  });
  return getSuccessBody(await sendIdToken(guest, idToken));
}

test('a provider is on only when it has client ids', () => {
  const providers = createIdentityProviders({ googleClientIds: [], appleClientIds: ['app'] });
  assert.deepEqual(Object.keys(providers), ['apple']);
});

test('/config lists the providers that are on', async () => {
  const { body } = await server.sendRequest('GET', '/config');
  assert.deepEqual(body, { providers: ['google'], mailAvailable: true });
});

test('a provider that is off is refused', async () => {
  const guest = await createGuestWithNonce();
  assertRefusal(
    await sendIdToken(guest, await signIdToken(guest), 'apple'),
    403,
    'invalid_credentials',
  );
});

test('a new identity upgrades the guest in place', async () => {
  const [guest, email] = [await createGuestWithNonce(), generateEmail()];
  assert.deepEqual((await signInAs(guest, email)).user, {
    ...guest.user,
    isAnonymous: false,
    email,
  });
});

test('a known identity signs in to its account and deletes the guest', async () => {
  const email = generateEmail();
  const account = await signInAs(await createGuestWithNonce(), email);
  const guest = await createGuestWithNonce();
  assert.equal((await signInAs(guest, email)).userId, account.userId);
  assertRefusal(await server.refreshSession(guest), 401, 'unauthorized');
});

test('an identity is not linked to a password account with the same address', async () => {
  const { email, userId } = await server.createAccount();
  assert.notEqual((await signInAs(await createGuestWithNonce(), email)).userId, userId);
});

test('a platform account gets no reset code', async () => {
  const email = generateEmail();
  const { userId } = await signInAs(await createGuestWithNonce(), email);
  assert.equal((await postJson('/auth/code', { email })).status, 202);
  assert.deepEqual(await findUserTables(server.context, { userId, email }), ['sessions', 'users']);
});

test('the deletion page deletes a platform account by its verified address', async () => {
  const email = generateEmail();
  const { userId } = await signInAs(await createGuestWithNonce(), email);
  const code = await server.receiveCode(email, () => postJson('/account/delete', { email }));
  await postJson('/account/delete', { email, code });
  assert.deepEqual(await findUserTables(server.context, { userId, email }), []);
});

test("deleting an account with the same address does not lift a platform account's mail limit", async () => {
  const { email, token } = await server.createAccount();
  await signInAs(await createGuestWithNonce(), email);
  await Promise.all(Array.from({ length: 5 }, () => postJson('/account/delete', { email })));
  await server.sendRequest('DELETE', '/account', { token });
  assert.equal((await postJson('/account/delete', { email })).status, 429);
});

test('an address is kept only when the provider has verified it', async () => {
  const email = generateEmail();
  for (const [claim, expectedEmail] of [
    [true, email],
    ['true', email],
    [false, null],
    ['false', null],
  ]) {
    const guest = await createGuestWithNonce();
    const idToken = await signIdToken(guest, { email, email_verified: claim });
    assert.equal(getSuccessBody(await sendIdToken(guest, idToken)).user.email, expectedEmail);
  }
});

const INVALID_CLAIMS = {
  'another issuer': { iss: 'https://issuer.test' },
  'another audience': { aud: getClientId('apple') },
  'a past expiry': { exp: 1_000_000_000 },
  'no expiry': { exp: undefined },
  'no subject': { sub: undefined },
  'no nonce': { nonce: undefined },
  'a nonce that the server did not issue': { nonce: 'invented' },
};
for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
  test(`a token with ${description} is refused`, async () => {
    const guest = await createGuestWithNonce();
    assertRefusal(
      await sendIdToken(guest, await signIdToken(guest, claims)),
      403,
      'invalid_credentials',
    );
  });
}

test('a token without a valid signature is refused', async () => {
  const guest = await createGuestWithNonce();
  const [header, payload] = (await signIdToken(guest)).split('.');
  const otherSignature = (await signIdToken(guest)).split('.')[2];
  const encodeHeader = (fields) => Buffer.from(JSON.stringify(fields)).toString('base64url');
  for (const idToken of [
    `${header}.${payload}.${otherSignature}`,
    `${encodeHeader({ alg: 'RS256', kid: 'unknown' })}.${payload}.${otherSignature}`,
    `${encodeHeader({ alg: 'none' })}.${payload}.`,
    'not a token',
  ]) {
    assertRefusal(await sendIdToken(guest, idToken), 403, 'invalid_credentials');
  }
});

test('a nonce works once', async () => {
  const guest = await createGuestWithNonce();
  const idToken = await signIdToken(guest);
  assert.equal((await sendIdToken(guest, idToken)).status, 200);
  assertRefusal(await sendIdToken(guest, idToken), 403, 'invalid_credentials');
});

test('a nonce works only for the session that asked for it', async () => {
  const idToken = await signIdToken(await createGuestWithNonce());
  assertRefusal(
    await sendIdToken(await createGuestWithNonce(), idToken),
    403,
    'invalid_credentials',
  );
});

test('a nonce expires after 15 minutes', async () => {
  const guest = await createGuestWithNonce();
  server.clock.advance(15 * MINUTE_MS);
  assertRefusal(await sendIdToken(guest, await signIdToken(guest)), 403, 'invalid_credentials');
});

test('unavailable signing keys are a server error, not a wrong credential', async () => {
  const provider = createIdentityProvider({
    issuers: [issuer.url],
    jwksUrl: `${issuerUrl}/missing`,
    clientIds: [getClientId('google')],
  });
  const idToken = await signIdToken({ nonce: 'nonce' });
  await assert.rejects(provider.verifyIdToken(idToken, Date.now()), { code: 'server_error' });
});
