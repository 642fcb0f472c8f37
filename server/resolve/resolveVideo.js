import { randomBytes } from 'node:crypto';
import {
  AppError,
  JOB_LIFETIME_MS,
  MAX_LINK_LENGTH,
  cleanLink,
  extractLink,
} from '@stowreel/contract';
import { getQuota } from '../jobs/quota.js';
import { createThumbnailUrl } from './thumbnails.js';

const JOB_TOKEN_BYTES = 18;

function buildOption({ quality, height, sizeBytes, available, needsConversion }) {
  return { quality, height, sizeBytes, available, needsConversion };
}

/** Describes the first link in `text`, stores the description and returns its public VideoInfo. */
export async function resolveVideo(context, { userId, text, item, signal }) {
  const { settings, database, media, clock } = context;
  const link = extractLink(text);
  if (!link) {
    const message = `url must contain an http or https link of at most ${MAX_LINK_LENGTH} characters`;
    throw new AppError('invalid_url', message);
  }

  const description = await media.describeVideo({ url: cleanLink(link), item, signal });
  const id = randomBytes(JOB_TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(clock.now() + JOB_LIFETIME_MS);
  const options = description.options.map(buildOption);
  await database
    .insertInto('descriptions')
    .values({
      id,
      userId,
      description: JSON.stringify(description),
      options: JSON.stringify(options),
      expiresAt,
    })
    .execute();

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
