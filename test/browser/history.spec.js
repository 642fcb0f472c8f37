import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { getShardKey } from '../../store/history/shardFormat.js';
import { buildEntry } from '../store/history/support/buildEntry.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { seedHistory } from './support/historySeeds.js';
import {
  expectHistoryTitles,
  getButton,
  getHistoryRows,
  getScreenText,
  swipeRow,
} from './support/historySteps.js';

const [DESSERT, ARABIC, FORMULA] = ['Crème brûlée', 'رِحْلَة إلى البحر', '=SUM(1,2)'];
const NEWEST_FIRST = [DESSERT, ARABIC, FORMULA];
const ENTRIES = [
  buildEntry(3, { title: DESSERT, sizeBytes: 12_000_000 }),
  buildEntry(2, { title: ARABIC, sizeBytes: 90_000_000, quality: 'best', height: 1080 }),
  buildEntry(1, { title: FORMULA, sizeBytes: 40_000_000, site: 'clips.test' }),
];

const test = baseTest.extend({
  openHistory: ({ launchPhone }, provide) =>
    provide(async (entries) => {
      const phone = await launchPhone(seedHistory(entries));
      await phone.openTab('History');
      return phone;
    }),
  phone: async ({ openHistory }, provide) => provide(await openHistory(ENTRIES)),
});

/** Restarts the app with failing reads of the keys that start with `keyPrefix`. */
async function restartWithFailingReads(phone, keyPrefix) {
  await phone.page.addInitScript((prefix) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readOrFail(key) {
      if (key.startsWith(prefix) && !window.isStorageRepaired) throw new Error('read failed');
      return getItem.call(this, key);
    };
  }, keyPrefix);
  await phone.page.reload();
  await phone.openTab('History');
}

test('an empty history says what will appear and leads to Home', async ({ openHistory }) => {
  const { page, linkField } = await openHistory([]);
  await expect(page.getByText('Videos you save will appear here')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save a video').click();
  await expect(linkField).toBeVisible();
});

test('rows show the title, quality, size, date and site, newest first', async ({ page }) => {
  await expectHistoryTitles(page, NEWEST_FIRST);
  await expect(getHistoryRows(page).filter({ hasText: DESSERT })).toHaveAccessibleName(
    '720p 1:05 Crème brûlée videos.test 12 MB · Mar 1, 2026',
  );
  await expectNoAxeViolations(page);
});

test('search ignores case, accents and Arabic vowel marks', async ({ page }) => {
  await page.getByRole('searchbox').fill('BRULEE');
  await expectHistoryTitles(page, [DESSERT]);
  await page.getByRole('searchbox').fill('رحلة');
  await expectHistoryTitles(page, [ARABIC]);
});

test('a search without a match offers to show all videos', async ({ page }) => {
  await page.getByRole('searchbox').fill('volcano');
  await expect(getScreenText(page, 'No videos match')).toBeVisible();
  await getButton(page, 'Show all videos').click();
  await expectHistoryTitles(page, NEWEST_FIRST);
});

test('pills filter by quality and site', async ({ page }) => {
  await page.getByRole('checkbox', { name: '720p' }).check();
  await expectHistoryTitles(page, [DESSERT, FORMULA]);
  await page.getByRole('checkbox', { name: 'clips.test' }).check();
  await expectHistoryTitles(page, [FORMULA]);
  await page.getByRole('checkbox', { name: 'All' }).check();
  await expectHistoryTitles(page, NEWEST_FIRST);
});

test('the list sorts by size, title and date', async ({ page }) => {
  const expectedTitlesByOrder = {
    'Largest first': [ARABIC, FORMULA, DESSERT],
    'Title, A to Z': [FORMULA, DESSERT, ARABIC],
    'Oldest first': [FORMULA, ARABIC, DESSERT],
  };
  for (const [name, expectedTitles] of Object.entries(expectedTitlesByOrder)) {
    await page.getByRole('button', { name: 'Sort:' }).click();
    await page.getByRole('radio', { name }).click();
    await expectHistoryTitles(page, expectedTitles);
  }
});

test('the exported CSV keeps every script and runs no title as a formula', async ({ page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export as CSV').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  const titles = Papa.parse(text, { header: true }).data.map((row) => row.Title);
  expect(text[0]).toBe('\uFEFF');
  expect(titles).toEqual([DESSERT, ARABIC, `'${FORMULA}`]);
});

test('a swipe offers removal, and Undo brings the entry back', async ({ page }) => {
  await swipeRow(getHistoryRows(page).filter({ hasText: DESSERT }));
  await getButton(page, 'Remove from history').click();
  await expectHistoryTitles(page, [ARABIC, FORMULA]);
  await getButton(page, 'Undo').click();
  await expectHistoryTitles(page, NEWEST_FIRST);
  await expect(getButton(page, 'Remove from history')).toBeHidden();
});

test('a long press offers removal without a swipe', async ({ page }) => {
  await getHistoryRows(page).filter({ hasText: ARABIC }).hover();
  await page.mouse.down();
  await expect(getButton(page, 'Remove from history')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Remove from history').click();
  await expectHistoryTitles(page, [DESSERT, FORMULA]);
});

test('a recycled row does not stay swiped open', async ({ openHistory }) => {
  const { page } = await openHistory(Array.from({ length: 100 }, (_, index) => buildEntry(index)));
  const firstRow = getHistoryRows(page).filter({ hasText: 'Video 99' });
  await swipeRow(firstRow);
  await getButton(page, 'Remove from history').hover();
  await page.mouse.wheel(0, 4000);
  await expect(firstRow).toBeHidden();

  const listRowOffsets = () =>
    getHistoryRows(page).evaluateAll((rows) => [
      ...new Set(rows.map((row) => row.getBoundingClientRect().x)),
    ]);
  await expect.poll(listRowOffsets).toEqual([16]);
  await expect(getButton(page, 'Remove from history')).toBeHidden();
});

test('unreadable storage shows an error with Retry, not an empty history', async ({
  phone,
  page,
}) => {
  await restartWithFailingReads(phone, 'history.');
  await expect(getScreenText(page, "History couldn't be loaded")).toBeVisible();
  await page.evaluate(() => (window.isStorageRepaired = true));
  await getButton(page, 'Retry').click();
  await expectHistoryTitles(page, NEWEST_FIRST);
});

test('one unreadable key leaves the other entries listed', async ({ phone, page }) => {
  await restartWithFailingReads(phone, getShardKey(ENTRIES[0].id));
  await expect(page.getByRole('alert')).toContainText("Part of your history couldn't be loaded");
  await expectHistoryTitles(page, [ARABIC, FORMULA]);
});
