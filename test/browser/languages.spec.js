import { createI18n } from '../../locales/createI18n.js';
import { buildEntry } from '../store/history/support/buildEntry.js';
import { expectNoAxeViolations, expectNoClippedText } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { seedHistory } from './support/historySeeds.js';
import { getButton, getHistoryRows, getScreenText, swipeRow } from './support/historySteps.js';

// Without isolation, right-to-left text displays this host name as "test.56".
const SITE = '56.test';
const ENTRIES = [buildEntry(1, { site: SITE }), buildEntry(2, { site: SITE })];

const LANGUAGES = [
  {
    locale: 'ar-EG',
    direction: 'rtl',
    quotaLabel: 'المتبقي اليوم: ١٠ من ١٠',
    videoCount: 'فيديوهان',
    rowDetails: ['١:٠٥', '٥ م.ب', '١ مارس ٢٠٢٦'],
  },
  {
    locale: 'hi-IN',
    direction: 'ltr',
    quotaLabel: 'आज 10 में से 10 बाकी',
    videoCount: '2 वीडियो',
    rowDetails: ['1:05', '5 एमबी', '1 मार्च 2026'],
  },
  {
    locale: 'ur-PK',
    direction: 'rtl',
    quotaLabel: 'آج 10 میں سے 10 باقی',
    videoCount: '2 ویڈیوز',
    rowDetails: ['1:05', '5 ایم بی', '1 مارچ، 2026'],
  },
];

async function readTabDirection(page) {
  const firstBox = await page.getByRole('tab').first().boundingBox();
  const lastBox = await page.getByRole('tab').last().boundingBox();
  return firstBox.x < lastBox.x ? 'ltr' : 'rtl';
}

/** Runs in the page. Returns the visible characters of `element`, ordered from left to right. */
function readVisualText({ firstChild: textNode }) {
  const range = document.createRange();
  return [...textNode.data]
    .map((character, index) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      return { character, box: range.getBoundingClientRect() };
    })
    .filter(({ box }) => box.width > 0)
    .sort((first, second) => first.box.x - second.box.x)
    .map(({ character }) => character)
    .join('');
}

async function expectReadableScreen(page) {
  await expectNoClippedText(page);
  await expectNoAxeViolations(page);
}

for (const { locale, direction, quotaLabel, videoCount, rowDetails } of LANGUAGES) {
  const { t } = createI18n([locale]);

  test(`the screens follow a phone set to ${locale}`, async ({ launchPhone, site }) => {
    const phone = await launchPhone({
      ...seedHistory(ENTRIES),
      locale,
      viewport: { width: 320, height: 640 },
    });
    const { page } = phone;

    await test.step('Home has its language and direction', async () => {
      await expect(getScreenText(page, quotaLabel)).toBeVisible();
      expect(await readTabDirection(page)).toBe(direction);
      await expectReadableScreen(page);
    });

    await test.step('History has its plurals, numbers and dates', async () => {
      await phone.openTab(t('common.tabs.history'));
      const row = getHistoryRows(page).first();
      await expect(getScreenText(page, videoCount)).toBeVisible();
      for (const detail of rowDetails) await expect(row).toContainText(detail);
      await expectReadableScreen(page);
    });

    await test.step('Latin terms stay left to right', async () => {
      const row = getHistoryRows(page).first();
      expect(await row.getByText(SITE).evaluate(readVisualText)).toBe(SITE);
      expect(await row.getByText('720p').evaluate(readVisualText)).toBe('720p');
    });

    await test.step('the Options sheet is readable', async () => {
      await phone.openTab(t('common.tabs.home'));
      await page.getByRole('textbox', { name: t('home.linkLabel') }).fill(site.links.direct);
      await getButton(page, t('home.analyse')).click();
      await getButton(page, t('common.close')).click({ trial: true });
      await expectReadableScreen(page);
    });
  });
}

test('a mirrored History row is swiped to the right', async ({ launchPhone }) => {
  const { page, openTab } = await launchPhone({ ...seedHistory(ENTRIES), locale: 'ar-EG' });
  await openTab('السجلّ');
  await swipeRow(getHistoryRows(page).first(), 140);
  await getButton(page, 'إزالة من السجلّ').click();
  await expect(getScreenText(page, 'فيديو واحد')).toBeVisible();
});

test('a phone set to Hebrew gets English, left to right', async ({ launchPhone }) => {
  const phone = await launchPhone({ locale: 'he-IL' });
  await expect(phone.linkField).toBeVisible();
  expect(await readTabDirection(phone.page)).toBe('ltr');
});
