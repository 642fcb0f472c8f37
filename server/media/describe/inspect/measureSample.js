// Derives a file's duration and size from a probed sample of it.
import { TYPICAL_FRAME_RATE } from '../../finish/compatibility.js';
import { AAC_FRAMES_PER_SEC, INDEX_BYTES } from '../options/estimateOutput.js';

/** The share of an MPEG-TS packet that follows its header. */
const TS_PAYLOAD_SHARE = 184 / 188;
const MAX_FRAME_DURATION_SEC = 600;

function listPackets({ packets }, track) {
  return packets.filter(({ trackIndex }) => trackIndex === track?.index);
}

function sumField(packets, field) {
  return packets.reduce((total, packet) => total + packet[field], 0);
}

function listTracks({ video, audio }) {
  return [video, audio].filter(Boolean);
}

/** The time from the first packet of the sample to the end of the last, or null. */
export function measureTimeSpan(probe) {
  const packets = listTracks(probe)
    .flatMap((track) => listPackets(probe, track))
    // AVI stores no presentation times.
    .map((packet) => ({ ...packet, timeSec: packet.timeSec ?? packet.decodeTimeSec }))
    .filter(({ timeSec, durationSec }) => timeSec !== null && durationSec < MAX_FRAME_DURATION_SEC);
  if (packets.length === 0) return null;
  const endSec = packets.reduce(
    (latestSec, { timeSec, durationSec }) => Math.max(latestSec, timeSec + durationSec),
    probe.startSec,
  );
  return endSec - probe.startSec || null;
}

function getLongestTrackDuration(probe) {
  return Math.max(0, ...listTracks(probe).map((track) => track.durationSec ?? 0)) || null;
}

/** The duration in seconds, or null. `sample` is the result of `writeFileSample`. */
export function measureDuration(probe, { coverage, sampleBytes, totalBytes }) {
  if (coverage === 'whole') return measureTimeSpan(probe) ?? probe.durationSec;
  if (coverage === 'index') return getLongestTrackDuration(probe);
  if (coverage === 'segmentIndex') return probe.durationSec && probe.durationSec - probe.startSec;
  if (['matroska', 'flv'].includes(probe.container) && probe.durationSec) return probe.durationSec;
  // These demuxers scale the stated duration by the share of the file that is present.
  if (['avi', 'asf', 'gif'].includes(probe.container)) {
    return (probe.durationSec * totalBytes) / sampleBytes || null;
  }
  if (coverage === 'head') return null;
  // Matroska resumes only at a cluster, which shows as a gap in the timestamps.
  const timeSpanSec = measureTimeSpan(probe);
  const hasTailPackets =
    probe.container !== 'matroska' || timeSpanSec > 1.1 * measureSampledDuration(probe);
  return hasTailPackets ? timeSpanSec : null;
}

/** The audio track with the bit rate of its packets, since most containers do not state one. */
export function measureAudioTrack(probe) {
  const packets = listPackets(probe, probe.audio);
  const durationSec = sumField(packets, 'durationSec');
  if (durationSec === 0) return probe.audio;
  return { ...probe.audio, bitrate: (sumField(packets, 'sizeBytes') * 8) / durationSec };
}

function getIndexBytes({ video, audio }, track, frameCount) {
  const bytesPerFrame = track === video ? INDEX_BYTES.perVideoFrame : INDEX_BYTES.perAudioFrame;
  // About half of the entries describe how the tracks are interleaved.
  const share = video && audio ? 1 : 0.5;
  return INDEX_BYTES.perTrack + frameCount * bytesPerFrame * share;
}

function sumTrackBytes(probe, measureTrack) {
  return listTracks(probe).reduce((total, track) => {
    const { payloadBytes, frameCount } = measureTrack(track);
    // MPEG-TS frames carry headers that MP4 drops, about as large as their index entries.
    const indexedFrameCount = probe.container === 'mpegts' ? 0 : frameCount;
    return total + payloadBytes + getIndexBytes(probe, track, indexedFrameCount);
  }, 0);
}

function sumPacketBytes(probe) {
  return sumTrackBytes(probe, (track) => {
    const packets = listPackets(probe, track);
    return { payloadBytes: sumField(packets, 'sizeBytes'), frameCount: packets.length };
  });
}

function sumIndexedBytes(probe) {
  return sumTrackBytes(probe, ({ bitrate, durationSec, frameRate = AAC_FRAMES_PER_SEC }) => ({
    payloadBytes: (bitrate * durationSec) / 8,
    frameCount: frameRate * durationSec,
  }));
}

/** The playing time of the packets in the sample, which may have a gap. */
function measureSampledDuration(probe) {
  const { video, audio } = probe;
  if (!video) return sumField(listPackets(probe, audio), 'durationSec');
  return listPackets(probe, video).length / (video.frameRate ?? TYPICAL_FRAME_RATE);
}

/** Unused tracks and MPEG-TS padding grow with time, and not with the bit rate of the picture. */
function extrapolateBytes(probe, { sampleBytes, totalBytes }, durationSec) {
  const isTransportStream = probe.container === 'mpegts';
  const payloadBytes = totalBytes * (isTransportStream ? TS_PAYLOAD_SHARE : 1);
  const sampledSec = measureSampledDuration(probe);
  if (!sampledSec || !durationSec) return payloadBytes;

  const sampledBytes = isTransportStream
    ? sampleBytes * TS_PAYLOAD_SHARE
    : sumField(probe.packets, 'sizeBytes');
  const droppedBytesPerSec = Math.max(sampledBytes - sumPacketBytes(probe), 0) / sampledSec;
  const proportionalBytes = (payloadBytes * sumPacketBytes(probe)) / sampledBytes;
  const keptBytes = payloadBytes - droppedBytesPerSec * durationSec;
  return keptBytes > 0 ? keptBytes : proportionalBytes;
}

/** The size of the selected tracks when copied into an MP4, or null. */
export function measureMediaBytes(probe, sample, durationSec) {
  if (sample.coverage === 'whole' && probe.packets.length > 0) return sumPacketBytes(probe);
  if (sample.coverage === 'index' && listTracks(probe).every(({ bitrate }) => bitrate)) {
    return Math.min(sumIndexedBytes(probe), sample.totalBytes ?? Infinity);
  }
  return sample.totalBytes ? extrapolateBytes(probe, sample, durationSec) : null;
}
