import { hash, verify } from '@node-rs/argon2';
import {
  AppError,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordSchema,
} from '@stowreel/contract';
import PQueue from 'p-queue';
import { clearPasswordFailures, recordPasswordAttempt } from './signInThrottle.js';

// Argon2 runs on the four libuv threads, which file downloads also need.
const hashQueue = new PQueue({ concurrency: 2 });

// Keyboards differ in whether they compose accents and vowel marks.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

export function assertPasswordLength(password) {
  if (passwordSchema.safeParse(password).success) return;
  const message = `password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;
  throw new AppError('weak_password', message);
}

/** Hashes with the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashPassword(password) {
  return hashQueue.add(() => hash(normalizePassword(password)));
}

export function findPasswordAccount(database, email) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();
}

async function matchesPassword(account, password) {
  if (account) return verify(account.passwordHash, password);
  // An unknown address takes as long as a wrong password.
  await hash(password);
  return false;
}

/** Returns the account that has `email` and `password`, or throws `invalid_credentials`. */
export async function verifyPassword(context, { email, password }) {
  if (hashQueue.size >= context.limits.maxQueuedPasswordChecks) {
    throw new AppError('server_error', 'The password hash queue is full', { reason: 'busy' });
  }
  return hashQueue.add(async () => {
    await recordPasswordAttempt(context, email);
    const account = await findPasswordAccount(context.database, email);
    if (!(await matchesPassword(account, normalizePassword(password)))) {
      throw new AppError('invalid_credentials', 'email or password is wrong');
    }
    await clearPasswordFailures(context, email);
    return account;
  });
}
