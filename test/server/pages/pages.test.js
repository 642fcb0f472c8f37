import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { HOUR_MS } from '../../../server/durations.js';
import { MARK_PATH } from '../../../style/mark.js';
import { assertRefusal } from '../support/assertRefusal.js';
import { findUserTables } from '../accounts/support/findUserTables.js';
import { generateEmail, PASSWORD } from '../accounts/support/createAccountClient.js';
import { startAccountServer, SUPPORT_EMAIL } from '../accounts/support/startAccountServer.js';

const MARKUP = '"></textarea><script>alert(1)</script>';

const server = await startAccountServer({ limits: { supportMessagesPerHour: 2 } });
after(server.close);
beforeEach(() => server.clock.advance(HOUR_MS));

/** Submits `fields` as a form, or without them reads the page. */
async function requestPage(url, fields) {
  const response = await fetch(
    url,
    fields && { method: 'POST', body: new URLSearchParams(fields) },
  );
  return { status: response.status, headers: response.headers, text: await response.text() };
}

const submitSupportForm = (fields) => requestPage(`${server.url}/support`, fields);
const submitDeletionForm = (fields) => requestPage(`${server.url}/account/delete`, fields);

for (const path of ['/support', '/privacy', '/account/delete']) {
  test(`${path} allows no script and refers only to paths that this server serves`, async () => {
    const { headers, text } = await requestPage(server.url + path);
    assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
    const references = Array.from(text.matchAll(/(?:href|src)="([^"]*)"/g), (match) => match[1]);
    for (const reference of [...references, '/assets/inter.woff2']) {
      assert.match(reference, /^\/\w/);
      assert.equal((await requestPage(server.url + reference)).status, 200, reference);
    }
  });
}

test("the pages show the app's mark", async () => {
  assert.ok((await requestPage(`${server.url}/assets/mark.svg`)).text.includes(MARK_PATH));
});

describe('support form', () => {
  test('mails the message as text, with the sender as Reply-To', async () => {
    const [email, message] = [generateEmail(), `Bcc: other@example.test\n\n.\nلا يعمل ${MARKUP}`];
    assert.match((await submitSupportForm({ email, message })).text, /Message sent/);
    const { recipients, replyTo, text, headers } = server.mailCatcher.messages.at(-1);
    assert.deepEqual([recipients, replyTo, text.trim()], [[SUPPORT_EMAIL], email, message]);
    assert.equal(headers.get('content-type').value, 'text/plain');
  });

  test('refuses an address that would add a header', async () => {
    const email = 'a@example.test\r\nBcc: other@example.test';
    assert.equal((await submitSupportForm({ email, message: 'Hello' })).status, 400);
  });

  test('shows refused input again, escaped', async () => {
    const { text } = await submitSupportForm({ email: MARKUP, message: MARKUP });
    assert.doesNotMatch(text, /<script>/);
    assert.equal(text.match(/&quot;&gt;&lt;\/textarea&gt;&lt;script&gt;/g).length, 2);
  });

  test('takes 1 to 10,000 characters of any script', async () => {
    for (const [length, expectedStatus] of [
      [0, 400],
      [10_000, 200],
      [10_001, 400],
    ]) {
      const fields = { email: generateEmail(), message: 'क'.repeat(length) };
      assert.equal((await submitSupportForm(fields)).status, expectedStatus);
    }
  });

  test('keeps the message when the hourly limit is reached', async () => {
    const fields = { email: generateEmail(), message: 'Typed with care' };
    await Promise.all([submitSupportForm(fields), submitSupportForm(fields)]);
    const { status, text } = await submitSupportForm(fields);
    assert.equal(status, 429);
    assert.match(text, /Try again in 60 minutes.*Typed with care/s);
  });
});

describe('deletion form', () => {
  const receiveDeletionCode = (email) =>
    server.receiveCode(email, () => submitDeletionForm({ email }));

  test('deletes the account with the mailed code', async () => {
    const { email, userId } = await server.createAccount();
    const code = await receiveDeletionCode(email);
    assert.match((await submitDeletionForm({ email, code })).text, /Account deleted/);
    assert.deepEqual(await findUserTables(server.context, { userId, email }), []);
  });

  test('shows the same page whether or not the address has an account', async () => {
    const email = generateEmail();
    const { text } = await submitDeletionForm({ email });
    await server.createAccount({ email });
    assert.equal((await submitDeletionForm({ email })).text, text);
  });

  test('refuses a reset code', async () => {
    const account = await server.createAccount();
    const { email } = account;
    const code = await server.receiveCode(email, () => server.postJson('/auth/code', { email }));
    assert.equal((await submitDeletionForm({ email, code })).status, 403);
    assert.equal((await server.readProfile(account)).status, 200);
  });

  test('mails a code that cannot reset the password', async () => {
    const { email } = await server.createAccount();
    const body = { email, code: await receiveDeletionCode(email), password: PASSWORD };
    assertRefusal(await server.postJson('/auth/reset', body), 403, 'invalid_code');
  });
});

test('without SMTP, everything that needs mail says so before taking input', async (testContext) => {
  const { url, sendRequest, postJson, close } = await startAccountServer({ mailer: null });
  testContext.after(close);
  assert.equal((await sendRequest('GET', '/config')).body.mailAvailable, false);
  assertRefusal(await postJson('/auth/code', { email: generateEmail() }), 503, 'mail_unavailable');
  for (const path of ['/support', '/account/delete']) {
    const { text } = await requestPage(url + path);
    assert.match(text, /unavailable/);
    assert.doesNotMatch(text, /<form/);
  }
});

test('an SMTP outage is reported, and typed text is kept', async (testContext) => {
  const { url, mailCatcher, postJson, close } = await startAccountServer();
  testContext.after(close);
  await mailCatcher.close();
  const email = generateEmail();
  assertRefusal(await postJson('/auth/code', { email }), 503, 'mail_unavailable');
  const { status, text } = await requestPage(`${url}/support`, {
    email,
    message: 'Typed with care',
  });
  assert.equal(status, 503);
  assert.match(text, /can’t send e-mail.*Typed with care/s);
});
