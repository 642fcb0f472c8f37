import { startTestServer } from '../server/support/startTestServer.js';
import { createAccount, endServerSessions } from './support/accountSteps.js';
import { readRemainingQuota, spendQuota } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('Paste keeps only the link of the copied text', async ({ phone, page, site }) => {
  const copiedText = `Look at this!\n(${site.links.ladder}).`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), copiedText);

  await page.getByRole('button', { name: 'Paste' }).click();

  await expect(phone.linkField).toHaveValue(site.links.ladder);
});

test('Paste with an empty clipboard says so and keeps the typed text', async ({ phone, page }) => {
  await page.evaluate(() => navigator.clipboard.writeText(' '));
  await phone.linkField.fill('http://');

  await page.getByRole('button', { name: 'Paste' }).click();

  await expect(page.getByRole('status')).toContainText('nothing to paste');
  await expect(phone.linkField).toHaveValue('http://');
});

test('a bad link has its own message and costs no quota', async ({ phone, page, backend }) => {
  await phone.analyseLink('my holiday video');

  await expect(page.getByRole('alert')).toContainText("isn't a valid video link");
  await expect(phone.announcer).toContainText("isn't a valid video link");
  expect(await readRemainingQuota(phone, backend)).toBe(10);
});

test('an unsupported page has its own message and costs no quota', async ({
  phone,
  page,
  backend,
}) => {
  await phone.analyseLink(backend.site.links.noVideo);

  await expect(page.getByRole('alert')).toContainText("isn't supported");
  expect(await readRemainingQuota(phone, backend)).toBe(10);
});

test('a stopped server has its own message and costs no quota', async ({ launchPhone, site }) => {
  const server = await startTestServer();
  const phone = await launchPhone({ apiUrl: server.url });
  await phone.readCredentials();
  await server.close();

  await phone.analyseLink(site.links.ladder);

  await expect(phone.page.getByRole('alert')).toContainText("Stowreel's server isn't answering");
  await expect(phone.page.getByText('10 of 10 left today')).toBeVisible();
});

test('the reset time is shown in the time zone of the phone', async ({ launchPhone }) => {
  const { page } = await launchPhone({ timezoneId: 'Asia/Kolkata' });

  await expect(page.getByText(/Resets at 5:30\sAM/)).toBeVisible();
});

test('the cached quota rolls over while Home stays open offline', async ({
  phone,
  page,
  backend,
}) => {
  await spendQuota(phone, backend, 3);
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('7 of 10 left today')).toBeVisible();
  await phone.setOffline(true);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByText('10 of 10 left today')).toBeVisible();
});

test("a phone whose clock is days ahead shows the server's quota", async ({
  phone,
  page,
  backend,
}) => {
  await spendQuota(phone, backend, 3);
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);

  await page.reload();

  await expect(page.getByText('7 of 10 left today')).toBeVisible();
});

test('an account whose session ends is told that it is a guest again', async ({
  phone,
  page,
  backend,
}) => {
  await createAccount(phone);
  await endServerSessions(backend.server, phone);

  await page.reload();

  await expect(page.getByRole('status')).toContainText("You're using Stowreel as a guest");
});
