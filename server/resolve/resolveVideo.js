import { AppError, MAX_LINK_LENGTH, cleanLink, extractLink } from '@stowreel/contract';
import { getQuota } from '../jobs/quota.js';
import { storeDescription } from './storeDescription.js';
import { createThumbnailUrl } from './thumbnails.js';

function buildOption({ quality, height, sizeBytes, available, needsConversion }) {
  return { quality, height, sizeBytes, available, needsConversion };
}

/** Describes the first link in `text`, stores the description and returns its public VideoInfo. */
export async function resolveVideo(context, { userId, clientKey, text, item, signal }) {
  const { settings, database, media, clock } = context;
  const link = extractLink(text);
  if (!link) {
    const message = `url must contain an http or https link of at most ${MAX_LINK_LENGTH} characters`;
    throw new AppError('invalid_url', message);
  }

  const description = await media.describeVideo({ url: cleanLink(link), item, signal });
  const options = description.options.map(buildOption);
  const { id, expiresAt } = await storeDescription(context, {
    userId,
    clientKey,
    description,
    options,
  });

  return {
    jobToken: id,
    sourceUrl: description.sourceUrl,
    site: description.site,
    item: description.item ?? null,
    videoKey: description.videoKey,
    title: description.title,
    thumbnailUrl: createThumbnailUrl(settings, { id, expiresAt }),
    durationSec: Math.round(description.durationSec),
    options,
    items: description.items?.map((pageItem) => ({
      item: pageItem.item,
      title: pageItem.title,
      thumbnailUrl: createThumbnailUrl(settings, { id, expiresAt, item: pageItem.item }),
      durationSec: Math.round(pageItem.durationSec),
    })),
    quota: await getQuota(database, userId, clock.now()),
  };
}
