import { isPlaylistText, parsePlaylist } from '../../hls/parsePlaylist.js';
import { rankRendition } from '../direct/playlistFormats.js';
import { parseMpd } from '../parseMpd.js';

function findOriginalLanguage(audioTracks) {
  return audioTracks.sort((first, second) => second.rank - first.rank)[0]?.language ?? null;
}

function readPlaylistFacts(text) {
  const audioTracks = (parsePlaylist(text).variants ?? []).flatMap(({ audio }) =>
    audio.map((entry, index) => ({ language: entry.language, rank: rankRendition(entry, index) })),
  );
  return { originalLanguage: findOriginalLanguage(audioTracks) };
}

function readMpdFacts(text) {
  const { durationSec, hasSeveralPeriods, representations = [] } = parseMpd(text) ?? {};
  const audioTracks = representations
    .filter(({ trackType }) => trackType === 'audio')
    .map(({ lang, languagePreference }) => ({ language: lang, rank: languagePreference }));
  return { originalLanguage: findOriginalLanguage(audioTracks), durationSec, hasSeveralPeriods };
}

/**
 * Reads what yt-dlp does not report, or not in every release: `originalLanguage`, and for DASH also
 * `durationSec` and `hasSeveralPeriods`. Refuses DRM and live streams.
 */
export function readManifestFacts(text) {
  return isPlaylistText(text) ? readPlaylistFacts(text) : readMpdFacts(text);
}
