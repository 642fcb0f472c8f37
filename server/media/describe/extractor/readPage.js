import { MAX_PAGE_ITEMS } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { cleanTitle } from '../titles.js';
import { convertExtractorVideo, listThumbnailUrls } from './extractorVideo.js';

const REFERENCE_TYPES = ['url', 'url_transparent'];

function isAudioOnly(entry) {
  return (entry.formats ?? [entry]).every(({ vcodec }) => vcodec === 'none');
}

function findFirstVideo(info) {
  return info?.entries ? findFirstVideo(info.entries[0]) : info;
}

/** yt-dlp numbers the title of a <video> element even when the page has no other. */
function removeTitleNumber(info) {
  if (info.extractor_key !== 'HTML5MediaEmbed') return info;
  return { ...info, title: info.title?.replace(/ \(1\)$/, '') };
}

function createMissingItemError(item) {
  return createSourceError('not_found', `The page has no item ${item}.`);
}

function convertItemReply(reply, item) {
  const info = findFirstVideo(reply);
  if (!info) throw createMissingItemError(item);
  return convertExtractorVideo(info);
}

function convertPageItem({ entry, item }, pageTitle) {
  return {
    item,
    title: cleanTitle(entry.title) || cleanTitle(`${pageTitle ?? ''} (${item})`),
    durationSec: Math.max(Math.round(entry.duration) || 0, 0),
    thumbnailUrls: listThumbnailUrls(entry),
  };
}

/**
 * Reads a page with yt-dlp. Returns `candidates`, the videos that the link can mean, each as
 * `{item, loadVideo}`, and `items` when the page has several and `item` does not choose one.
 * `extract(item)` resolves to the reply of `runExtractor`.
 */
export async function readPage({ item: requestedItem, extract }) {
  const reply = await extract(requestedItem);
  if (!reply.entries) {
    if (requestedItem > 1) throw createMissingItemError(requestedItem);
    const loadVideo = () => convertExtractorVideo(removeTitleNumber(reply));
    return { candidates: [{ item: null, loadVideo }] };
  }
  if (requestedItem) {
    const loadVideo = () => convertItemReply(reply, requestedItem);
    return { candidates: [{ item: requestedItem, loadVideo }] };
  }

  const entries = reply.entries
    .slice(0, MAX_PAGE_ITEMS)
    .map((entry, index) => ({ entry, item: index + 1 }))
    .filter(({ entry }) => entry && !isAudioOnly(entry));
  if (entries.length === 0) throw createSourceError('no_video', 'The page has no video entries.');

  const hasSeveral = entries.length > 1;
  const candidates = entries.map(({ entry, item }) => ({
    item: hasSeveral ? item : null,
    loadVideo: async () =>
      convertItemReply(REFERENCE_TYPES.includes(entry._type) ? await extract(item) : entry, item),
  }));
  if (!hasSeveral) return { candidates };
  return { candidates, items: entries.map((entry) => convertPageItem(entry, reply.title)) };
}
