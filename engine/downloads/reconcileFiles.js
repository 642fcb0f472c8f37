import { toTransferProgress } from './transferProgress.js';

/** Deletes temporary files that no download owns, and restores progress from those that one does. */
export async function reconcileFiles({ services: { transfer }, stores }) {
  const { getDownload } = stores.downloads.getState();

  for (const id of await transfer.listDownloadIds()) {
    const bytesDone = await transfer.getDownloadedBytes(id);
    const download = getDownload(id);
    const { byId, updateProgress } = stores.progress.getState();
    if (!download) {
      await transfer.deleteFile(id);
    } else if (!byId[id]) {
      updateProgress(id, toTransferProgress(bytesDone, download.sizeBytes));
    }
  }
}
