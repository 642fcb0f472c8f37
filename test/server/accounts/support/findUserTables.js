import { hashEmail } from '../../../../server/accounts/hashing.js';
import { findTablesContaining } from '../../support/storedData.js';

/** Searches every table for a user's id, address and hashed address, and for `markers`. */
export async function findUserTables(context, { userId, email }, markers = []) {
  const tableNames = new Set();
  for (const text of [userId, email, hashEmail(context.settings, email), ...markers]) {
    (await findTablesContaining(context, text)).forEach((name) => tableNames.add(name));
  }
  return [...tableNames].sort();
}
