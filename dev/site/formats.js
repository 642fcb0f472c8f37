const H264 = '-c:v libx264 -preset superfast -pix_fmt yuv420p -g 48 -sc_threshold 0';
const AAC = '-c:a aac -b:a 128k -ac 2';
const BOTH_STREAMS = '-map 0:v -map 1:a';
const MP4 = `${BOTH_STREAMS} ${H264} -b:v 1500k ${AAC} -movflags +faststart`;
const ENCRYPTION_KEY = '00112233445566778899aabbccddeeff';

const LANDSCAPE_720 = { width: 1280, height: 720, durationSec: 4 };

/** How each kind of sample is encoded. `outputOptions` are ffmpeg's, separated by white space. */
export const FORMATS = {
  mp4: { ...LANDSCAPE_720, fileName: 'video.mp4', outputOptions: `${MP4} video.mp4` },
  longMp4: {
    ...LANDSCAPE_720,
    durationSec: 20,
    fileName: 'video.mp4',
    outputOptions: `${MP4} -b:v 3000k video.mp4`,
  },
  portrait: {
    width: 720,
    height: 1280,
    durationSec: 5,
    fileName: 'video.mp4',
    outputOptions: `${MP4} video.mp4`,
  },
  dash: {
    width: 1920,
    height: 1080,
    durationSec: 8,
    fileName: 'manifest.mpd',
    outputOptions: `-map 0:v -map 0:v ${BOTH_STREAMS} ${H264} ${AAC}
      -b:v:0 4500k -s:v:1 1280x720 -b:v:1 2200k -s:v:2 854x480 -b:v:2 900k -aspect 16:9
      -f dash -seg_duration 2 -use_template 1 -use_timeline 1 manifest.mpd`,
  },
  hls: {
    ...LANDSCAPE_720,
    durationSec: 6,
    fileName: 'master.m3u8',
    outputOptions: `${BOTH_STREAMS} ${H264} -b:v 1500k ${AAC}
      -f hls -hls_time 2 -hls_playlist_type vod -master_pl_name master.m3u8 stream.m3u8`,
  },
  webm: {
    width: 854,
    height: 480,
    durationSec: 4,
    fileName: 'video.webm',
    outputOptions: `${BOTH_STREAMS} -c:v libvpx-vp9 -deadline realtime -cpu-used 8 -b:v 800k
      -pix_fmt yuv420p -c:a libopus video.webm`,
  },
  encrypted: {
    ...LANDSCAPE_720,
    durationSec: 1,
    fileName: 'video.mp4',
    outputOptions: `${MP4} -encryption_scheme cenc-aes-ctr
      -encryption_key ${ENCRYPTION_KEY} -encryption_kid ${ENCRYPTION_KEY} video.mp4`,
  },
  audio: { ...LANDSCAPE_720, fileName: 'audio.m4a', outputOptions: `-map 1:a ${AAC} audio.m4a` },
};
