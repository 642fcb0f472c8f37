import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readSettings } from '../../server/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.test/stowreel',
  SIGNING_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://api.example.test',
};

test('the defaults run every role on loopback, and trust and exempt nobody', () => {
  const { role, host, trustProxy, fetchAllow } = readSettings(REQUIRED_VARIABLES);
  assert.deepEqual([role, host, trustProxy, fetchAllow], ['all', '127.0.0.1', 0, []]);
});

test('all missing variables are named in one line', () => {
  assert.throws(() => readSettings({ PUBLIC_URL: ' ' }), {
    message: 'DATABASE_URL is required; SIGNING_SECRET is required; PUBLIC_URL is required',
  });
});

test('.env.example has a valid example of every setting', () => {
  const exampleText = fs.readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const variables = parseEnv(exampleText.replace(/^# (?=[A-Z\d_]+=)/gm, ''));
  const settings = readSettings({
    ...variables,
    SIGNING_SECRET: REQUIRED_VARIABLES.SIGNING_SECRET,
  });
  assert.equal(Object.keys(variables).length, Object.keys(settings).length);
});

const VALID_CASES = [
  [{ PUBLIC_URL: ' https://example.test/ ' }, 'publicUrl', 'https://example.test'],
  [{ PORT: '' }, 'port', undefined],
  [{ PORT: '0' }, 'port', 0],
  [{ FETCH_ALLOW: 'Media.test:80, [::1]:8,' }, 'fetchAllow', ['media.test:80', '[::1]:8']],
  [{ DENY_HOSTS: '*.A.test., bücher.test' }, 'denyHosts', ['a.test', 'xn--bcher-kva.test']],
  [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, 'trustProxy', ['loopback', '10.0.0.0/8']],
  [{ TRUST_PROXY: '2' }, 'trustProxy', 2],
  [{ TRUST_PROXY: 'true' }, 'trustProxy', 1],
  [{ TRUST_PROXY: 'false' }, 'trustProxy', 0],
];
for (const [variables, key, expected] of VALID_CASES) {
  test(`${JSON.stringify(variables)} is read as ${JSON.stringify(expected)}`, () => {
    assert.deepEqual(readSettings({ ...REQUIRED_VARIABLES, ...variables })[key], expected);
  });
}

const INVALID_CASES = [
  [{ DATABASE_URL: 'mysql://user:hunter2@database.test' }, 'DATABASE_URL must'],
  [{ SIGNING_SECRET: 'hunter2' }, 'SIGNING_SECRET must'],
  [{ PUBLIC_URL: 'example.test' }, 'PUBLIC_URL must'],
  [{ PUBLIC_URL: 'https://example.test/api' }, 'PUBLIC_URL must have no path'],
  [{ PORT: '70000' }, 'PORT must'],
  [{ ROLE: 'both' }, 'ROLE must'],
  [{ TRUST_PROXY: 'everyone' }, 'TRUST_PROXY must'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must'],
  [{ FETCH_ALLOW: 'media.test' }, 'FETCH_ALLOW must'],
  [{ FETCH_ALLOW: 'media.test:99999' }, 'FETCH_ALLOW must'],
  [{ DENY_HOSTS: 'https://a.test/path' }, 'DENY_HOSTS must'],
  [{ S3_BUCKET: 'videos' }, 'S3_ENDPOINT is required'],
  [{ SMTP_URL: 'smtp://user:hunter2@mail.test' }, 'MAIL_FROM is required'],
];
for (const [variables, expectedStart] of INVALID_CASES) {
  test(`${JSON.stringify(variables)} is refused by name, without its value`, () => {
    const [value] = Object.values(variables);
    assert.throws(
      () => readSettings({ ...REQUIRED_VARIABLES, ...variables }),
      ({ message }) => message.startsWith(expectedStart) && !message.includes(value),
    );
  });
}
