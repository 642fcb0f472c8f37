import { VIDEOS } from '../../dev/site/catalog.js';
import { buildEntry } from '../store/history/support/buildEntry.js';
import {
  doubleTextSize,
  expectNoAxeViolations,
  expectNoClippedText,
} from './support/accessibility.js';
import { openAccountSheet } from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { seedHistory } from './support/historySeeds.js';
import { getButton, getHistoryRows, openVideoDetail } from './support/historySteps.js';

const ENTRY = buildEntry(1, { title: VIDEOS.arabic.title });

/** Calls `checkScreen` on History, Video detail, Settings, the Account sheet and their dialogs. */
async function visitScreens(phone, checkScreen) {
  const { page } = phone;

  async function checkDialog(closeLabel) {
    await getButton(page.getByRole('dialog').last(), closeLabel).click({ trial: true });
    await checkScreen(page);
    await getButton(page, closeLabel).click();
  }

  await phone.openTab('History');
  await expect(getHistoryRows(page)).toBeVisible();
  await checkScreen(page);
  await getButton(page, 'Sort: Newest first').click();
  await checkDialog('Close');
  await openVideoDetail(phone, ENTRY.title);
  await checkScreen(page);
  await getButton(page, 'Back').click();

  await phone.openTab('Settings');
  await checkScreen(page);
  await openAccountSheet(phone, 'Sign in');
  await checkDialog('Close');
  await getButton(page, 'Delete my server data').click();
  await checkDialog('Cancel');
}

test('axe finds no violation in the dark theme', async ({ launchPhone }) => {
  const phone = await launchPhone({ ...seedHistory([ENTRY]), colorScheme: 'dark' });
  await visitScreens(phone, expectNoAxeViolations);
});

test('200% text is not clipped on a 320-wide phone', async ({ launchPhone }) => {
  const phone = await launchPhone({
    ...seedHistory([ENTRY]),
    viewport: { width: 320, height: 568 },
  });
  await doubleTextSize(phone.page);
  await visitScreens(phone, expectNoClippedText);
});
