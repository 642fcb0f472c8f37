import { randomInt } from 'node:crypto';
import { AppError, EMAIL_CODE_LENGTH, emailCodeSchema } from '@stowreel/contract';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { buildCodeMessage } from '../mail/messages.js';
import { hashEmail, hashEmailCode } from './hashing.js';
import { limitClientFailures } from './signInThrottle.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_GUESSES = 5;

async function storeNewCode({ database, settings, clock }, { email, purpose }) {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const codeColumns = {
    codeHash: hashEmailCode(settings, { email, code }),
    guessCount: 0,
    expiresAt: new Date(clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('emailCodes')
    .values({ emailHash: hashEmail(settings, email), purpose, ...codeColumns })
    .onConflict((conflict) => conflict.columns(['emailHash', 'purpose']).doUpdateSet(codeColumns))
    .execute();
  return code;
}

/**
 * Mails a code for `purpose` ('reset' or 'deletion') if `hasAccount`. Every refusal comes before
 * that condition and delivery is not awaited, so the reply does not reveal an account.
 */
export async function sendEmailCode(context, { email, purpose, hasAccount, clientKey }) {
  const { mailer, rateLimiter, limits, logger } = context;
  if (!mailer) throw new AppError('mail_unavailable', 'SMTP_URL is not set');
  await rateLimiter.consume({
    name: 'codeRequests',
    key: clientKey,
    max: limits.codeRequestsPerHour,
    windowMs: HOUR_MS,
  });
  await mailer.checkConnection();
  await rateLimiter.consume({
    name: 'codeMails',
    key: email,
    max: limits.codeMailsPerHour,
    windowMs: HOUR_MS,
  });
  if (!hasAccount) return;
  const code = await storeNewCode(context, { email, purpose });
  mailer
    .sendMail(buildCodeMessage({ email, purpose, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }))
    .catch((error) => logger.error({ error }, 'code delivery failed'));
}

async function deleteMatchingCode({ database, settings, clock }, { email, purpose, code }) {
  const emailHash = hashEmail(settings, email);
  const { numUpdatedRows } = await database
    .updateTable('emailCodes')
    .set((expression) => ({ guessCount: expression('guessCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('purpose', '=', purpose)
    .where('guessCount', '<', MAX_CODE_GUESSES)
    .where('expiresAt', '>', new Date(clock.now()))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where('emailHash', '=', emailHash)
    .where('purpose', '=', purpose)
    .where('codeHash', '=', hashEmailCode(settings, { email, code }))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Uses up `code`, given as the user typed it, or throws `invalid_code`. */
export function redeemEmailCode(context, { email, purpose, code, clientKey }) {
  return limitClientFailures(context, clientKey, async () => {
    const parsedCode = emailCodeSchema.safeParse(code);
    const isRedeemed =
      parsedCode.success &&
      (await deleteMatchingCode(context, { email, purpose, code: parsedCode.data }));
    if (!isRedeemed) throw new AppError('invalid_code', 'code is wrong, used or expired');
  });
}

/** The `codeMails` counter stays, or creating and deleting accounts would bypass its limit. */
export async function deleteEmailCodes({ database, settings }, email) {
  await database
    .deleteFrom('emailCodes')
    .where('emailHash', '=', hashEmail(settings, email))
    .execute();
}
