import { AppError } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { findBoxes, hasEncryptedTrack } from '../../tools/mp4Boxes.js';
import { probeMedia } from '../../tools/probeMedia.js';
import { declareVideoTrack } from '../declaredTracks.js';

// Bounds ffprobe's output, which has about 200 bytes a packet.
const MAX_PACKET_COUNT = 100_000;

function createEncryptionError() {
  return createSourceError('drm', 'The media has an encrypted track.');
}

/** Refuses the start of an MP4 whose index lists an encrypted track, without running ffprobe. */
export function assertUnencrypted(bytes) {
  if (findBoxes(bytes, ['moov']).some(hasEncryptedTrack)) throw createEncryptionError();
}

/** A sample that ends inside its first frame does not show how the picture is coded. */
function completeVideoTrack(video) {
  if (video.pixelFormat) return video;
  const { profile, level, pixelFormat } = declareVideoTrack({});
  return { ...video, profile: video.profile ?? profile, level, pixelFormat };
}

/** Runs `probeMedia` on a sample and refuses what cannot be decoded. Null if it is not media. */
export async function probeSample({ filePath, listsPackets, context }) {
  const { ffmpegQueue, signal, recordQueueWait } = context;
  const packetIntervals = listsPackets ? `%+#${MAX_PACKET_COUNT}` : undefined;
  const probe = await ffmpegQueue.runTask(
    () => probeMedia({ filePath, packetIntervals, signal }),
    signal,
    recordQueueWait,
  );
  if (!probe) return null;
  if (probe.isEncrypted) throw createEncryptionError();
  if (probe.video?.codec === null || probe.audio?.codec === null) {
    throw new AppError('unsupported_site', 'The media has a codec that ffmpeg does not know.');
  }
  return {
    ...probe,
    video: probe.video && completeVideoTrack(probe.video),
    // A list that was cut off says nothing about the sample as a whole.
    packets: probe.packets.length < MAX_PACKET_COUNT ? probe.packets : [],
  };
}
