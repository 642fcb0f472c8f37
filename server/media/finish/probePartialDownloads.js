import { writeFile } from 'node:fs/promises';
import pMap from 'p-map';
import { listBoxes } from '../tools/mp4Boxes.js';
import { probeMedia } from '../tools/probeMedia.js';
import { FIRST_PACKETS } from './probeDownloads.js';
import { hasIsoPcm } from './relabelIsoPcm.js';
import { selectSource } from './selectSource.js';
import { findFirstPacket } from './sourceTimeline.js';

// Not FLV, which announces a track only at its first packet.
const PIPEABLE_CONTAINERS = ['mov', 'mpegts', 'matroska', 'aac'];
const SECOND_PROBE_BYTES = 2 * 1024 ** 2;

/** Where the media data starts, or null for an MP4 whose index comes after it. */
function findMediaOffset(head) {
  const box = listBoxes(head).find(({ type }) => type === 'moov' || type === 'mdat');
  if (!box) return 0;
  return box.type === 'moov' ? box.end : null;
}

/** Resolves to the probe of an incomplete file, or to null if it lacks some track's parameters. */
async function probePrefix(options) {
  const probe = await probeMedia({ ...options, packetIntervals: FIRST_PACKETS });
  if (!probe || probe.isEncrypted) return probe;

  const { video, audio, container } = probe;
  const hasPacket = (track) => findFirstPacket(track, { probe }) !== undefined;
  if (video && !(video.pixelFormat && hasPacket(video))) return null;
  if (!audio) return video ? probe : null;
  if (audio.channels > 0 && hasPacket(audio)) return probe;
  // An MP4 header has everything but the AAC profile. Verification catches a wrong assumption.
  const isAacInMp4 = container === 'mov' && audio.codec === 'aac' && audio.channels > 0;
  return video && isAacInMp4 ? { ...probe, audio: { ...audio, profile: 'LC' } } : null;
}

async function probePartialDownload({ head: pendingHead, file }, signal) {
  const headPath = `${file.filePath}-head`;
  const fileWritten = pendingHead.then((bytes) => writeFile(headPath, bytes ?? ''));
  const [head, headProbe] = await Promise.all([
    pendingHead,
    probePrefix({ filePath: headPath, fileWritten, signal }),
    fileWritten,
  ]);
  const mediaOffset = head && findMediaOffset(head);
  if (mediaOffset === null) return null;

  let probe = mediaOffset < head.length ? headProbe : null;
  if (!probe) {
    await file.waitForBytes(mediaOffset + SECOND_PROBE_BYTES, signal);
    // Seeking would take ffprobe to fragments that have not arrived.
    probe = await probePrefix({
      filePath: file.filePath,
      inputOptions: ['-seekable', '0'],
      signal,
    });
  }
  const isPipeable = PIPEABLE_CONTAINERS.includes(probe?.container) && !hasIsoPcm(probe);
  return isPipeable ? { probe, growingFile: file } : null;
}

/** The source, from the first bytes of `downloads`; null if they must be complete to be read. */
export async function probePartialDownloads({ downloads, signal }) {
  const inputs = await pMap(downloads, (download) => probePartialDownload(download, signal));
  return inputs.includes(null) ? null : selectSource(inputs);
}
