// Positions the source's tracks on the output's timeline.
import { buildInputArguments, INPUT_QUEUE_ARGUMENTS } from '../tools/runFfmpeg.js';

// Separate streams that start further apart than this count from different origins.
const MAX_START_DIFFERENCE_SEC = 5;
// Audio that leads by less is encoder delay. It is trimmed, so that the file opens on a picture.
const MAX_TRIMMED_AUDIO_LEAD_SEC = 0.1;
const TIMESTAMP_PRECISION_SEC = 0.002;
const BROADCAST_CONTAINERS = ['mpegts', 'mpeg'];
export const FIRST_PIPE_DESCRIPTOR = 3;

export function isBroadcastStream(input) {
  return BROADCAST_CONTAINERS.includes(input.probe.container);
}

/** The source's inputs, in ffmpeg's order. */
export function listInputs({ videoInput, audioInput = videoInput }) {
  return [...new Set([videoInput, audioInput])];
}

export function findFirstPacket(track, { probe }) {
  return probe.packets.find(({ trackIndex }) => trackIndex === track.index);
}

function usesTransportClock({ probe }) {
  return probe.container === 'mpegts' || probe.taggedStartSec !== null;
}

/** Whether the timestamps of separate video and audio streams can be compared. */
function hasSharedTimeline({ video, videoInput, audioInput }, audioStartSec) {
  // Muxers that write one stream each shift it to start decoding at 0. The video's later start
  // is then only its frame reordering delay.
  const firstDecodeSec = findFirstPacket(video, videoInput)?.decodeTimeSec ?? video.startSec;
  const isShiftedSeparately = Math.abs(audioStartSec - firstDecodeSec) < TIMESTAMP_PRECISION_SEC;
  return (
    !isShiftedSeparately &&
    usesTransportClock(videoInput) === usesTransportClock(audioInput) &&
    Math.abs(audioStartSec - video.startSec) <= MAX_START_DIFFERENCE_SEC
  );
}

/** How long after the video the audio starts; negative if the audio comes first. */
export function getAudioDelaySec(source) {
  const { video, videoInput, audio, audioInput } = source;
  if (!audio) return 0;
  const audioStartSec = audioInput.probe.taggedStartSec ?? audio.startSec;
  const isComparable = audioInput === videoInput || hasSharedTimeline(source, audioStartSec);
  return isComparable ? audioStartSec - video.startSec : 0;
}

/** When each track starts in the finished MP4. */
export function getOutputStartTimes(source) {
  const delaySec = getAudioDelaySec(source);
  const videoStartSec = delaySec < -MAX_TRIMMED_AUDIO_LEAD_SEC ? -delaySec : 0;
  return { videoStartSec, audioStartSec: Math.max(delaySec, 0) };
}

function openInput(input, index) {
  const location = input.filePath ?? `pipe:${FIRST_PIPE_DESCRIPTOR + index}`;
  return [...INPUT_QUEUE_ARGUMENTS, ...buildInputArguments(location)];
}

/** The ffmpeg arguments that select both tracks, in sync, with the video at `videoStartSec`. */
export function buildSourceArguments(source, videoStartSec) {
  const { video, videoInput, audio } = source;
  const inputs = listInputs(source);
  const audioStartSec = videoStartSec + getAudioDelaySec(source);
  const mapArguments = [
    ...['-map', `0:${video.index}`],
    ...(audio ? ['-map', `${inputs.length - 1}:${audio.index}`] : []),
  ];

  // Without -copyts, ffmpeg starts the earlier track at 0 and closes unannounced timestamp jumps.
  if (inputs.length === 1 && isBroadcastStream(videoInput) && !source.isJoined) {
    const offsetSec = Math.min(videoStartSec, audioStartSec).toFixed(6);
    return [...openInput(videoInput, 0), ...mapArguments, '-output_ts_offset', offsetSec];
  }

  const inputArguments = inputs.flatMap((input, index) => {
    const offsetSec = index === 0 ? videoStartSec - video.startSec : audioStartSec - audio.startSec;
    return ['-itsoffset', offsetSec.toFixed(6), ...openInput(input, index)];
  });
  return ['-copyts', ...inputArguments, ...mapArguments];
}
