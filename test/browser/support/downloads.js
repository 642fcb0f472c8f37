import { expect } from '@playwright/test';

const SLOW_BYTES_PER_SECOND = 50_000;
const UNLIMITED_THROUGHPUT = -1;

async function callApi(phone, { server }, method, path, body) {
  const { token } = await phone.readCredentials();
  const reply = await server.sendRequest(method, path, { token, body });
  expect(reply.status, `${method} ${path}`).toBeLessThan(300);
  return reply.body;
}

/** Returns the server's own count, not the app's cached one. */
export async function readRemainingQuota(phone, backend) {
  return (await callApi(phone, backend, 'GET', '/me')).quota.remaining;
}

/** Creates and cancels `jobCount` jobs as the phone's user, without the app's knowledge. */
export async function spendQuota(phone, backend, jobCount) {
  const url = backend.site.links.direct;
  const { jobToken } = await callApi(phone, backend, 'POST', '/resolve', { url });
  for (let index = 0; index < jobCount; index += 1) {
    const job = await callApi(phone, backend, 'POST', '/jobs', { jobToken, quality: 'best' });
    await callApi(phone, backend, 'DELETE', `/jobs/${job.id}`);
  }
}

/** Starts a 720p download that cannot leave `preparing` before `video.open()`. */
export async function startHeldDownload(phone, site) {
  const video = site.createGatedVideo();
  await phone.analyseLink(video.link);
  await expect(phone.optionsSheet).toBeVisible();
  video.close();
  // A job that stayed blocked would occupy a worker of the server that later tests share.
  phone.page.once('close', video.open);
  await phone.getQualityRow('720p').click();

  const row = phone.getDownloadRow(video.title);
  await expect(row).toBeVisible();
  return { row, video };
}

/** Starts a download and resolves in mid-transfer, on a link too slow for it to finish. */
export async function startSlowTransfer(phone, site) {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  const limitBandwidth = (downloadThroughput) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      uploadThroughput: UNLIMITED_THROUGHPUT,
      downloadThroughput,
    });

  const { row, video } = await startHeldDownload(phone, site);
  await devTools.send('Network.enable');
  await limitBandwidth(SLOW_BYTES_PER_SECOND);
  video.open();
  await expect(row).toContainText(/Downloading[1-9]\d?%/);
  return { row, restoreBandwidth: () => limitBandwidth(UNLIMITED_THROUGHPUT) };
}
