import { createSessionStore } from './createSessionStore.js';
import { createSettingsStore } from './createSettingsStore.js';
import { createDownloadsStore } from './downloads/createDownloadsStore.js';
import { createJobReleasesStore } from './downloads/createJobReleasesStore.js';
import { createProgressStore } from './downloads/createProgressStore.js';
import { createHistoryStore } from './history/createHistoryStore.js';

export function createStores(services) {
  return {
    settings: createSettingsStore(services),
    session: createSessionStore(services),
    downloads: createDownloadsStore(services),
    progress: createProgressStore(),
    jobReleases: createJobReleasesStore(services),
    history: createHistoryStore(services),
  };
}
