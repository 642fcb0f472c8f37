import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { hashToken } from '../../../server/accounts/hashing.js';
import { waitUntil } from '../../support/waitUntil.js';
import {
  buildEntry,
  buildJpeg,
  createHistoryClient,
} from '../history/support/createHistoryClient.js';
import { getSuccessBody } from '../support/getSuccessBody.js';
import { findTablesContaining, isStorageEmpty, listObjectKeys } from '../support/storedData.js';
import { createReadyJob, startStubJob } from '../support/stubJobs.js';
import { createTestUser } from '../support/testUser.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { findUserTables } from './support/findUserTables.js';
import { startAccountServer } from './support/startAccountServer.js';

const server = await startAccountServer();
const { context, logIn, postJson, sendRequest } = server;
after(server.close);

const deleteAccount = ({ token }) => sendRequest('DELETE', '/account', { token });

async function upgradeGuest({ token }) {
  const email = generateEmail();
  return {
    ...getSuccessBody(await postJson('/auth/upgrade', { email, password: PASSWORD }, token)),
    email,
  };
}

async function createGuestWithUsage(downloadCount) {
  const guest = await createTestUser(server);
  for (let index = 0; index < downloadCount; index += 1) {
    const { id } = await guest.createJob();
    await guest.sendRequest('DELETE', `/jobs/${id}`);
  }
  return guest;
}

describe('deletion', () => {
  async function createAccountWithEveryKindOfData() {
    const { user, job: readyJob } = await createReadyJob(server);
    const runningJob = await user.createJob();
    const production = await context.media.waitForProduction(runningJob.link);
    const account = await upgradeGuest(user);
    const { email, token, refreshToken } = account;
    const [history, entry] = [createHistoryClient(server, account), buildEntry()];
    await history.pushEntries([entry]);
    await history.uploadThumbnail(entry.id, buildJpeg('pixels'));
    const { nonce } = getSuccessBody(await postJson('/auth/nonce', undefined, token));
    await server.receiveCode(email, () => postJson('/auth/code', { email }));
    await logIn(email, 'wrong password');
    const markers = [readyJob.id, runningJob.id, ...[token, refreshToken, nonce].map(hashToken)];
    return { account, production, markers };
  }

  test('Acceptance 10: no table and no object holds anything of a deleted account', async () => {
    const { account, production, markers } = await createAccountWithEveryKindOfData();
    const tablesBefore = await findUserTables(context, account, markers);
    for (const table of [
      'users',
      'jobs',
      'history_thumbnails',
      'email_codes',
      'sign_in_failures',
    ]) {
      assert.ok(tablesBefore.includes(table), table);
    }
    assert.equal((await listObjectKeys(context)).length, 1);

    getSuccessBody(await deleteAccount(account));

    assert.deepEqual(await findUserTables(context, account), []);
    assert.deepEqual(await listObjectKeys(context), []);
    // The worker stops the running job, and then drops its scratch files and queue task.
    await waitUntil(async () => production.signal.aborted && (await isStorageEmpty(context)));
    await waitUntil(async () => (await findUserTables(context, account, markers)).length === 0);
  });

  test("returns a new guest at today's count", async () => {
    const account = await upgradeGuest(await createGuestWithUsage(2));
    const { user, quota } = getSuccessBody(await deleteAccount(account));
    assert.notEqual(user.id, account.userId);
    assert.deepEqual([user.isAnonymous, quota.remaining], [true, 8]);
  });

  test('works for a guest', async () => {
    const guest = await createGuestWithUsage(1);
    getSuccessBody(await deleteAccount(guest));
    assert.deepEqual(await findTablesContaining(context, guest.userId), []);
  });

  test('leaves nothing from history uploads that race it', async () => {
    const account = await server.createAccount();
    const pushEntry = () => createHistoryClient(server, account).pushEntries([buildEntry()]);
    const replies = await Promise.all([
      pushEntry(),
      deleteAccount(account),
      pushEntry(),
      pushEntry(),
    ]);
    assert.deepEqual(
      replies.filter(({ status }) => status >= 500),
      [],
    );
    assert.deepEqual(await findUserTables(context, account), []);
  });
});

test("sign-out returns a guest at today's count", async () => {
  const { token } = await upgradeGuest(await createGuestWithUsage(2));
  assert.equal(getSuccessBody(await postJson('/auth/logout', undefined, token)).quota.remaining, 8);
});

describe("sign-in with a guest's bearer", () => {
  test("moves the guest's running job to the account and deletes the guest", async () => {
    const { email } = await server.createAccount();
    const { user: guest, job, production } = await startStubJob(server);
    const { token } = getSuccessBody(await logIn(email, PASSWORD, guest.token));
    await production.finish();
    const reply = await sendRequest('GET', `/jobs/${job.id}?wait=30`, { token });
    assert.equal(reply.body.status, 'ready');
    assert.deepEqual(await findTablesContaining(context, guest.userId), []);
  });

  test('keeps the larger of the two counts', async () => {
    for (const [accountCount, guestCount] of [
      [1, 3],
      [3, 1],
    ]) {
      const { email } = await upgradeGuest(await createGuestWithUsage(accountCount));
      const guest = await createGuestWithUsage(guestCount);
      assert.equal(getSuccessBody(await logIn(email, PASSWORD, guest.token)).quota.remaining, 7);
    }
  });
});
