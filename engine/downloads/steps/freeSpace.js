import { AppError } from '@stowreel/contract';
import { isActiveDownload } from '../../../store/selectors.js';

// The real size can exceed the estimate by 10%.
const SIZE_MARGIN_FACTOR = 1.1;

/** The gallery copies the temporary file, so both exist at the same time. */
async function getRequiredBytes(transfer, { id, sizeBytes }) {
  const bytesOnDisk = await transfer.getDownloadedBytes(id);
  const transferBytes = Math.max(0, Math.round(sizeBytes * SIZE_MARGIN_FACTOR) - bytesOnDisk);
  return transferBytes + sizeBytes;
}

async function assertFreeSpace(transfer, downloads) {
  let requiredBytes = 0;
  for (const download of downloads) requiredBytes += await getRequiredBytes(transfer, download);
  const freeBytes = await transfer.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError('insufficient_space', `${requiredBytes} bytes needed, ${freeBytes} free.`);
  }
}

/** Of two downloads that start together, the older one has the first claim on the space. */
export function assertSpaceForNewJob({ services, stores, getDownload }) {
  const { sequenceNumber } = getDownload();
  const claimingDownloads = stores.downloads
    .getState()
    .items.filter(isActiveDownload)
    .filter((download) => download.serverJobId || download.sequenceNumber <= sequenceNumber);
  return assertFreeSpace(services.transfer, claimingDownloads);
}

export function assertSpaceForTransfer({ services, getDownload }) {
  return assertFreeSpace(services.transfer, [getDownload()]);
}
