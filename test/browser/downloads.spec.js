import { readRemainingQuota, startHeldDownload, startSlowTransfer } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

function waitForResumedRequest(page) {
  return page.waitForRequest((request) => /^bytes=[1-9]/.test(request.headers().range));
}

test('Cancel leaves the empty state', async ({ phone, page, site }) => {
  const { row } = await startHeldDownload(phone, site);

  await row.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'No downloads running' })).toBeVisible();
});

test('a running download shows on Home without covering its content', async ({
  phone,
  page,
  site,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { video } = await startHeldDownload(phone, site);

  await phone.openTab('Home');

  await expect(phone.getTab('Downloads')).toHaveAccessibleName('Downloads, 1 in progress');
  await expect(page.getByRole('button', { name: '1 of 2 downloads active' })).toBeVisible();
  const lastLine = page.getByText('plays offline in any app');
  await lastLine.scrollIntoViewIfNeeded();
  const lineBox = await lastLine.boundingBox();
  const cardBox = await page.getByRole('button', { name: video.title }).boundingBox();
  expect(lineBox.y + lineBox.height).toBeLessThan(cardBox.y);
});

test('a paused transfer resumes from the bytes that it has', async ({ phone, page, site }) => {
  const { row, restoreBandwidth } = await startSlowTransfer(phone, site);
  await row.getByRole('button', { name: 'Pause' }).click();
  await expect(row).toContainText(/Paused.*MB of [\d.]+ MB/);
  await restoreBandwidth();

  await Promise.all([
    waitForResumedRequest(page),
    row.getByRole('button', { name: 'Resume' }).click(),
  ]);

  await expect(phone.announcer).toContainText('Saved');
});

test('a reload in mid-transfer resumes, and counts once', async ({
  phone,
  page,
  site,
  backend,
}) => {
  const { restoreBandwidth } = await startSlowTransfer(phone, site);
  await page.goto('about:blank');
  await restoreBandwidth();

  await Promise.all([waitForResumedRequest(page), page.goto('/')]);

  await phone.waitForSavedVideos(1);
  expect(await readRemainingQuota(phone, backend)).toBe(9);
});

test('a download waits for the network and continues by itself', async ({ phone, site }) => {
  const { row, video } = await startHeldDownload(phone, site);

  await phone.setOffline(true);
  await expect(row).toContainText('Waiting for network');
  video.open();
  await phone.setOffline(false);

  await expect(phone.announcer).toHaveText(`Saved: ${video.title}`);
});

test('"Wi-Fi only" holds a download on mobile data until it is allowed once', async ({
  phone,
  page,
  site,
}) => {
  await phone.openTab('Settings');
  await page.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await phone.callDevice('setMetered', true);

  await phone.startDownload(site.links.direct);
  await expect(page.getByRole('group')).toContainText('Waiting for Wi-Fi');
  await page.getByRole('button', { name: 'Use mobile data once' }).click();

  await expect(phone.announcer).toContainText('Saved');
});

test.describe('after the gallery permission is denied', () => {
  test.beforeEach(async ({ phone, page, site }) => {
    await phone.callDevice('setGalleryPermission', 'denied');
    await phone.startDownload(site.links.direct);
    await expect(page.getByRole('alert')).toContainText('needs your permission');
  });

  test('Retry saves once the permission is granted in Settings', async ({ phone, page }) => {
    await page.getByRole('button', { name: 'Open Settings' }).click();
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(phone.announcer).toContainText('Saved');
  });

  test('a later Options sheet is disabled and links to Settings', async ({ phone, site }) => {
    await phone.analyseLink(site.links.direct);
    await expect(phone.getQualityRow('720p')).toBeDisabled();

    await phone.optionsSheet.getByRole('button', { name: 'Open Settings' }).click();

    await expect(phone.getQualityRow('720p')).toBeEnabled();
  });

  test('Dismiss removes the failed row', async ({ page }) => {
    await page.getByRole('button', { name: 'Dismiss' }).click();

    await expect(page.getByRole('heading', { name: 'No downloads running' })).toBeVisible();
  });
});
