import { createEngine } from '../../../engine/createEngine.js';
import { createStores } from '../../../store/createStores.js';
import { createAppProcess } from './createAppProcess.js';
import { createDevice } from './createDevice.js';
import { createMemoryServices } from './createMemoryServices.js';
import { translate } from './translate.js';

export const WIFI = { isOnline: true, isMetered: false };
export const MOBILE_DATA = { isOnline: true, isMetered: true };
export const OFFLINE = { isOnline: false, isMetered: false };

// Sockets break at once, and the system reports the change later.
export const NETWORK_EVENT_DELAY_MS = 500;

/** A phone with the real stores and engine. `engine` and `stores` are new after each launch. */
export function createTestPhone({ platform, backend, clock }) {
  const device = createDevice(platform);

  const phone = {
    device,
    backend,
    clock,
    appProcess: null,
    stores: null,
    engine: null,

    /** Kills the running process, if any. Returns the promise of `engine.start()`. */
    launchApp() {
      phone.appProcess?.killProcess();
      // Android removes a foreground service's notification with its process.
      if (platform === 'android') device.workNotification = null;
      device.isForeground = true;
      const appProcess = createAppProcess({ device, clock });
      const services = createMemoryServices({ device, appProcess, backend, clock });
      const stores = createStores(services);
      const engine = createEngine({ services, stores, translate });
      Object.assign(phone, { appProcess, stores, engine });
      return engine.start();
    },

    setForeground(isForeground) {
      device.isForeground = isForeground;
      phone.appProcess.wakeProcess();
      phone.appProcess.emitEvent('lifecycle', () => isForeground);
    },

    setNetwork(networkState) {
      device.network = { ...networkState };
      const emitChange = () => phone.appProcess.emitEvent('network', () => device.network);
      setTimeout(emitChange, NETWORK_EVENT_DELAY_MS);
    },

    getDownloads: () => phone.stores.downloads.getState().items,
    getDownload: (id) => phone.stores.downloads.getState().getDownload(id),
    getProgress: (id) => phone.stores.progress.getState().byId[id],
    getSession: () => phone.stores.session.getState(),
    getHistoryEntries: () => phone.stores.history.getState().entries,
    getUsageCount: () => backend.state.getUsageCount(phone.getSession().user.id),
    getJob: (id) => backend.state.jobs.get(phone.getDownload(id).serverJobId),
    listLiveJobs: () => [...backend.state.jobs.values()].filter((job) => !job.isDeleted),
    listCalls: (name) => device.calls.filter((call) => call.name === name),
  };
  return phone;
}
