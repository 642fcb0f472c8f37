import { getStorageDirectories } from './directories.js';
import { createDiskStore } from './diskStore.js';
import { createS3Store } from './s3Store.js';

export function createObjectStore(settings) {
  if (settings.s3Endpoint) return createS3Store(settings);
  return createDiskStore(getStorageDirectories(settings).videos);
}
