import { resolvePlaylistUri } from '../../hls/parsePlaylist.js';
import { declareAudioTrack, declareVideoTrack, splitCodecList } from '../declaredTracks.js';
import { createFormat } from '../format.js';

/** Ranks an HLS audio rendition: the original, then the default, then the first of its group. */
export function rankRendition({ name = '', characteristics = '', isDefault }, indexInGroup) {
  if (characteristics.includes('describes-video')) return 0;
  if (/\boriginal\b/i.test(`${name} ${characteristics}`)) return 4;
  if (isDefault) return 3;
  return indexInGroup === 0 ? 2 : 1;
}

function convertVariant(variant, createStream) {
  const { videoCodec, audioCodec, isAudioOnly } = splitCodecList(variant.codecs);

  const renditions = variant.audio.map((rendition, index) => ({
    uri: rendition.uri,
    languagePreference: rankRendition(rendition, index),
    audio: declareAudioTrack({ codecString: audioCodec, channels: parseInt(rendition.channels) }),
  }));
  const audioFormats = renditions
    .filter(({ uri }) => uri)
    .map(({ uri, ...fields }) =>
      createFormat({ ...fields, stream: createStream(uri), video: null }),
    );
  // A rendition without a URI is the audio inside the variant's own segments.
  const muxedRendition = renditions.find(({ uri }) => !uri);
  const hasMuxedAudio = renditions.length === 0 || muxedRendition;

  const video = declareVideoTrack({
    ...variant.resolution,
    codecString: videoCodec,
    frameRate: variant.frameRate,
    isHdr: ['PQ', 'HLG'].includes(variant.videoRange),
  });
  const variantFormat = createFormat({
    stream: createStream(variant.uri),
    video: isAudioOnly && !variant.resolution ? null : video,
    audio: hasMuxedAudio ? declareAudioTrack({ codecString: audioCodec }) : null,
    bitrate: variant.averageBandwidth || variant.bandwidth || null,
    languagePreference: muxedRendition?.languagePreference ?? 0,
  });
  return { variantFormat, audioFormats };
}

/** Lists the formats of a parsed master or media playlist that was fetched as `stream`. */
export function listPlaylistFormats(playlist, stream) {
  const createStream = (uri) => ({
    ...stream,
    delivery: 'hls',
    url: resolvePlaylistUri(uri, stream.url),
    sizeBytes: null,
  });
  if (!playlist.isMasterPlaylist) {
    return [createFormat({ stream: createStream(stream.url), prefetchedPlaylist: playlist })];
  }
  const conversions = playlist.variants
    .filter(({ codecs }) => splitCodecList(codecs).isDecodable)
    .map((variant) => convertVariant(variant, createStream));
  const formats = [
    ...conversions.map(({ variantFormat }) => variantFormat),
    ...conversions.flatMap(({ audioFormats }) => audioFormats),
  ];
  // A rendition recurs for each variant of its group, and can be a variant too. The last entry wins.
  return [...new Map(formats.map((format) => [format.stream.url, format])).values()];
}
