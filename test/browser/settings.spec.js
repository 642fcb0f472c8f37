import { readFile } from 'node:fs/promises';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { getButton } from './support/historySteps.js';

test.beforeEach(({ phone }) => phone.openTab('Settings'));

test('Settings shows the responsible-use note, privacy summary and version', async ({ page }) => {
  const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  await expect(
    page.getByText('Responsible useOnly save videos that you have the right'),
  ).toBeVisible();
  await expect(page.getByText('No ads or tracking')).toBeVisible();
  await expect(page.getByText(version, { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the theme and accent apply at once and after a restart', async ({ phone, page }) => {
  const darkAmber = 'rgb(255, 191, 0)';
  const accountButton = getButton(page, 'Create account / Sign in');
  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.getByRole('radio', { name: 'Amber' }).check();
  await expect(accountButton).toHaveCSS('background-color', darkAmber);

  await page.reload();
  await phone.openTab('Settings');
  await expect(accountButton).toHaveCSS('background-color', darkAmber);
});

test('the default quality starts at Ask, and Wi-Fi only starts off', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Ask' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Wi-Fi only' })).not.toBeChecked();
});

test('the support and privacy links open the pages of the server', async ({ page, backend }) => {
  const pathsByName = { 'Contact support': '/support', 'Full privacy notice': '/privacy' };
  for (const [name, path] of Object.entries(pathsByName)) {
    const [webPage] = await Promise.all([
      page.context().waitForEvent('page'),
      page.getByRole('link', { name }).click(),
    ]);
    await expect(webPage).toHaveURL(backend.server.url + path);
    await expect(webPage.getByRole('heading', { level: 1 })).toBeVisible();
  }
});
