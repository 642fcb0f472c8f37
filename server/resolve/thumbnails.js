import { API_TIMEOUT_MS, AppError } from '@stowreel/contract';
import { sql } from 'kysely';
import { MINUTE_MS } from '../durations.js';
import { createSignedUrl } from '../http/signedUrls.js';

// Page items are counted from 1, which leaves 0 for the described video itself.
const MAIN_ITEM = 0;

export function createThumbnailUrl(settings, { id, expiresAt, item = MAIN_ITEM }) {
  return createSignedUrl(settings, `/thumbnails/${id}/${item}`, expiresAt);
}

async function findStoredThumbnail({ database }, { id, item }) {
  const row = await database
    .selectFrom('descriptionThumbnails')
    .select('jpeg')
    .where('descriptionId', '=', id)
    .where('item', '=', item)
    .executeTakeFirst();
  return row?.jpeg;
}

/** The JPEG is stored beside its description, so both are deleted in the same transaction. */
async function renderAndStoreThumbnail({ database, media, rateLimiter, limits }, { id, item }) {
  // A failed render is not stored, so repeating its URL would otherwise fetch without limit.
  await rateLimiter.consume({
    name: 'thumbnailRenders',
    key: id,
    max: limits.thumbnailRendersPerVideoPerMinute,
    windowMs: MINUTE_MS,
  });
  const row = await database
    .selectFrom('descriptions')
    .select('description')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new AppError('gone', 'The thumbnail has been deleted');

  const jpeg = await media.renderThumbnail({
    description: row.description,
    item: item === MAIN_ITEM ? undefined : item,
    signal: AbortSignal.timeout(API_TIMEOUT_MS),
  });
  await sql`
    insert into description_thumbnails (description_id, item, jpeg)
    select id, ${item}, ${jpeg} from descriptions where id = ${id} for key share
    on conflict do nothing
  `.execute(database);
  return jpeg;
}

/** Returns a function that renders a thumbnail on first use. Concurrent calls share one render. */
export function createThumbnailLoader(context) {
  const pendingLoads = new Map();

  return function getThumbnail({ id, item }) {
    const key = `${id}/${item}`;
    if (!pendingLoads.has(key)) {
      const load = findStoredThumbnail(context, { id, item })
        .then((jpeg) => jpeg ?? renderAndStoreThumbnail(context, { id, item }))
        .finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, load);
    }
    return pendingLoads.get(key);
  };
}
