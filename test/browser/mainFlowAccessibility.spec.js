import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNoClippedText,
} from './support/accessibility.js';
import { startHeldDownload } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

/** Calls `checkScreen(page)` on each screen from the first run to Downloads. */
async function visitMainFlow(phone, site, checkScreen) {
  const { page } = phone;
  async function checkWhenVisible(screenName, locator) {
    await expect(locator).toBeVisible();
    await test.step(screenName, () => checkScreen(page));
  }

  await checkWhenVisible('First-run notice', page.getByRole('dialog'));
  await phone.acceptNotice();

  await phone.analyseLink('not a link');
  await checkWhenVisible('Home with an error', page.getByRole('alert'));

  await phone.analyseLink(site.links.playlist);
  await page.getByRole('checkbox').first().click();
  await checkWhenVisible('Picker', page.getByRole('dialog'));
  await page.getByRole('button', { name: 'Close' }).click();

  await phone.saveVideo(site.links.direct);
  await checkWhenVisible('Empty Downloads', page.getByText('No downloads running'));

  await startHeldDownload(phone, site);
  await phone.openTab('Home');
  await checkWhenVisible(
    'Home with a running download',
    page.getByRole('button', { name: 'Pause' }),
  );

  await phone.analyseLink(site.links.direct);
  await checkWhenVisible('Options', phone.optionsSheet);

  await phone.callDevice('setGalleryPermission', 'denied');
  await phone.getQualityRow('720p').click();
  await checkWhenVisible('Downloads', page.getByRole('alert'));
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the main flow, in ${colorScheme}`, async ({
    launchPhone,
    site,
  }) => {
    const phone = await launchPhone({ colorScheme, acceptsNotice: false });

    await visitMainFlow(phone, site, expectNoAxeViolations);
  });
}

test('200% text clips nothing in the main flow on a small phone', async ({ launchPhone, site }) => {
  const phone = await launchPhone({ viewport: { width: 320, height: 640 }, acceptsNotice: false });
  await doubleTextSize(phone.page);

  await visitMainFlow(phone, site, expectNoClippedText);
});
