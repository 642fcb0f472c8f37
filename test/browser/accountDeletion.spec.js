import { findUserTables } from '../server/accounts/support/findUserTables.js';
import { findTablesContaining, listObjectKeys } from '../server/support/storedData.js';
import { expectNoAxeViolations } from './support/accessibility.js';
import {
  createAccount,
  endServerSessions,
  expectGuest,
  getField,
  listServerTitles,
} from './support/accountSteps.js';
import { expect, test } from './support/fixtures.js';
import { expectHistoryTitles, getButton, syncHistory } from './support/historySteps.js';

async function confirmDeletion(page) {
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete for good').click();
  await expectGuest(page);
}

async function getUserId(server, phone) {
  const { token } = await phone.readCredentials();
  return (await server.sendRequest('GET', '/me', { token })).body.user.id;
}

/** Leaves a prepared video on the server, as another phone of the account would. */
async function createReadyJob(server, phone, url) {
  const { token } = await phone.readCredentials();
  const callApi = async (method, path, body) =>
    (await server.sendRequest(method, path, { token, body })).body;
  const { jobToken } = await callApi('POST', '/resolve', { url });
  const { id } = await callApi('POST', '/jobs', { jobToken, quality: '480p' });
  await expect.poll(() => callApi('GET', `/jobs/${id}?wait=2`)).toMatchObject({ status: 'ready' });
  return id;
}

test('Acceptance 10: Signed-in user deletes the account, and the server keeps no record', async ({
  phone,
  page,
  backend: { server, site },
}) => {
  const otherUsersKeys = await listObjectKeys(server.context);
  const video = site.createGatedVideo({ title: 'A title that only this account has' });
  const { email } = await createAccount(phone);
  const galleryVideo = await phone.saveVideo(video.link, '480p');
  await expect.poll(() => listServerTitles(server, phone)).toEqual([video.title]);
  const jobId = await createReadyJob(server, phone, video.link);
  const user = { userId: await getUserId(server, phone), email };

  const findTables = () => findUserTables(server.context, user, [jobId, video.title, video.link]);
  const listOwnKeys = async () =>
    (await listObjectKeys(server.context)).filter((key) => !otherUsersKeys.includes(key));
  expect(await findTables()).toEqual(expect.arrayContaining(['users', 'jobs', 'history_entries']));
  expect(await listOwnKeys()).not.toEqual([]);

  await phone.openTab('Settings');
  await getButton(page, 'Delete account').click();
  await confirmDeletion(page);

  expect((await findTables()).flat()).toEqual([]);
  expect(await listOwnKeys()).toEqual([]);
  expect(await phone.callDevice('listGalleryVideos')).toEqual([galleryVideo]);
  await phone.openTab('History');
  await expectHistoryTitles(page, [video.title]);
});

test('deletion stays disabled until DELETE is typed', async ({ phone, page }) => {
  await phone.openTab('Settings');
  await getButton(page, 'Delete my server data').click();
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE ');
  await expect(getButton(page, 'Delete for good')).toBeEnabled();
  await expectNoAxeViolations(page);
});

test('an ended session closes the dialog, whose next tap would delete only a guest', async ({
  phone,
  page,
  backend,
}) => {
  await createAccount(phone);
  await syncHistory(phone);
  await phone.openTab('Settings');
  await getButton(page, 'Delete account').click();
  await endServerSessions(backend.server, phone);
  await confirmDeletion(page);
  await expect(page.getByText("You're using Stowreel as a guest")).toBeVisible();
});

test('a guest deletes its server data', async ({ phone, page, backend: { server } }) => {
  const guestId = await getUserId(server, phone);
  await phone.openTab('Settings');
  await getButton(page, 'Delete my server data').click();
  await confirmDeletion(page);
  expect(await findTablesContaining(server.context, guestId)).toEqual([]);
});
