import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createAccountSession } from '../../../server/accounts/guests.js';
import { findPasswordAccount } from '../../../server/accounts/passwords.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildEntry, createHistoryClient } from '../history/support/createHistoryClient.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { createStubLink, createTestUser } from '../support/testUser.js';
import { generateEmail, PASSWORD } from './support/createAccountClient.js';
import { startAccountServer } from './support/startAccountServer.js';

// Without workers and further sweeps, only a request can be waiting for a lock.
const server = await startAccountServer({
  environment: { ROLE: 'api' },
  limits: { sweepIntervalMs: 3_600_000 },
});
const { database } = server.context;
after(server.close);

async function isQueryBlocked() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length > 0;
}

/** Commits the deletion after the request has been authenticated, and returns the response. */
async function deleteUserDuringRequest({ userId }, sendRequest) {
  let response;
  await database.transaction().execute(async (trx) => {
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    // Row locks block only writes, and a table lock also blocks reads.
    await sql`lock table history_thumbnails, descriptions, jobs`.execute(trx);
    response = sendRequest();
    await waitUntil(isQueryBlocked);
  });
  return response;
}

for (const route of [
  'POST /auth/nonce',
  'POST /auth/upgrade',
  'POST /auth/logout',
  'DELETE /account',
  'POST /resolve',
  'POST /jobs',
  'GET /jobs/:id',
  'POST /jobs/:id/retry',
  'DELETE /jobs/:id',
]) {
  test(`${route} is unauthorized when its user is deleted during it`, async () => {
    const user = await createTestUser(server);
    const { id, jobToken, quality } = await user.createJob();
    const [method, path] = route.replace(':id', id).split(' ');
    // Each route ignores the fields of the others.
    const fields = {
      email: generateEmail(),
      password: PASSWORD,
      url: createStubLink(),
      jobToken,
      quality,
    };
    const body = method === 'POST' ? fields : undefined;
    const response = await deleteUserDuringRequest(user, () =>
      user.sendRequest(method, path, { body }),
    );
    assertRefusal(response, 401, 'unauthorized');
  });
}

const HISTORY_REQUESTS = {
  'PUT /history': (client) => client.pushEntries([buildEntry()]),
  'GET /history/:id/thumbnail': (client) => client.readThumbnail(buildEntry().id),
};
for (const [route, sendRequest] of Object.entries(HISTORY_REQUESTS)) {
  test(`${route} is unauthorized when its user is deleted during it`, async () => {
    const account = await server.createAccount();
    const client = createHistoryClient(server, account);
    assertRefusal(
      await deleteUserDuringRequest(account, () => sendRequest(client)),
      401,
      'unauthorized',
    );
  });
}

test('a cancel is unauthorized when a sign-in moves its job during it', async () => {
  const account = await findPasswordAccount(database, (await server.createAccount()).email);
  const guest = await createTestUser(server);
  const job = await guest.createJob();
  let response;
  await database.transaction().execute(async (trx) => {
    await createAccountSession(trx, { account, guestId: guest.userId, nowMs: server.clock.now() });
    response = guest.sendRequest('DELETE', `/jobs/${job.id}`);
    await waitUntil(isQueryBlocked);
  });
  assertRefusal(await response, 401, 'unauthorized');
});
