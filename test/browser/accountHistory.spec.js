import { VIDEOS } from '../../dev/site/catalog.js';
import { buildEntry } from '../store/history/support/buildEntry.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import {
  createAccount,
  expectGuest,
  listServerTitles,
  submitCredentials,
} from './support/accountSteps.js';
import { startHeldDownload } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';
import { seedHistory } from './support/historySeeds.js';
import {
  expectHistoryTitles,
  expectLoadedThumbnailCount,
  getButton,
  syncHistory,
} from './support/historySteps.js';

async function signOut({ page }, { clearsHistory = false } = {}) {
  await getButton(page, 'Sign out').click();
  await page.getByRole('switch', { name: 'Clear history on this phone' }).setChecked(clearsHistory);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectGuest(page);
}

test('Acceptance 9: Guest with 3 history entries creates an account, and a second phone shows the same 3', async ({
  phone,
  launchPhone,
  site,
}) => {
  const slugs = ['ladder', 'portrait', 'arabic'];
  for (const slug of slugs) await phone.saveVideo(site.links[slug], 'Best');
  const credentials = await createAccount(phone);

  const secondPhone = await launchPhone();
  await submitCredentials(secondPhone, 'Sign in', credentials);
  await secondPhone.openTab('History');
  await expectHistoryTitles(
    secondPhone.page,
    slugs.toReversed().map((slug) => VIDEOS[slug].title),
  );
  await expectLoadedThumbnailCount(secondPhone.page, 3);
});

test('sign-out warns about an unfinished download and cancels it', async ({
  phone,
  page,
  site,
}) => {
  await createAccount(phone);
  await startHeldDownload(phone, site);

  await phone.openTab('Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 unfinished download will be cancelled');
  await expectNoAxeViolations(page);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expectGuest(page);
  await phone.openTab('Downloads');
  await expect(page.getByText('No downloads running')).toBeVisible();
});

test.describe('an account with one entry', () => {
  let phone;
  let credentials;

  test.beforeEach(async ({ launchPhone }) => {
    phone = await launchPhone(seedHistory([buildEntry(1)]));
    credentials = await createAccount(phone);
  });

  test('Sync now brings in an entry from another phone', async ({ backend }) => {
    await syncHistory(phone);
    const { token } = await phone.readCredentials();
    const entries = [{ ...buildEntry(2), updatedAt: buildEntry(2).savedAt }];
    await backend.server.sendRequest('PUT', '/history', { token, body: { entries } });
    await syncHistory(phone);
    await expectHistoryTitles(phone.page, ['Video 2', 'Video 1']);
  });

  test("clearing this phone's copy leaves the account's history whole", async () => {
    await signOut(phone, { clearsHistory: true });
    await phone.openTab('History');
    await expect(phone.page.getByText('Videos you save will appear here')).toBeVisible();
    await submitCredentials(phone, 'Sign in', credentials);
    await phone.openTab('History');
    await expectHistoryTitles(phone.page, ['Video 1']);
  });

  test('the next account is still asked about the entry after a relaunch', async () => {
    await signOut(phone);
    await createAccount(phone);
    await phone.page.reload();
    await expect(phone.page.getByRole('status')).toContainText('came from another account');
    await expectNoAxeViolations(phone.page);
  });

  const EXPECTED_TITLES_BY_ANSWER = {
    'Keep on this phone only': [],
    'Add to this account': ['Video 1'],
  };
  for (const [answer, expectedTitles] of Object.entries(EXPECTED_TITLES_BY_ANSWER)) {
    test(`the next account is asked about the entry: ${answer}`, async ({ backend }) => {
      await signOut(phone);
      await createAccount(phone);
      await getButton(phone.page, answer).click();
      await expect(getButton(phone.page, answer)).toBeHidden();
      await syncHistory(phone);
      await expectHistoryTitles(phone.page, ['Video 1']);
      expect(await listServerTitles(backend.server, phone)).toEqual(expectedTitles);
    });
  }
});
