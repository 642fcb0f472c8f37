import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('the responsible-use notice shows only once', async ({ launchPhone }) => {
  const { page, linkField } = await launchPhone({ acceptsNotice: false });
  await expect(page.getByRole('dialog')).toContainText('videos that you have the right to save');
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(linkField).toBeVisible();

  await page.reload();

  await expect(linkField).toBeVisible();
});

test('"I understand" reaches Home while offline', async ({ launchPhone }) => {
  const phone = await launchPhone({ acceptsNotice: false });
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.setOffline(true);

  await phone.acceptNotice();

  await expect(phone.page.getByRole('status')).toContainText("You're offline");
});

test('unreadable storage shows a failure view whose Retry starts the app', async ({
  phone,
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.restoreStorage = () => Object.assign(Storage.prototype, { getItem });
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable.');
    };
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: "Stowreel couldn't start" })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.evaluate(() => {
    window.restoreStorage();
  });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(phone.linkField).toBeVisible();
});
