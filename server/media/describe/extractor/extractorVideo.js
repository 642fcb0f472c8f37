import { createSourceError } from '../../../network/sourceErrors.js';
import { listExtractorFormats } from './extractorFormats.js';

const GATED_AVAILABILITIES = ['private', 'premium_only', 'subscriber_only', 'needs_auth'];
const LIVE_STATUSES = ['is_live', 'is_upcoming', 'post_live'];
// These take the id from a file name, which does not identify a video.
const GENERIC_EXTRACTORS = ['Generic', 'HTML5MediaEmbed', 'QuotedHTML'];
const MAX_ID_LENGTH = 200;

function assertSavable(info) {
  if (GATED_AVAILABILITIES.includes(info.availability)) {
    throw createSourceError('login', `The availability of the video is ${info.availability}.`);
  }
  if (info.is_live || LIVE_STATUSES.includes(info.live_status)) {
    throw createSourceError('live', 'The video is a live stream.');
  }
}

function buildSiteKey({ extractor_key: extractorKey, id }) {
  const encodedId = encodeURIComponent(String(id ?? '').toWellFormed());
  const hasSiteId = extractorKey && !GENERIC_EXTRACTORS.includes(extractorKey) && encodedId;
  if (!hasSiteId || encodedId.length > MAX_ID_LENGTH) return null;
  return `${extractorKey.toLowerCase()}:${encodedId}`;
}

/** Thumbnail URLs, best first. Extractors guess some URLs, but those with a size do exist. */
export function listThumbnailUrls({ thumbnail, thumbnails }) {
  const bestListed = thumbnails?.at(-1);
  const bestWithSize = thumbnails?.findLast(({ width }) => width);
  const urls = [thumbnail, bestListed?.url, bestWithSize?.url];
  return [...new Set(urls.filter((url) => /^https?:/.test(url)))];
}

/** Converts one video of a yt-dlp reply, and refuses gated and live ones. */
export function convertExtractorVideo(info) {
  assertSavable(info);
  return {
    title: info.title,
    pageUrl: /^https?:$/.test(URL.parse(info.webpage_url)?.protocol) ? info.webpage_url : null,
    siteKey: buildSiteKey(info),
    thumbnailUrls: listThumbnailUrls(info),
    formats: listExtractorFormats(info),
  };
}
