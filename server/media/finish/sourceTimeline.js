// Places the source's tracks on the output's timeline.
import { buildInputArguments } from '../tools/runFfmpeg.js';

// Separate streams that start further apart than this count from different origins.
const MAX_START_DIFFERENCE_SEC = 5;
// Sound that leads by less is encoder delay. It is trimmed, so that the file opens on a picture.
const MAX_TRIMMED_AUDIO_LEAD_SEC = 0.1;
const BROADCAST_CONTAINERS = ['mpegts', 'mpeg'];
export const FIRST_PIPE_DESCRIPTOR = 3;

function usesTransportClock(input) {
  return input.probe.container === 'mpegts' || input.taggedStartSec !== undefined;
}

/** How long after the picture the sound starts; negative if the sound comes first. */
export function getAudioDelaySec({ video, videoInput, audio, audioInput }) {
  if (!audio) return 0;
  const delaySec = (audioInput.taggedStartSec ?? audio.startSec) - video.startSec;
  if (audioInput === videoInput) return delaySec;
  const hasSameClock = usesTransportClock(videoInput) === usesTransportClock(audioInput);
  return hasSameClock && Math.abs(delaySec) <= MAX_START_DIFFERENCE_SEC ? delaySec : 0;
}

/** The source's inputs, in ffmpeg's order. */
export function listInputs({ videoInput, audioInput = videoInput }) {
  return [...new Set([videoInput, audioInput])];
}

/** The ffmpeg arguments that open, align and select the source's two tracks. */
export function buildSourceArguments(source) {
  const { video, audio } = source;
  const inputs = listInputs(source);
  const openInput = (input, index) =>
    buildInputArguments(input.filePath ?? `pipe:${FIRST_PIPE_DESCRIPTOR + index}`);
  const mapArguments = [
    ...['-map', `0:${video.index}`],
    ...(audio ? ['-map', `${inputs.length - 1}:${audio.index}`] : []),
  ];

  // Without -copyts, ffmpeg closes the unannounced timestamp jumps of broadcast streams.
  if (inputs.length === 1 && isBroadcastStream(inputs[0]) && !inputs[0].isJoined) {
    return [...openInput(inputs[0], 0), ...mapArguments];
  }

  const audioDelaySec = getAudioDelaySec(source);
  const videoStartSec = audioDelaySec < -MAX_TRIMMED_AUDIO_LEAD_SEC ? -audioDelaySec : 0;
  const getOffsetSec = (index) =>
    index === 0 ? videoStartSec - video.startSec : videoStartSec + audioDelaySec - audio.startSec;
  const inputArguments = inputs.flatMap((input, index) => [
    ...['-itsoffset', getOffsetSec(index).toFixed(6)],
    ...openInput(input, index),
  ]);
  return ['-copyts', ...inputArguments, ...mapArguments];
}

export function isBroadcastStream(input) {
  return BROADCAST_CONTAINERS.includes(input.probe.container);
}
