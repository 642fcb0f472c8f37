import { writeFile } from 'node:fs/promises';
import pMap from 'p-map';
import { createSourceError } from '../../network/sourceErrors.js';
import { listBoxes } from '../tools/mp4Boxes.js';
import { probeMedia } from '../tools/probeMedia.js';
import { relabelIsoPcm } from './relabelIsoPcm.js';
import { selectSource } from './selectSource.js';

const PIPEABLE_CONTAINERS = ['mov', 'mpegts', 'matroska', 'aac'];
const FIRST_PACKETS = '%+#200';
const SECOND_PROBE_BYTES = 2 * 1024 ** 2;
const MAX_PERIOD_COUNT = 1000;

function hasIsoPcm(probe) {
  return probe?.audio?.codec === 'iso_pcm';
}

/** Where the media data starts, or null for an MP4 whose index comes after it. */
function findMediaOffset(head) {
  const box = listBoxes(head).find(({ type }) => type === 'moov' || type === 'mdat');
  if (!box) return 0;
  return box.type === 'moov' ? box.end : null;
}

/** Whether the probe of a partial file has seen the parameters and first packet of each track. */
function isConclusive(probe) {
  if (!probe) return false;
  const { video, audio, packets } = probe;
  const tracks = [video, audio].filter(Boolean);
  const hasPacket = (track) => packets.some(({ trackIndex }) => trackIndex === track.index);
  const hasParameters = video?.pixelFormat !== null && audio?.channels !== 0;
  return probe.isEncrypted || (tracks.length > 0 && tracks.every(hasPacket) && hasParameters);
}

async function probePartialDownload({ head: pendingHead, file }, signal) {
  const head = await pendingHead;
  const mediaOffset = head && findMediaOffset(head);
  if (mediaOffset === null) return null;

  const probeFile = (filePath) => probeMedia({ filePath, packetIntervals: FIRST_PACKETS, signal });
  let probe = null;
  if (mediaOffset < head.length) {
    const headPath = `${file.filePath}-head`;
    await writeFile(headPath, head);
    probe = await probeFile(headPath);
  }
  if (!isConclusive(probe) && (await file.waitForBytes(mediaOffset + SECOND_PROBE_BYTES, signal))) {
    probe = await probeFile(file.filePath);
  }
  if (!isConclusive(probe)) return null;
  const isPipeable = PIPEABLE_CONTAINERS.includes(probe.container) && !hasIsoPcm(probe);
  return isPipeable ? { probe, growingFile: file } : null;
}

/** The source, from the first bytes of `downloads`; null if they must be complete to be read. */
export async function probePartialDownloads({ downloads, signal }) {
  const inputs = await pMap(downloads, (download) => probePartialDownload(download, signal));
  return inputs.includes(null) ? null : selectSource(inputs);
}

/** The source in complete files: the video stream's, then any audio stream's. */
export async function probeFiles(filePaths, signal) {
  const options = { isDeepScan: true, packetIntervals: FIRST_PACKETS, signal };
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
