import { basename } from 'node:path/posix';
import {
  createNativeError,
  device,
  getPermissionStatus,
  isAndroid,
  promptForPermission,
} from '../device.js';
import { deferWhileSuspended } from '../suspension.js';
import { toPath, toUri, writeFile } from './disk.js';

// Android's MimeTypeMap finds no extension in a URI whose file name has any other character.
const ANDROID_MP4_URI = /\/[\w.()%-]+\.mp4$/;

function getPermissionName(writeOnly) {
  if (isAndroid) return 'storage';
  return writeOnly ? 'addPhotos' : 'readPhotos';
}

function getPermission(writeOnly) {
  const answer = getPermissionStatus(getPermissionName(writeOnly));
  const status = answer === 'limited' ? 'granted' : answer;
  const accessPrivileges = { granted: 'all', limited: 'limited' }[answer] ?? 'none';
  return { status, granted: status === 'granted', accessPrivileges };
}

function requirePermission({ writeOnly }) {
  if (isAndroid && device.apiLevel >= 30) return;
  if (!getPermission(writeOnly).granted) throw createNativeError('ERR_PERMISSION', 'No permission');
}

function createUniquePath(fileName) {
  const path = `/DCIM/${fileName}`;
  return device.files.has(path) ? createUniquePath(fileName.replace(/\.mp4$/, ' (1).mp4')) : path;
}

class Asset {
  constructor(id) {
    this.id = id;
  }

  static create = deferWhileSuspended(async (uri) => {
    requirePermission({ writeOnly: true });
    if (isAndroid && !ANDROID_MP4_URI.test(uri)) throw new Error('Unsupported MIME type null');
    const path = createUniquePath(basename(toPath(uri)));
    writeFile(path, device.files.get(toPath(uri)));
    const rowId = device.galleryVideos.length + 1;
    const id = isAndroid ? `content://media/external/video/media/${rowId}` : `ph://${rowId}/L0/001`;
    device.galleryVideos.push({ id, path, filename: basename(path), modificationTime: Date.now() });
    await device.onGalleryInsert();
    return new Asset(id);
  });

  getFilename = async () => this.#getVideo().filename;

  getUri = async () => toUri(this.#getVideo().path);

  #getVideo() {
    requirePermission({ writeOnly: false });
    const video = device.galleryVideos.find(({ id }) => id === this.id);
    if (video) return video;
    const code = isAndroid ? 'ERR_ASSET_PROPERTY_NOT_FOUND' : 'ERR_ASSET_NOT_FOUND';
    throw createNativeError(code, 'The asset may have been deleted');
  }
}

class Query {
  eq() {
    return this;
  }

  gte(field, minimum) {
    this.videos = device.galleryVideos.filter((video) => video[field] >= minimum);
    return this;
  }

  orderBy({ key, ascending }) {
    this.videos.sort((first, second) => (first[key] - second[key]) * (ascending ? 1 : -1));
    return this;
  }

  async exeForMetadata() {
    requirePermission({ writeOnly: false });
    return this.videos;
  }
}

export const ExpoMediaLibraryNext = {
  Asset,
  Query,
  Album: class {},
  getPermissionsAsync: deferWhileSuspended(getPermission),
  requestPermissionsAsync: deferWhileSuspended((writeOnly) => {
    promptForPermission(getPermissionName(writeOnly));
    return getPermission(writeOnly);
  }),
};
