// Thumbnails are rows rather than objects, so the transaction that deletes an entry or an account
// deletes them too.
import { AppError } from '@stowreel/contract';
import { lockCounters, updateCounters } from './counters.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function isJpeg(body) {
  return Buffer.isBuffer(body) && body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export async function writeThumbnail({ database }, { userId, entryId, jpeg }) {
  if (!isJpeg(jpeg))
    throw new AppError('bad_request', 'The body must be a JPEG sent as image/jpeg');
  await database.transaction().execute(async (trx) => {
    // A new version makes the other phones pull the entry again, now with its `thumbnailUrl`.
    const version = (await lockCounters(trx, userId)).lastVersion + 1;
    const { numUpdatedRows } = await trx
      .updateTable('historyEntries')
      .set({ version })
      .where('userId', '=', userId)
      .where('id', '=', entryId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new AppError('not_found', 'The account has no such entry');
    await updateCounters(trx, userId, { lastVersion: version });
    await trx
      .insertInto('historyThumbnails')
      .values({ userId, entryId, jpeg })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'entryId'])
          .doUpdateSet(({ ref }) => ({ jpeg: ref('excluded.jpeg') })),
      )
      .execute();
  });
}

export async function readThumbnail({ database }, { userId, entryId }) {
  const row = await database
    .selectFrom('historyThumbnails')
    .select('jpeg')
    .where('userId', '=', userId)
    .where('entryId', '=', entryId)
    .executeTakeFirst();
  if (!row) throw new AppError('not_found', 'The account has no such thumbnail');
  return row.jpeg;
}
