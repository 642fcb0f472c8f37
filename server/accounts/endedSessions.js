import { AppError } from '@stowreel/contract';

const FOREIGN_KEY_VIOLATION = '23503';
// The errors that a request meets when the rows of its session or user are deleted or moved.
const MISSING_ROW_ERROR_CODES = [
  FOREIGN_KEY_VIOLATION,
  'gone',
  'not_found',
  'forbidden',
  'invalid_credentials',
];

async function hasSessionEnded(database, sessionId) {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return !session;
}

/**
 * Returns an error handler for a request that a sign-out, sign-in, reset or deletion interrupts
 * after its authentication. It answers `unauthorized`, as a repetition of the request would.
 */
export function createEndedSessionHandler({ database }) {
  return async function reportEndedSession(error, { sessionId }) {
    const mayHaveEnded = sessionId && MISSING_ROW_ERROR_CODES.includes(error.code);
    if (mayHaveEnded && (await hasSessionEnded(database, sessionId))) {
      throw new AppError('unauthorized', 'The session ended during the request');
    }
    throw error;
  };
}
