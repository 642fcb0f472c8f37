import { MAX_FILE_STEM_BYTES } from '@stowreel/contract';
import { execa } from 'execa';
import { VIDEOS } from '../../dev/site/catalog.js';
import { expect, test } from './support/fixtures.js';
import { readRemainingQuota, spendQuota, startHeldDownload } from './support/downloads.js';

async function probeGalleryVideo(phone, assetId) {
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.callDevice('downloadGalleryVideo', assetId),
  ]);
  const { stdout } = await execa`ffprobe -v error -show_streams -of json ${await file.path()}`;
  return JSON.parse(stdout).streams;
}

test('Acceptance 1: Fresh install, no account: Analyse shows the title, the thumbnail and three sizes', async ({
  phone,
  site,
}) => {
  await phone.page.evaluate((text) => navigator.clipboard.writeText(text), site.links.ladder);
  await phone.page.getByRole('button', { name: 'Paste' }).click();
  await phone.analyseButton.click();

  await expect(phone.optionsSheet).toContainText(VIDEOS.ladder.title);
  await expect(phone.optionsSheet.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  for (const quality of ['Best – 1080p', '720p', '480p']) {
    await expect(phone.getQualityRow(quality)).toContainText(/[1-9]\d* MB/);
  }
});

test('Acceptance 2: Options sheet open: 720p reaches done as an MP4 with sound', async ({
  phone,
  site,
}) => {
  const { video } = await startHeldDownload(phone, site);
  video.open();
  await expect(phone.announcer).toHaveText(`Saved: ${video.title}`);

  const [{ assetId, fileName }] = await phone.waitForSavedVideos(1);
  expect(fileName).toBe(`${video.title}_720p.mp4`);
  expect(await probeGalleryVideo(phone, assetId)).toMatchObject([
    { codec_name: 'h264', height: 720 },
    { codec_name: 'aac' },
  ]);
});

test('Acceptance 4: Two active downloads: a third is queued until one finishes', async ({
  phone,
  site,
}) => {
  const first = await startHeldDownload(phone, site);
  const second = await startHeldDownload(phone, site);
  const third = await startHeldDownload(phone, site);
  await expect(first.row).toContainText('Preparing');
  await expect(second.row).toContainText('Preparing');
  await expect(third.row).toContainText('Queued');

  first.video.open();

  await expect(third.row).toContainText('Preparing');
});

test('Acceptance 5: 10 downloads already done today: Download is disabled', async ({
  phone,
  site,
  backend,
}) => {
  await spendQuota(phone, backend, 10);

  await phone.analyseLink(site.links.ladder);

  await expect(phone.optionsSheet).toContainText('0 of 10 left today');
  await expect(
    phone.optionsSheet.getByRole('button', { name: /^Download .* MB/, disabled: true }),
  ).toHaveCount(3);
});

test('Acceptance 6: Title in Arabic longer than 200 characters: the file saves under a readable name', async ({
  phone,
  site,
}) => {
  const { title } = VIDEOS.arabic;
  expect(title.length).toBeGreaterThan(200);

  const { fileName } = await phone.saveVideo(site.links.arabic, 'Best');

  const [, stem] = fileName.match(/^(.{50,})_best\.mp4$/u);
  expect(title.slice(0, stem.length)).toBe(stem);
  expect(Buffer.byteLength(stem)).toBeLessThanOrEqual(MAX_FILE_STEM_BYTES);
});

test('Acceptance 8: Airplane mode on: Analyse is disabled and History stays browsable', async ({
  phone,
  page,
  site,
}) => {
  await phone.saveVideo(site.links.ladder);

  await phone.setOffline(true);
  await phone.openTab('Home');

  await expect(phone.analyseButton).toBeDisabled();
  await expect(page.getByRole('status')).toContainText("You're offline");
  await phone.openTab('History');
  await page
    .getByText(VIDEOS.ladder.title, { exact: true })
    .filter({ visible: true })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible();
});

test('Acceptance 11: A DRM-protected link: the protected-content message shows and no quota is used', async ({
  phone,
  page,
  site,
  backend,
}) => {
  await phone.analyseLink(site.links.protected);

  await expect(page.getByRole('alert')).toContainText('protected against copying');
  expect(await readRemainingQuota(phone, backend)).toBe(10);
});
