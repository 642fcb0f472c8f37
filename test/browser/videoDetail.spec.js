import { VIDEOS } from '../../dev/site/catalog.js';
import { buildEntry } from '../store/history/support/buildEntry.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { seedHistory } from './support/historySeeds.js';
import {
  expectHistoryTitles,
  expectLoadedThumbnailCount,
  getButton,
  openVideoDetail,
} from './support/historySteps.js';

test.describe('a video saved on this phone', () => {
  const { title } = VIDEOS.portrait;

  test.beforeEach(({ phone, site }) => phone.saveVideo(site.links.portrait));

  test('is listed with its thumbnail and plays while offline', async ({ phone, page }) => {
    await phone.setOffline(true);
    await phone.openTab('History');
    await expectLoadedThumbnailCount(page, 1);
    await openVideoDetail(phone, title);
    await getButton(page, 'Play').click();
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    await expectNoAxeViolations(page);
  });

  test('has its portrait thumbnail shown whole', async ({ phone, page }) => {
    await openVideoDetail(phone, title);
    await expect(page.locator('img:visible').last()).toHaveCSS('object-fit', 'contain');
  });

  test('can leave the player before playback starts', async ({ phone, page }) => {
    await openVideoDetail(phone, title);
    // A MediaSource without data keeps the promise of play() pending.
    await page.evaluate(() => {
      const stalledUrl = URL.createObjectURL(new MediaSource());
      URL.createObjectURL = () => stalledUrl;
    });
    await getButton(page, 'Play').click();
    await expect(page.locator('video')).toHaveJSProperty('paused', false);
    await getButton(page, 'Back').click();
    await getButton(page, 'Play').click({ trial: true });
    expect(await page.pageErrors()).toEqual([]);
  });

  test('is shared as its gallery file', async ({ phone, page }) => {
    const [galleryVideo] = await phone.callDevice('listGalleryVideos');
    await openVideoDetail(phone, title);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share').click(),
    ]);
    expect(download.suggestedFilename()).toBe(galleryVideo.fileName);
  });

  test('stays in the gallery after Remove', async ({ phone, page }) => {
    await openVideoDetail(phone, title);
    await page.clock.install();
    await getButton(page, 'Remove').click();
    await page.clock.fastForward('00:30');
    await expect(getButton(page, 'Undo')).toBeHidden();

    await page.reload();
    await phone.openTab('History');
    await expect(page.getByText('Videos you save will appear here')).toBeVisible();
    expect(await phone.callDevice('listGalleryVideos')).toHaveLength(1);
  });
});

test.describe('an entry without a gallery file', () => {
  async function openEntry(launchPhone, overrides) {
    const entry = buildEntry(1, overrides);
    const phone = await launchPhone(seedHistory([entry]));
    await openVideoDetail(phone, entry.title);
    return phone;
  }

  test('Play says that the file is no longer on this phone', async ({ launchPhone }) => {
    const { page, announcer } = await openEntry(launchPhone);
    await getButton(page, 'Play').click();
    await expect(page.getByRole('alert')).toContainText('File no longer on this phone');
    await expect(announcer).toContainText('File no longer on this phone');
    await expectNoAxeViolations(page);
  });

  test('Play does not report an unreadable gallery as a missing file', async ({ launchPhone }) => {
    const { page } = await openEntry(launchPhone);
    await page.evaluate(() => {
      IDBObjectStore.prototype.get = () => {
        throw new Error('read failed');
      };
    });
    await getButton(page, 'Play').click();
    await expect(page.getByRole('alert')).toContainText('It may still be on this phone');
  });

  test('an Arabic title is written from right to left', async ({ launchPhone }) => {
    const { page } = await openEntry(launchPhone, { title: VIDEOS.arabic.title });
    await expect(page.getByText(VIDEOS.arabic.title).last()).toHaveCSS('direction', 'rtl');
  });

  test('Copy link copies the source link', async ({ launchPhone }) => {
    const { page } = await openEntry(launchPhone);
    await getButton(page, 'Copy link').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('https://videos.test/watch/1');
  });

  test('Save again opens the Options sheet for the same video', async ({ launchPhone, site }) => {
    const phone = await openEntry(launchPhone, {
      sourceUrl: site.links.playlist,
      item: 2,
      videoKey: null,
    });
    await getButton(phone.page, 'Save again').click();
    await expect(phone.optionsSheet).toContainText(VIDEOS.portrait.title);
  });

  test('Remove can be undone on the History tab', async ({ launchPhone }) => {
    const { page } = await openEntry(launchPhone);
    await getButton(page, 'Remove').click();
    await getButton(page, 'Undo').click();
    await expectHistoryTitles(page, ['Video 1']);
  });
});
