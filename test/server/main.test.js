import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { after, test } from 'node:test';
import { execa } from 'execa';
import pg from 'pg';
import which from 'which';
import { dropDatabase } from '../../dev/database.js';
import { startSampleSite } from '../../dev/site/startSampleSite.js';
import { startServerProcess } from './support/serverProcess.js';
import { TEST_LIMITS, createTestEnvironment } from './support/testEnvironment.js';
import { createTestUser } from './support/testUser.js';

const MAIN_PATH = path.join(import.meta.dirname, '../../server/main.js');

const { variables, remove } = await createTestEnvironment();
after(remove);

/** Returns a PATH with the real ffmpeg, and a yt-dlp that prints `ytDlpVersion` if one is given. */
async function createToolPath(ytDlpVersion) {
  const directory = await fs.mkdtemp(path.join(variables.STORAGE_DIR, 'bin-'));
  for (const name of ['ffmpeg', 'ffprobe']) {
    await fs.symlink(await which(name), path.join(directory, name));
  }
  if (ytDlpVersion) {
    await fs.writeFile(path.join(directory, 'yt-dlp'), `#!/bin/sh\necho ${ytDlpVersion}`, {
      mode: 0o755,
    });
  }
  return directory;
}

const currentToolPath = await createToolPath(
  new Date().toISOString().slice(0, 10).replaceAll('-', '.'),
);

function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(variables.DATABASE_URL), { pathname: databaseName }).href;
}

async function assertStartFails(overrides, expectedMessage) {
  const env = { ...variables, PATH: currentToolPath, ...overrides };
  const { exitCode, all } = await execa(process.execPath, [MAIN_PATH], {
    env,
    all: true,
    reject: false,
  });
  assert.deepEqual([exitCode, all.split('\n').length], [1, 1]);
  assert.match(all, expectedMessage);
}

async function startApiProcess(t, overrides) {
  const server = await startServerProcess(
    { ...variables, ROLE: 'api', PATH: currentToolPath, ...overrides },
    { limits: TEST_LIMITS },
  );
  t.after(() => server.stopProcess());
  return server;
}

test('two processes migrate an empty database at once, without a warning', async (t) => {
  for (const server of await Promise.all([startApiProcess(t), startApiProcess(t)])) {
    await server.stopProcess('SIGTERM');
    assert.deepEqual(
      server.outputLines.map((line) => JSON.parse(line).msg),
      ['server started', 'server stopping'],
    );
  }
});

test('a missing setting stops the server with one line', () =>
  assertStartFails({ SIGNING_SECRET: '' }, /SIGNING_SECRET is required/));

test('a missing yt-dlp stops the server with one line', async () =>
  assertStartFails({ PATH: await createToolPath() }, /yt-dlp was not found/));

test('a missing database stops the server with one line', () =>
  assertStartFails(
    { DATABASE_URL: getDatabaseUrl('stowreel_missing') },
    /DATABASE_URL.*stowreel_missing/,
  ));

test('a LATIN1 database stops the server with one line', async (t) => {
  const databaseName = `stowreel_test_latin1_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(variables.DATABASE_URL);
  await client.connect();
  t.after(() => Promise.all([client.end(), dropDatabase(databaseName)]));
  await client.query(
    `create database ${databaseName} template template0 encoding 'LATIN1' locale 'C'`,
  );
  await assertStartFails({ DATABASE_URL: getDatabaseUrl(databaseName) }, /encoding is LATIN1/);
});

test('the server starts as a user id that has no name', async (t) => {
  const server = await startApiProcess(t, {
    USER: '',
    NODE_OPTIONS: `--import=${new URL('support/namelessUser.js', import.meta.url)}`,
  });
  assert.equal(await server.stopProcess('SIGTERM'), 0);
});

test('a STORAGE_DIR that is a file stops the server with one line', () =>
  assertStartFails({ STORAGE_DIR: MAIN_PATH }, /STORAGE_DIR is not a writable directory/));

test('a port in use stops the server with one line', async (t) => {
  const otherServer = net.createServer().listen(0, '127.0.0.1');
  t.after(() => otherServer.close());
  await once(otherServer, 'listening');
  await assertStartFails({ PORT: String(otherServer.address().port) }, /PORT \d+: EADDRINUSE/);
});

test('an old yt-dlp gives a warning', async (t) => {
  const server = await startApiProcess(t, { PATH: await createToolPath('2023.03.04') });
  assert.equal(JSON.parse(await server.waitForOutput('yt-dlp is over 90 days old')).level, 'warn');
});

test('a host in DENY_HOSTS is refused', async (t) => {
  const site = await startSampleSite();
  t.after(site.close);
  const user = await createTestUser(
    await startApiProcess(t, { FETCH_ALLOW: site.host, DENY_HOSTS: '127.0.0.1' }),
  );
  const { status, body } = await user.sendRequest('POST', '/resolve', {
    body: { url: site.links.direct },
  });
  assert.deepEqual([status, body.error.reason], [422, 'denied']);
});
