import pMap from 'p-map';
import { createSourceError } from '../../network/sourceErrors.js';
import { probeMedia } from '../tools/probeMedia.js';
import { hasIsoPcm, relabelIsoPcm } from './relabelIsoPcm.js';
import { selectSource } from './selectSource.js';

export const FIRST_PACKETS = '%+#200';
// Enough to find a track whose first packet comes minutes into an MPEG-TS or FLV file.
const DEEP_SCAN_OPTIONS = ['-probesize', '100M', '-analyzeduration', '300M'];
const MAX_PERIOD_COUNT = 1000;

/** The source in complete files: the video stream's, then any audio stream's. */
export async function probeFiles(filePaths, signal) {
  const options = { inputOptions: DEEP_SCAN_OPTIONS, packetIntervals: FIRST_PACKETS, signal };
  const inputs = await pMap(filePaths, async (filePath) => {
    const probe = await probeMedia({ filePath, ...options });
    if (hasIsoPcm(probe)) await relabelIsoPcm(filePath, signal);
    return { filePath, probe };
  });
  return selectSource(inputs);
}

/** Waits for `downloads` to complete, and resolves to one source per period. */
export async function probePeriods({ downloads, signal }) {
  const pathsByStream = await pMap(downloads, async (item) => (await item.completion).periodPaths);
  const [videoPaths] = pathsByStream;
  if (pathsByStream.some((paths) => paths.length !== videoPaths.length)) {
    throw createSourceError('damaged', 'Video and audio have different numbers of periods.');
  }
  if (videoPaths.length > MAX_PERIOD_COUNT) {
    throw createSourceError('too_large', `The stream exceeds ${MAX_PERIOD_COUNT} periods.`);
  }
  const pathsByPeriod = videoPaths.map((_, index) => pathsByStream.map((paths) => paths[index]));
  return pMap(pathsByPeriod, (filePaths) => probeFiles(filePaths, signal), { concurrency: 2 });
}
