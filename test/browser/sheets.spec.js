import { PLAYLIST, VIDEOS } from '../../dev/site/catalog.js';
import { readRemainingQuota, spendQuota } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

test.describe('Options sheet', () => {
  test('a quality that the source lacks is disabled as "not available"', async ({
    phone,
    site,
  }) => {
    await phone.analyseLink(site.links.direct);

    await expect(phone.getQualityRow('480p')).toContainText('not available');
    await expect(phone.getQualityRow('480p')).toBeDisabled();
  });

  test('an Arabic title runs right to left on at most three lines', async ({ phone, site }) => {
    await phone.analyseLink(site.links.arabic);

    const title = phone.optionsSheet.getByText(VIDEOS.arabic.title);
    await expect(title).toHaveCSS('direction', 'rtl');
    await expect(title).toHaveCSS('-webkit-line-clamp', '3');
  });

  test('dragging the sheet down closes it and keeps the link', async ({ phone, page, site }) => {
    await phone.analyseLink(site.links.direct);

    await phone.optionsSheet.getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(200, page.viewportSize().height - 1, { steps: 10 });
    await page.mouse.up();

    await expect(phone.optionsSheet).toBeHidden();
    await expect(phone.linkField).toHaveValue(site.links.direct);
  });

  test('a double tap makes one download', async ({ phone, site, backend }) => {
    await phone.analyseLink(site.links.direct);

    await phone.getQualityRow('720p').evaluate((row) => {
      row.click();
      row.click();
    });

    await phone.waitForSavedVideos(1);
    expect(await readRemainingQuota(phone, backend)).toBe(9);
  });

  test('another spelling of a saved link shows "Already saved" with Play', async ({
    phone,
    page,
    site,
  }) => {
    await phone.saveVideo(site.links.direct);

    await phone.analyseLink(`${site.links.direct}?utm_source=chat`);

    await expect(phone.optionsSheet).toContainText(/Already saved on \w{3} \d+, \d{4}/);
    await phone.optionsSheet.getByRole('button', { name: 'Play' }).click();
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', 720);
  });
});

test.describe('Picker', () => {
  test('the chosen videos of a playlist save at one quality', async ({ phone, page, site }) => {
    await phone.analyseLink(site.links.playlist);
    await expect(page.getByRole('checkbox')).toHaveCount(PLAYLIST.slugs.length);

    await page.getByRole('checkbox', { name: VIDEOS.ladder.title }).click();
    await page.getByRole('checkbox', { name: VIDEOS.hls.title }).click();
    await page.getByRole('radio', { name: 'Best' }).click();
    await page.getByRole('button', { name: 'Save 2 videos' }).click();

    const savedVideos = await phone.waitForSavedVideos(2);
    expect(savedVideos.map(({ fileName }) => fileName).sort()).toEqual([
      `${VIDEOS.hls.title}_best.mp4`,
      `${VIDEOS.ladder.title}_best.mp4`,
    ]);
  });

  test('more videos than the quota allows cannot be saved', async ({ phone, page, backend }) => {
    await spendQuota(phone, backend, 8);
    await phone.analyseLink(backend.site.links.playlist);

    await page.getByRole('button', { name: 'Select all' }).click();

    await expect(page.getByRole('button', { name: 'Save 3 videos' })).toBeDisabled();
    await expect(page.getByRole('dialog')).toContainText(
      '2 of 10 left today · Choose 1 video fewer',
    );
  });

  test('"See sizes" opens the Options sheet of the one chosen video', async ({
    phone,
    page,
    site,
  }) => {
    await phone.analyseLink(site.links.playlist);
    await page.getByRole('checkbox', { name: VIDEOS.portrait.title }).click();

    await page.getByRole('button', { name: 'See sizes' }).click();

    await expect(phone.optionsSheet).toContainText(VIDEOS.portrait.title);
  });
});
