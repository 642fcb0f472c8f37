import { waitForTimeout } from '../../waiting.js';

const THUMBNAIL_TIMEOUT_MS = 3000;

export async function writeHistoryEntry({ stores, signal, thumbnailFiles, getDownload }) {
  const download = getDownload();
  // The thumbnail is normally on disk by now; this repeats an attempt that failed.
  await Promise.race([
    thumbnailFiles.ensureThumbnail(download),
    waitForTimeout(THUMBNAIL_TIMEOUT_MS, signal),
  ]);
  await stores.history.getState().recordSave({
    id: download.id,
    userId: stores.session.getState().user?.id ?? download.userId,
    sourceUrl: download.sourceUrl,
    site: download.site,
    item: download.item,
    videoKey: download.videoKey,
    title: download.title,
    quality: download.quality,
    height: download.height,
    durationSec: download.durationSec,
    sizeBytes: download.sizeBytes,
    galleryAssetId: download.galleryAssetId,
  });
}
