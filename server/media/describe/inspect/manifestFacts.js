// Reads from a manifest what yt-dlp does not report, or not in every release.
import { createSourceError } from '../../../network/sourceErrors.js';
import { isPlaylistText, parsePlaylist } from '../../hls/parsePlaylist.js';
import { rankRendition } from '../direct/playlistFormats.js';

const CONTENT_PROTECTION = /<(\w{1,20}:)?ContentProtection\b/;
const PERIOD_START = /<(\w{1,20}:)?Period\b/g;
const ADAPTATION_SET_START = /<(?:\w{1,20}:)?AdaptationSet\b/;
const MPD_START_TAG = /<(\w{1,20}:)?MPD\b[^<>]*/;
const MAX_ADAPTATION_SETS = 1000;
const ISO_DURATION =
  /mediaPresentationDuration=["']P(?:0+Y)?(?:0+M)?(?:(\d+)D)?T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?/;

function findHighestRanked(entries) {
  return entries.sort((first, second) => second.rank - first.rank)[0]?.language ?? null;
}

function readPlaylistFacts(text) {
  const renditions = (parsePlaylist(text).variants ?? []).flatMap(({ audio }) =>
    audio.map((entry, index) => ({ language: entry.language, rank: rankRendition(entry, index) })),
  );
  return { originalLanguage: findHighestRanked(renditions) };
}

function rankAdaptationSet(xml) {
  if (/value=["'](dub|description|commentary)["']/.test(xml)) return 0;
  return /value=["']main["']/.test(xml) ? 2 : 1;
}

function readMpdDuration(startTag) {
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = startTag.match(ISO_DURATION) ?? [];
  return days * 86_400 + hours * 3600 + minutes * 60 + Number(seconds) || null;
}

function readMpdFacts(text) {
  const [startTag = ''] = text.match(MPD_START_TAG) ?? [];
  if (CONTENT_PROTECTION.test(text)) {
    throw createSourceError('drm', 'The manifest has a ContentProtection element.');
  }
  if (/\stype=["']dynamic["']/.test(startTag)) {
    throw createSourceError('live', 'The manifest is dynamic.');
  }
  const audioSets = text
    .split(ADAPTATION_SET_START, MAX_ADAPTATION_SETS)
    .filter((xml) => /(mimeType|contentType)=["']audio/.test(xml))
    .map((xml) => ({
      language: xml.match(/\slang=["']([\w-]+)/)?.[1],
      rank: rankAdaptationSet(xml),
    }));
  return {
    originalLanguage: findHighestRanked(audioSets),
    durationSec: readMpdDuration(startTag),
    hasSeveralPeriods: text.match(PERIOD_START)?.length > 1,
  };
}

/**
 * Returns `{originalLanguage}` of an HLS master playlist, and for DASH also `{durationSec,
 * hasSeveralPeriods}`. Refuses DRM and live streams.
 */
export function readManifestFacts(text) {
  return isPlaylistText(text) ? readPlaylistFacts(text) : readMpdFacts(text);
}
