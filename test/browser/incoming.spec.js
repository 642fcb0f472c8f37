import { VIDEOS } from '../../dev/site/catalog.js';
import { readRemainingQuota } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

const shareText = (phone, text) => phone.callDevice('sendIncomingEvent', { type: 'share', text });

async function setDefaultQuality(phone, quality) {
  await phone.openTab('Settings');
  await phone.page.getByRole('radio', { name: quality }).click();
}

test('a share at first launch is held until the notice is accepted', async ({
  launchPhone,
  site,
}) => {
  const path = `/?share=${encodeURIComponent(`Watch this: ${site.links.direct}`)}`;
  const phone = await launchPhone({ path, acceptsNotice: false });
  await expect(phone.page.getByRole('dialog')).toHaveAccessibleName('Save responsibly');

  await phone.acceptNotice();

  await expect(phone.getQualityRow('720p')).toBeEnabled();
});

test('with a default quality, each of two quick shares saves without a tap', async ({
  phone,
  site,
}) => {
  await setDefaultQuality(phone, '720p');

  await shareText(phone, site.links.ladder);
  await shareText(phone, site.links.direct);

  const savedVideos = await phone.waitForSavedVideos(2);
  expect(savedVideos.map(({ fileName }) => fileName).sort()).toEqual([
    `${VIDEOS.ladder.title}_720p.mp4`,
    'video_720p.mp4',
  ]);
});

test('a share opens the sheet when the default quality is missing', async ({ phone, site }) => {
  await setDefaultQuality(phone, '480p');

  await shareText(phone, site.links.direct);

  await expect(phone.getQualityRow('480p')).toContainText('not available');
});

test('a share of a saved video opens the sheet instead of saving it twice', async ({
  phone,
  site,
}) => {
  await phone.saveVideo(site.links.direct);
  await setDefaultQuality(phone, '720p');

  await shareText(phone, site.links.direct);

  await expect(phone.optionsSheet).toContainText('Already saved on');
});

test('a deep link never starts a download', async ({ phone, site, backend }) => {
  await setDefaultQuality(phone, '720p');

  await phone.callDevice('sendIncomingEvent', { type: 'link', text: site.links.direct });

  await expect(phone.optionsSheet).toBeVisible();
  expect(await readRemainingQuota(phone, backend)).toBe(10);
});

test('a notification tap closes an open sheet and shows Downloads', async ({ phone, site }) => {
  await phone.analyseLink(site.links.direct);
  await expect(phone.optionsSheet).toBeVisible();

  await phone.callDevice('sendIncomingEvent', { type: 'open', target: { screen: 'downloads' } });

  await expect(phone.getTab('Downloads')).toHaveAttribute('aria-selected', 'true');
});

test('a share received offline shows no error once the network is back', async ({
  phone,
  page,
  site,
}) => {
  await phone.setOffline(true);
  await Promise.all([page.waitForEvent('requestfailed'), shareText(phone, site.links.direct)]);
  await expect(phone.analyseButton).toHaveAttribute('aria-busy', 'false');

  await phone.setOffline(false);

  await expect(phone.analyseButton).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});
