import { writeFile } from 'node:fs/promises';
import { createSourceError } from '../../../network/sourceErrors.js';
import { isTransportStream, TS_PACKET_BYTES } from '../../tools/transportStream.js';
import { needsProbe } from '../format.js';
import { measureAudioTrack, measureMediaBytes } from './measureSample.js';
import { hasNullPackets, subtractNullPackets } from './nullPackets.js';
import { assertUnencrypted, probeSample } from './probeSample.js';
import { runWithScratchFile } from './scratchFile.js';
import { fetchInitSegment, fetchSegmentHead, loadSegmentListing } from './segmentSample.js';
import { estimateSegmentBytes } from './segmentSizes.js';

// A multiple of both the MPEG-TS packet size and the AES block size.
const SAMPLE_BYTES = 1024 * TS_PACKET_BYTES;
const TYPICAL_TS_MEDIA_SHARE = 0.96;
// Below this rate, the padding of each frame to whole packets makes the share much smaller.
const MIN_TYPICAL_TS_BYTES_PER_SEC = 75_000;

async function fetchSample({ format, segment, ...source }) {
  const needsMediaData = needsProbe(format) || !segment.initSegment;
  const parts = await Promise.all([
    fetchInitSegment({ ...source, segment }),
    needsMediaData
      ? fetchSegmentHead({ ...source, segment, maxBytes: SAMPLE_BYTES })
      : Buffer.alloc(0),
  ]);
  const bytes = Buffer.concat(parts);
  assertUnencrypted(bytes);
  return bytes;
}

/** Prefers the middle segment, because the first is often an intro or an advertisement. */
async function fetchTypicalSample({ segments, pendingTotalBytes, ...options }) {
  const middleIndex = Math.floor((segments.length - 1) / 2);
  try {
    return await fetchSample({ ...options, segment: segments[middleIndex] });
  } catch (error) {
    if (error.code === 'protected_content') throw error;
    // Measuring may have taken all the connections that the site allows.
    await pendingTotalBytes;
    return fetchSample({ ...options, segment: segments.at(middleIndex === 0 ? -1 : 0) });
  }
}

function hasUnusualTsOverhead(bytes, bytesPerSec) {
  if (!isTransportStream(bytes)) return false;
  return bytesPerSec < MIN_TYPICAL_TS_BYTES_PER_SEC || hasNullPackets(bytes);
}

function probeBytes(bytes, context) {
  return runWithScratchFile(context.scratchDirectory, async (filePath) => {
    await writeFile(filePath, bytes);
    return probeSample({ filePath, listsPackets: true, context });
  });
}

async function sampleSegments({ context, ...options }) {
  const bytes = await fetchTypicalSample(options);
  return { bytes, probe: needsProbe(options.format) ? await probeBytes(bytes, context) : null };
}

/** Resolves to the `{sampleBytes, totalBytes}` from which the media size is extrapolated. */
async function measureUsedBytes({ bytes, totalBytes, segments, stream, ...source }) {
  if (!totalBytes || segments[0].key || !hasNullPackets(bytes)) {
    return { sampleBytes: bytes.length, totalBytes };
  }
  function locateRange(position) {
    const fractionalIndex = position * segments.length;
    const { url, byteRange } = segments[Math.floor(fractionalIndex)];
    const offsetInSegment = Math.floor(((fractionalIndex % 1) * totalBytes) / segments.length);
    return { stream: { ...stream, url }, offset: (byteRange?.offset ?? 0) + offsetInSegment };
  }
  return subtractNullPackets({ ...source, bytes, totalBytes, locateRange });
}

function readProbedFields({ probe, sampleBytes, totalBytes, durationSec }) {
  // A bad segment is retried, and reported, when the video is fetched.
  if (!probe || probe.video?.width === 0) return {};
  const sample = { coverage: 'head', sampleBytes, totalBytes };
  return {
    video: probe.video,
    audio: measureAudioTrack(probe),
    mediaBytes: measureMediaBytes(probe, sample, durationSec),
    isProbed: probe.audio?.channels !== 0,
  };
}

/** Inspects an HLS or DASH format: measures its segments while it fetches a sample of one. */
export async function inspectSegments({ format, context, signal }) {
  const { network } = context;
  const { stream, prefetchedPlaylist } = format;
  const listing = await loadSegmentListing({ network, stream, prefetchedPlaylist, signal });
  const { segments, cookies } = listing;
  if (segments.length === 0) throw createSourceError('no_video', 'The format has no segments.');

  const source = { network, segments, signal, stream: { ...stream, cookies } };
  const trackType = format.video ? 'video' : 'audio';
  const pendingTotalBytes = estimateSegmentBytes({ ...source, trackType });
  const { bytes, probe: trackProbe } = await sampleSegments({
    ...source,
    format,
    context,
    pendingTotalBytes,
  });
  const totalBytes = await pendingTotalBytes;
  const durationSec = listing.durationSec || format.durationSec;
  const mediaShare = isTransportStream(bytes) ? TYPICAL_TS_MEDIA_SHARE : 1;
  const needsOverheadProbe = !trackProbe && hasUnusualTsOverhead(bytes, totalBytes / durationSec);
  const probe = needsOverheadProbe ? await probeBytes(bytes, context) : trackProbe;
  const usedBytes = await measureUsedBytes({ ...source, bytes, totalBytes });
  return {
    ...format,
    durationSec,
    mediaBytes: totalBytes && totalBytes * mediaShare,
    ...readProbedFields({ ...usedBytes, probe, durationSec }),
    isInspected: true,
  };
}
