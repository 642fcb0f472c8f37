import { AppRegistry } from 'react-native';
import { device, isAndroid } from '../device.js';
import { runDeferredCallbacks, sleepOutsideApp } from '../suspension.js';
import { postNotification } from './notifications.js';

const SERVICE_NOTIFICATION_ID = 'service';
const SERVICE_START_DELAY_MS = 50;
const IOS_BACKGROUND_TIME_MS = 30_000;

function postServiceNotification({ taskTitle, taskDesc, progressBar, linkingURI }) {
  const content = { title: taskTitle, body: taskDesc, sticky: true, progressBar, linkingURI };
  postNotification(SERVICE_NOTIFICATION_ID, content);
}

export function endForegroundService() {
  if (device.foregroundService) device.notifications.delete(SERVICE_NOTIFICATION_ID);
  device.foregroundService = null;
}

async function runService(service) {
  await sleepOutsideApp(SERVICE_START_DELAY_MS);
  if (device.foregroundService !== service) {
    device.crashes.push('ForegroundServiceDidNotStartInTimeException');
  } else if (device.apiLevel >= 34 && !service.foregroundServiceType?.includes('dataSync')) {
    device.crashes.push('InvalidForegroundServiceTypeException');
  } else {
    service.isInForeground = true;
    device.channelNames.push(service.taskTitle);
    postServiceNotification(service);
    AppRegistry.startHeadlessTask(1, service.taskName, service);
  }
}

const androidModule = {
  // Resolves before the service runs.
  async start(options) {
    if (options.taskIcon.name !== 'notification_icon') throw new Error('Task icon not found');
    if (device.appState === 'background' && device.apiLevel >= 31) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
    device.foregroundService = { ...options, isInForeground: false };
    runService(device.foregroundService);
  },
  stop: async () => endForegroundService(),
  // Posts an ongoing notification whether or not the service still runs.
  updateNotification: async (options) => postServiceNotification(options),
};

let iosTaskCount = 0;

async function expireBackgroundTime(taskNumber) {
  await sleepOutsideApp(IOS_BACKGROUND_TIME_MS);
  if (taskNumber === iosTaskCount) device.hasBackgroundTime = false;
}

const iosModule = {
  async start() {
    iosTaskCount += 1;
    device.hasBackgroundTime = true;
    expireBackgroundTime(iosTaskCount);
    runDeferredCallbacks();
  },
  async stop() {
    device.hasBackgroundTime = false;
  },
};

export const RNBackgroundActions = {
  ...(isAndroid ? androidModule : iosModule),
  addListener() {},
  removeListeners() {},
};
