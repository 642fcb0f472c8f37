import {
  buildPictureInput,
  buildToneInput,
  generateClip,
  generateMedia,
  H264,
} from '../../support/generateClip.js';

export const AAC = '-c:a aac -aac_coder fast';
export const INPUTS = `${buildPictureInput()} ${buildToneInput()}`;
export const HLS = '-f hls -hls_time 1 -hls_playlist_type vod';

export function generateSmallClip() {
  return generateClip(`${INPUTS} ${H264} ${AAC} clip.mp4`);
}

/** 20 seconds and about 6 MB, so that describing it reads only a sample. */
export async function generateLargeClip(outputOptions) {
  const durationSec = 20;
  const masterPath = await generateClip(
    `${buildPictureInput({ durationSec })} ${buildToneInput({ durationSec })}
      -vf noise=alls=40:allf=t ${H264} -b:v 2400k ${AAC} master.mp4`,
  );
  // Relative, because commands are split at white space and the cache path may contain some.
  const relativePath = masterPath.split('/').slice(-2).join('/');
  return generateClip(`-i ../${relativePath} ${outputOptions}`);
}

/** A directory with `master.m3u8` and `manifest.mpd`: 720 and 360 lines, Hindi original, English dub. */
export function generateLadder() {
  const streams = `${buildPictureInput({ size: '1280x720', rate: 5 })} ${buildToneInput()}
    -map 0:v -map 0:v -map 1:a -map 1:a ${H264} -g 5 -b:v:0 900k -s:v:1 640x360 -b:v:1 300k
    ${AAC} -b:a:0 48k -b:a:1 96k -metadata:s:a:0 language=hin -metadata:s:a:1 language=eng`;
  return generateMedia(`${streams} -f dash -seg_duration 1 -hls_playlist 1 manifest.mpd`);
}
