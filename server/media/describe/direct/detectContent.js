import { isTransportStream } from '../../tools/transportStream.js';
import { isPlaylistText } from '../../hls/parsePlaylist.js';

const MP4_SIGNATURE = /^(.{4}ftyp|\0.{3}(moov|mdat|free|skip|wide))/s;
// Matroska and WebM, FLV, AVI and WAV, ASF, MPEG-PS, Ogg, MP3, FLAC.
const OTHER_FILE_SIGNATURE =
  /^(\x1AE\xDF\xA3|FLV\x01|RIFF.{4}(AVI |WAVE)|0&\xB2u|\0\0\x01\xBA|OggS\0|ID3[\x02-\x04]|fLaC)/s;

function readSignature(bytes) {
  return bytes.toString('latin1', 0, 12);
}

export function isMp4(bytes) {
  return MP4_SIGNATURE.test(readSignature(bytes));
}

export function isMediaFile(bytes) {
  return (
    isMp4(bytes) || isTransportStream(bytes) || OTHER_FILE_SIGNATURE.test(readSignature(bytes))
  );
}

/** False for a plain M3U list of files, which starts with the same tag. */
export function isHlsPlaylist(bytes) {
  return isPlaylistText(bytes.toString('utf8', 0, 64)) && bytes.includes('#EXT-X-');
}

export function isMpd(bytes) {
  return /<(\w+:)?MPD\s/.test(bytes.toString('latin1', 0, 1024));
}
