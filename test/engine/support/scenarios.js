import { createMemoryBackend } from '../../api/support/createMemoryBackend.js';
import { createTestPhone } from './createTestPhone.js';
import { createVirtualClock } from './createVirtualClock.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const PREPARATION_MS = 3000;
export const VIDEO_SIZE_BYTES = 1000;

export function createBackend(clock, preparationMs = PREPARATION_MS) {
  const videoBytes = new Uint8Array(VIDEO_SIZE_BYTES);
  return createMemoryBackend({ clock, preparationMs, videoBytes });
}

/** Returns a phone on which the app has never been opened, with its own server and clock. */
export function createFreshPhone(testContext, { platform = 'android', preparationMs } = {}) {
  const clock = createVirtualClock();
  testContext.after(clock.uninstall);
  return createTestPhone({ platform, backend: createBackend(clock, preparationMs), clock });
}

export function launchApp(phone) {
  return phone.clock.advanceUntilSettled(phone.launchApp());
}

export async function completeFirstRun(phone) {
  await launchApp(phone);
  phone.engine.acceptNotice();
  await phone.clock.advanceBy(1000);
  return phone;
}

/** Resolves to a phone that shows Home as a guest. */
export function startPhone(testContext, options) {
  return completeFirstRun(createFreshPhone(testContext, options));
}

export function analyseVideo(phone, title = 'Clip') {
  const link = `https://videos.test/watch?title=${encodeURIComponent(title)}&id=1`;
  return phone.clock.advanceUntilSettled(phone.engine.analyseLink(link));
}

/** Resolves to the download's id right after the tap. */
export async function startDownload(phone, title) {
  const videoInfo = await analyseVideo(phone, title);
  return phone.clock.advanceUntilSettled(phone.engine.downloads.enqueueDownload(videoInfo, '720p'));
}

export function advanceUntilState(phone, id, state) {
  return phone.clock.advanceUntil(() => phone.getDownload(id)?.state === state);
}

export async function startDownloadUntil(phone, state, title) {
  const id = await startDownload(phone, title);
  await advanceUntilState(phone, id, state);
  return id;
}

export async function transferHalfOfVideo(phone, title) {
  const id = await startDownload(phone, title);
  await phone.clock.advanceUntil(() => phone.getProgress(id)?.bytesDone === VIDEO_SIZE_BYTES / 2);
  return id;
}

export function retryUntilSaved(phone, id) {
  phone.engine.downloads.retryDownload(id);
  return advanceUntilState(phone, id, 'done');
}

/** Answers requests whose URL matches `pattern` with `getReply(sendToBackend, request)`. */
export function interceptRequests({ backend }, pattern, getReply) {
  const { handleRequest } = backend;
  backend.handleRequest = async (request) => {
    const sendToBackend = () => handleRequest(request);
    return pattern.test(request.url) ? getReply(sendToBackend, request) : sendToBackend();
  };
  return function stopIntercepting() {
    backend.handleRequest = handleRequest;
  };
}
