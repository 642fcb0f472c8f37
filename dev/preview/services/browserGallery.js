import { AppError } from '@stowreel/contract';
import { createStore, del, get, set, values } from 'idb-keyval';
import { readDownloadedFile } from './browserTransfer.js';
import { saveBlobAsFile } from './saveBlobAsFile.js';

const videoStore = createStore('stowreel-gallery', 'videos');
let permission = 'granted';

export function setGalleryPermission(nextPermission) {
  permission = nextPermission;
}

/** Returns `{assetId, fileName, sizeBytes, savedAtMs}` for each saved video, oldest first. */
export async function listGalleryVideos() {
  return (await values(videoStore))
    .map(({ blob, ...video }) => ({ ...video, sizeBytes: blob.size }))
    .sort((first, second) => first.savedAtMs - second.savedAtMs);
}

export function deleteGalleryVideo(assetId) {
  return del(assetId, videoStore);
}

export const browserGallery = {
  getPermission: async () => permission,
  requestPermission: async () => permission,

  async saveVideo({ downloadId, fileName }) {
    if (permission !== 'granted') {
      throw new AppError('permission_denied', `The gallery permission is ${permission}.`);
    }
    const assetId = crypto.randomUUID();
    const blob = await readDownloadedFile(downloadId);
    await set(assetId, { assetId, fileName, blob, savedAtMs: Date.now() }, videoStore);
    return assetId;
  },

  async findSavedVideo({ fileName, sizeBytes, since }) {
    const savedVideo = (await listGalleryVideos()).findLast(
      (video) =>
        video.fileName === fileName && video.sizeBytes === sizeBytes && video.savedAtMs >= since,
    );
    return savedVideo?.assetId ?? null;
  },

  async openVideo(assetId) {
    const video = await get(assetId, videoStore);
    if (!video) return { status: 'missing' };
    return { status: 'playable', uri: URL.createObjectURL(video.blob) };
  },

  async shareVideo(assetId) {
    const video = await get(assetId, videoStore);
    if (!video) return { status: 'missing' };
    saveBlobAsFile(video.blob, video.fileName);
    return { status: 'shared' };
  },
};
