import { rm } from 'node:fs/promises';
import path from 'node:path';
import { AppError } from '@stowreel/contract';
import { GrowingFile } from '../fetch/GrowingFile.js';
import { runFfmpeg } from '../tools/runFfmpeg.js';
import { convertFfmpegError } from './convertFfmpegError.js';
import { buildAudioConversionArguments } from './encodingArguments.js';
import { probeFiles } from './probeDownloads.js';
import { buildSourceArguments, getAudioDelaySec, listInputs } from './sourceTimeline.js';

const JOINABLE_VIDEO_CODECS = ['h264', 'hevc', 'mpeg2video'];
// Leaves room for decode timestamps, which precede the first picture and cannot be negative.
const FIRST_OFFSET_SEC = 10;

function haveEqualFields(tracks, fields) {
  return tracks.every((track) => fields.every((field) => track[field] === tracks[0][field]));
}

function chooseAudioArguments(audioTracks) {
  const isUniform = haveEqualFields(audioTracks, ['codec', 'profile', 'channels', 'sampleRate']);
  if (isUniform && audioTracks.every(({ codec }) => codec === 'aac')) return ['-codec:a', 'copy'];
  return buildAudioConversionArguments(audioTracks.toSorted((a, b) => b.channels - a.channels)[0]);
}

/** Writes one period as MPEG-TS that starts at `offsetSec`, and resolves to the time it ends. */
async function remuxPeriod({ period, offsetSec, audioArguments, filePath, signal }) {
  const videoStartSec = offsetSec + Math.max(-getAudioDelaySec(period), 0);
  const args = [
    ...buildSourceArguments(period, videoStartSec),
    ...['-codec:v', 'copy', ...audioArguments],
    // One audio frame per packet, which makes the probed duration exact.
    ...['-pes_payload_size', '0', '-mpegts_copyts', '1'],
    ...['-f', 'mpegts', filePath],
  ];
  await runFfmpeg(args, { signal }).catch((error) => {
    throw convertFfmpegError(error);
  });
  const { video, audio } = await probeFiles([filePath], signal);
  const tracks = audio ? [video, audio] : [video];
  return Math.max(...tracks.map(({ startSec, durationSec }) => startSec + durationSec));
}

/**
 * Joins sources whose timestamps each start anew into one continuous source. It is MPEG-TS,
 * which can be concatenated and allows the codec parameters to change.
 */
export async function joinPeriods({ periods, directory, signal }) {
  const videoTracks = periods.map(({ video }) => video);
  const hasOneCodec = haveEqualFields(videoTracks, ['codec']);
  if (!hasOneCodec || !JOINABLE_VIDEO_CODECS.includes(videoTracks[0].codec)) {
    throw new AppError('unsupported_site', 'The video codecs of the periods cannot be joined.');
  }

  const audioArguments = chooseAudioArguments(periods.flatMap(({ audio }) => audio ?? []));
  const joinedFile = new GrowingFile(path.join(directory, 'joined.ts'));
  const filePath = path.join(directory, 'period.ts');
  const durationsSec = [];
  let offsetSec = FIRST_OFFSET_SEC;
  for (const period of periods) {
    const endSec = await remuxPeriod({ period, offsetSec, audioArguments, filePath, signal });
    await joinedFile.appendPiece(filePath);
    await Promise.all(listInputs(period).map((input) => rm(input.filePath)));
    durationsSec.push(endSec - offsetSec);
    offsetSec = endSec;
  }

  const source = await probeFiles([joinedFile.filePath], signal);
  // The longest period sets the frame size; the others can be advertisements or idents.
  const { displayWidth, displayHeight } =
    videoTracks[durationsSec.indexOf(Math.max(...durationsSec))];
  return {
    ...source,
    isJoined: true,
    video: { ...source.video, displayWidth, displayHeight },
    hasMixedVideoParameters: !haveEqualFields(videoTracks, ['parameterHash']),
  };
}
