import { canCopyAudio, canCopyVideo } from '../../finish/compatibility.js';
import { getHeight } from '../format.js';

const MAX_HEIGHT_BY_QUALITY = { best: 2160, '720p': 720, '480p': 480 };
// Worst first: by fetching speed and by how exactly the size can be known.
const DELIVERIES = ['extractor', 'hls', 'fragments', 'file'];

/** Compares by the first differing entry of `getScores`, highest first. */
function compareScores(getScores) {
  return (first, second) => {
    const secondScores = getScores(second);
    const differences = getScores(first).map((score, index) => secondScores[index] - score);
    return differences.find((difference) => difference !== 0) ?? 0;
  };
}

/** An undeclared codec can usually be copied, so it ranks above one that is known not to. */
function scoreCodec(track, canCopy) {
  if (!track) return 0;
  if (track.codec === null) return 2;
  return canCopy(track) ? 3 : 1;
}

function scoreAudioFormat({ languagePreference, preference, audio, stream, bitrate }) {
  return [
    languagePreference,
    preference,
    scoreCodec(audio, canCopyAudio),
    DELIVERIES.indexOf(stream.delivery),
    bitrate ?? 0,
  ];
}

function scorePair({ videoFormat, audioFormat }) {
  const { video, preference, stream, bitrate, mediaBytes } = videoFormat;
  return [
    getHeight(videoFormat),
    audioFormat?.languagePreference ?? 0,
    preference,
    Number(!video.isHdr),
    scoreCodec(video, canCopyVideo),
    scoreCodec(audioFormat?.audio, canCopyAudio),
    Math.round(video.frameRate ?? 0),
    DELIVERIES.indexOf(stream.delivery),
    Number(mediaBytes !== null),
    bitrate ?? 0,
  ];
}

function selectAudioFormat(videoFormat, rankedAudioFormats) {
  const [bestAudio] = rankedAudioFormats;
  const hasBetterLanguage = bestAudio?.languagePreference > videoFormat.languagePreference;
  if (videoFormat.audio && !hasBetterLanguage) return videoFormat;
  // Tracks of one manifest share a timeline.
  const audioOfSameManifest = rankedAudioFormats.find(
    ({ manifestUrl, languagePreference }) =>
      manifestUrl === videoFormat.manifestUrl &&
      languagePreference === bestAudio.languagePreference,
  );
  return audioOfSameManifest ?? bestAudio ?? null;
}

/**
 * Lists the `{videoFormat, audioFormat}` pairs that can serve `quality`, best first. Both are the
 * same format when it has both tracks. `audioFormat` is null only if no format has sound.
 */
export function rankFormatPairs(formats, quality) {
  // Extractors list their formats worst first, which settles ties.
  const usableFormats = formats.filter(({ rejection }) => !rejection).reverse();
  const audioFormats = usableFormats
    .filter(({ video, audio }) => audio && !video)
    .sort(compareScores(scoreAudioFormat));
  const allPairs = usableFormats
    .filter(({ video }) => video)
    .map((videoFormat) => ({
      videoFormat,
      audioFormat: selectAudioFormat(videoFormat, audioFormats),
    }))
    .sort(compareScores(scorePair));
  const pairsWithSound = allPairs.filter(({ audioFormat }) => audioFormat);
  const pairs = pairsWithSound.length > 0 ? pairsWithSound : allPairs;

  const fittingPairs = pairs.filter(
    ({ videoFormat }) => getHeight(videoFormat) <= MAX_HEIGHT_BY_QUALITY[quality],
  );
  if (quality !== 'best') return fittingPairs.filter(({ videoFormat }) => getHeight(videoFormat));
  if (fittingPairs.length > 0) return fittingPairs;
  // Every format is too large for a phone, so the smallest is scaled down.
  const minHeight = Math.min(...pairs.map(({ videoFormat }) => getHeight(videoFormat)));
  return pairs.filter(({ videoFormat }) => getHeight(videoFormat) === minHeight);
}
