import { randomBytes } from 'node:crypto';
import { JOB_LIFETIME_MS } from '@stowreel/contract';
import { DAY_MS } from '../durations.js';

const JOB_TOKEN_BYTES = 18;

/** Returns the stored row's `id`, which is the job token, and its `expiresAt`. */
export async function storeDescription(context, { userId, clientKey, description, options }) {
  const { database, rateLimiter, limits, clock } = context;
  const descriptionJson = JSON.stringify(description);
  // The source decides a description's size, so a limit on their number does not bound the table.
  await rateLimiter.consume({
    name: 'descriptionKibPerAddress',
    key: clientKey,
    cost: Math.ceil(Buffer.byteLength(descriptionJson) / 1024),
    max: limits.descriptionKibPerAddressPerDay,
    windowMs: DAY_MS,
  });

  const id = randomBytes(JOB_TOKEN_BYTES).toString('base64url');
  const expiresAt = new Date(clock.now() + JOB_LIFETIME_MS);
  await database
    .insertInto('descriptions')
    .values({
      id,
      userId,
      description: descriptionJson,
      options: JSON.stringify(options),
      expiresAt,
    })
    .execute();
  return { id, expiresAt };
}
