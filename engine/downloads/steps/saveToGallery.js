import { buildFallbackFileName, buildFileName } from '@stowreel/contract';

async function saveWithFileName(task, fileName) {
  const { gallery, clock } = task.services;
  await task.saveCheckpoint({ saveAttempt: { fileName, startedAtMs: clock.now() } });
  return gallery.saveVideo({ downloadId: task.id, fileName });
}

async function createGalleryAsset(task) {
  const { title, quality } = task.getDownload();
  const fileName = buildFileName(title, quality);
  if (fileName) {
    try {
      return await saveWithFileName(task, fileName);
    } catch (error) {
      if (error.code !== 'save_failed') throw error;
    }
  }
  return saveWithFileName(task, buildFallbackFileName(task.services.clock.now()));
}

export function saveToGallery(task) {
  // One at a time: two videos with the same title must not both find their file name unused.
  return task.galleryMutex.runExclusive(async () => {
    await task.saveCheckpoint({ galleryAssetId: await createGalleryAsset(task) });
  });
}

/** The app can be killed after the gallery took the video and before its id was stored. */
export async function recoverInterruptedSave(task) {
  const { saveAttempt, galleryAssetId, sizeBytes } = task.getDownload();
  if (!saveAttempt || galleryAssetId) return;
  const foundAssetId = await task.services.gallery.findSavedVideo({
    fileName: saveAttempt.fileName,
    sizeBytes,
    since: saveAttempt.startedAtMs,
  });
  // The other slot can have saved a video with the same name and size at the same moment.
  const { items } = task.stores.downloads.getState();
  if (!foundAssetId || items.some((download) => download.galleryAssetId === foundAssetId)) return;
  await task.saveCheckpoint({ galleryAssetId: foundAssetId });
}
