import { declareAudioTrack, declareVideoTrack, splitCodecList } from '../declaredTracks.js';
import { createFormat } from '../format.js';
import { parseMpd } from '../parseMpd.js';

function declareTracks(representation) {
  const { trackType, codecs, width, height, frameRate = '', bandwidth } = representation;
  const { videoCodec, audioCodec } = splitCodecList(codecs);
  if (trackType === 'audio') {
    const audio = declareAudioTrack({ codecString: audioCodec, bitrate: Number(bandwidth) });
    return { video: null, audio };
  }
  const [frameCount, seconds = 1] = frameRate.split('/');
  const isVideoOnly = videoCodec && !audioCodec;
  return {
    video: declareVideoTrack({
      codecString: videoCodec,
      width,
      height,
      frameRate: frameCount / seconds,
    }),
    audio: isVideoOnly ? null : declareAudioTrack({ codecString: audioCodec }),
  };
}

function isUsable({ trackType, codecs }) {
  return ['video', 'audio'].includes(trackType) && splitCodecList(codecs).isDecodable;
}

/**
 * Lists the formats of a DASH manifest whose representations are each one file, which yt-dlp fails
 * on when they are listed as byte ranges. Returns null for any other manifest.
 */
export function listSingleFileMpdFormats(text, stream) {
  const mpd = parseMpd(text);
  if (!mpd || mpd.hasSegmentFiles || mpd.hasSeveralPeriods) return null;
  return mpd.representations.filter(isUsable).map((representation) => {
    const { baseUrls, bandwidth, languagePreference } = representation;
    const url = baseUrls.reduce((base, reference) => URL.parse(reference, base)?.href, stream.url);
    return createFormat({
      ...declareTracks(representation),
      stream: { ...stream, delivery: 'file', url, sizeBytes: null },
      bitrate: Number(bandwidth) || null,
      durationSec: mpd.durationSec,
      languagePreference,
    });
  });
}
