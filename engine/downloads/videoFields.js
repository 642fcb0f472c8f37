import { AppError, QUALITIES } from '@stowreel/contract';

/** An unavailable `quality` has no stream at or below its height, so the nearest one is above. */
function selectOption(options, quality) {
  const candidateQualities = QUALITIES.slice(0, QUALITIES.indexOf(quality) + 1).reverse();
  const selectedOption = candidateQualities
    .map((candidate) => options.find((option) => option.quality === candidate))
    .find((option) => option.available);
  if (selectedOption) return selectedOption;
  throw new AppError('unsupported_site', `No option is available for quality ${quality}.`, {
    reason: 'no_video',
  });
}

/** Returns the fields of a Download that come from `videoInfo`. */
export function getVideoFields(videoInfo, requestedQuality) {
  const { sourceUrl, site, item, videoKey, title, thumbnailUrl, durationSec, jobToken } = videoInfo;
  const { quality, height, sizeBytes } = selectOption(videoInfo.options, requestedQuality);
  return {
    sourceUrl,
    site,
    item,
    videoKey,
    title,
    thumbnailUrl,
    durationSec,
    jobToken,
    quality,
    height,
    sizeBytes,
  };
}

/** A page's listing has no sizes or job token, so the item is resolved when it gets a slot. */
export function getPageItemFields(videoInfo, itemNumber, quality) {
  if (itemNumber === videoInfo.item) return getVideoFields(videoInfo, quality);
  const { sourceUrl, site, items } = videoInfo;
  return { ...items.find(({ item }) => item === itemNumber), sourceUrl, site, quality };
}

/** After a playlist is reordered, the same `item` resolves to another video. */
export function assertSameItem({ item, videoKey }, videoInfo) {
  if (item === null || videoKey === null || videoKey === videoInfo.videoKey) return;
  throw new AppError('unsupported_site', `Item ${item} has another videoKey now.`, {
    reason: 'not_found',
  });
}

export function isSameVideo(left, right) {
  if (left.videoKey && right.videoKey) return left.videoKey === right.videoKey;
  return left.sourceUrl === right.sourceUrl && left.item === right.item;
}
