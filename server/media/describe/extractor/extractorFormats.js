import { AppError } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { declareAudioTrack, declareVideoTrack, isUndecodableCodec } from '../declaredTracks.js';
import { createFormat } from '../format.js';
import { convertExtractorStream, isSupportedProtocol } from './extractorStream.js';

const DEFAULT_PREFERENCE = -1;

function convertVideoTrack({ vcodec, width, height, fps, dynamic_range: dynamicRange }) {
  if (vcodec === 'none') return null;
  const isHdr = Boolean(dynamicRange) && dynamicRange !== 'SDR';
  return declareVideoTrack({ codecString: vcodec, width, height, frameRate: fps, isHdr });
}

function convertAudioTrack({ acodec, audio_channels: channels, asr, abr }) {
  if (acodec === 'none') return null;
  return declareAudioTrack({ codecString: acodec, channels, sampleRate: asr, bitrate: abr * 1000 });
}

function findRejection({ has_drm: hasDrm, protocol, vcodec, acodec }) {
  // `has_drm` can also be 'maybe', which inspection settles.
  if (hasDrm === true) return createSourceError('drm', 'The format has has_drm set.');
  if (!isSupportedProtocol(protocol) || [vcodec, acodec].some(isUndecodableCodec)) {
    return new AppError('unsupported_site', 'The protocol or codec of the format is unsupported.');
  }
  return null;
}

function convertFormat(rawFormat, durationSec) {
  const stream = convertExtractorStream(rawFormat);
  return createFormat({
    stream,
    video: convertVideoTrack(rawFormat),
    audio: convertAudioTrack(rawFormat),
    bitrate: (rawFormat.tbr || rawFormat.vbr || rawFormat.abr) * 1000 || null,
    mediaBytes: stream.sizeBytes ?? (rawFormat.tbr ? null : rawFormat.filesize_approx) ?? null,
    durationSec,
    manifestUrl: rawFormat.manifest_url ?? null,
    language: rawFormat.language ?? null,
    languagePreference: rawFormat.language_preference ?? DEFAULT_PREFERENCE,
    preference: Math.min((rawFormat.preference ?? DEFAULT_PREFERENCE) - DEFAULT_PREFERENCE, 0),
    rejection: findRejection(rawFormat),
  });
}

/** Lists the formats of one video of a yt-dlp reply. A reply without `formats` is its only one. */
export function listExtractorFormats(info) {
  return (info.formats ?? [info])
    .filter(({ url, protocol }) => URL.canParse(url) && protocol !== 'mhtml')
    .map((rawFormat) => convertFormat({ protocol: 'https', ...rawFormat }, info.duration || null))
    .filter(({ video, audio }) => video || audio);
}
