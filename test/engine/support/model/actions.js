import { AppError, JOB_LIFETIME_MS, QUALITIES } from '@stowreel/contract';
import fc from 'fast-check';
import { MOBILE_DATA, NETWORK_EVENT_DELAY_MS, OFFLINE, WIFI } from '../createTestPhone.js';

const LOSABLE_ROUTES = [
  /POST \/jobs$/,
  /POST \/jobs/,
  /GET \/jobs/,
  /DELETE/,
  /auth/,
  /files/,
  /./,
];
const DELAYS_MS = [0, 1, 3, 10, 30, 100, 400, 1000, 2500, 3200, 5600];

const selectElement = (elements, index) => elements[index % elements.length];

function allowAppErrors(error) {
  if (!(error instanceof AppError)) throw error;
}

/** A tap needs the app to be running and on screen. */
async function openApp(model) {
  const { phone } = model;
  if (phone.appProcess.isKilled()) await model.launchApp();
  if (!phone.device.isForeground) phone.setForeground(true);
}

function createEnqueueAction(path, enqueueVideos) {
  return async (model, parameter) => {
    await openApp(model);
    const { engine, clock, appProcess, device } = model.phone;
    async function analyseAndTap() {
      const videoInfo = await engine.analyseLink(model.createLink(path));
      if (appProcess.isKilled() || !device.isForeground) return;
      const quality = selectElement(QUALITIES, parameter);
      model.recordAcceptedIds(await enqueueVideos(engine.downloads, videoInfo, quality));
    }
    analyseAndTap().catch(allowAppErrors);
    await clock.advanceBy(35);
  };
}

function createRowAction(actionName, appliesToDownload = () => true) {
  return async (model, parameter) => {
    await openApp(model);
    const download = selectElement(model.phone.getDownloads().filter(appliesToDownload), parameter);
    if (download) model.phone.engine.downloads[actionName](download.id);
  };
}

const isFailedDownload = ({ state }) => state === 'failed';

const ACTIONS = {
  doubleTap: createEnqueueAction('watch', (downloads, videoInfo, quality) =>
    Promise.all([1, 2].map(() => downloads.enqueueDownload(videoInfo, quality))),
  ),
  pickItems: createEnqueueAction('playlist', (downloads, videoInfo, quality) =>
    downloads.enqueueItems(videoInfo, [1, 2, 3], quality),
  ),
  cancelDownload: createRowAction('cancelDownload'),
  pauseDownload: createRowAction('pauseDownload'),
  resumeDownload: createRowAction('resumeDownload', ({ isPaused }) => isPaused),
  retryDownload: createRowAction('retryDownload', isFailedDownload),
  dismissDownload: createRowAction('dismissDownload', isFailedDownload),
  allowMobileData: createRowAction('allowMobileData', ({ waitReason }) => waitReason === 'wifi'),

  async toggleWifiOnly(model) {
    const { phone } = model;
    if (phone.device.platform === 'ios') return;
    await openApp(model);
    await phone.clock.advanceBy(NETWORK_EVENT_DELAY_MS);
    const { wifiOnly, updateSettings } = phone.stores.settings.getState();
    updateSettings({ wifiOnly: !wifiOnly });
  },

  openApp,
  lockPhone: ({ phone }) => phone.setForeground(false),
  killApp: ({ phone }, parameter) =>
    phone.appProcess.killProcess({ afterBoundaryCount: parameter }),
  killDuringSave: (model, parameter) => model.killAfterCall('gallery.saveVideo', parameter % 24),
  killDuringJobRequest: (model, parameter) => model.killAfterCall('POST /jobs', parameter % 8),

  closeAppForOneDay({ phone }) {
    phone.appProcess.killProcess();
    phone.clock.skipTime(JOB_LIFETIME_MS);
  },

  changeNetwork: ({ phone }, parameter) =>
    phone.setNetwork(selectElement([WIFI, MOBILE_DATA, OFFLINE], parameter)),
  loseReply: ({ phone }, parameter) =>
    phone.device.lostReplyPatterns.push(selectElement(LOSABLE_ROUTES, parameter)),

  async stopServer({ phone }, parameter) {
    phone.device.isServerReachable = false;
    await phone.clock.advanceBy(parameter * 2000);
    phone.device.isServerReachable = true;
  },

  failJob({ phone }, parameter) {
    const job = selectElement(phone.listLiveJobs(), parameter);
    if (job) job.failure = { errorCode: 'server_error', reason: 'damaged' };
  },
};

const ACTION_WEIGHTS = {
  doubleTap: 6,
  changeNetwork: 4,
  cancelDownload: 2,
  killApp: 2,
  loseReply: 2,
  retryDownload: 2,
};

const actionNames = Object.keys(ACTIONS).flatMap((name) =>
  Array(ACTION_WEIGHTS[name] ?? 1).fill(name),
);

export const actionSequenceArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...actionNames),
    parameter: fc.nat(59),
    delayMs: fc.constantFrom(...DELAYS_MS),
  }),
  { minLength: 1, maxLength: 16, size: 'max' },
);

export async function runAction(model, { name, parameter, delayMs }) {
  await ACTIONS[name](model, parameter);
  await model.phone.clock.advanceBy(delayMs);
}
