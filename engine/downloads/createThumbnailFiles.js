import { ignoreFailure } from '../ignoreFailure.js';

/** Keeps each download's thumbnail as a file, which its history entry then owns. */
export function createThumbnailFiles(thumbnails) {
  const pendingDownloadsById = new Map();

  async function downloadIfMissing({ id, thumbnailUrl }) {
    if (await thumbnails.hasThumbnail(id)) return;
    await thumbnails.downloadThumbnail({ id, url: thumbnailUrl });
  }

  /** Never rejects: a video is saved without its thumbnail rather than not at all. */
  function ensureThumbnail(download) {
    if (!pendingDownloadsById.has(download.id)) {
      const pendingDownload = ignoreFailure(downloadIfMissing(download)).finally(() =>
        pendingDownloadsById.delete(download.id),
      );
      pendingDownloadsById.set(download.id, pendingDownload);
    }
    return pendingDownloadsById.get(download.id);
  }

  async function deleteThumbnail(id) {
    await pendingDownloadsById.get(id);
    await thumbnails.deleteThumbnail(id);
  }

  return { ensureThumbnail, deleteThumbnail };
}
