import { ignoreFailure } from '../ignoreFailure.js';

/** The keychain's `{user, token, refreshToken}`, read once. Calls must not overlap. */
export function createCredentialCache(secrets) {
  let credentials = null;
  let isLoaded = false;
  let isWritePending = false;

  async function writeToKeychain() {
    await (credentials ? secrets.writeCredentials(credentials) : secrets.deleteCredentials());
    isWritePending = false;
  }

  /** Resolves to null without a session. Rejects when the keychain is unreadable. */
  async function getCredentials() {
    if (!isLoaded) {
      credentials = await secrets.readCredentials();
      isLoaded = true;
    }
    if (isWritePending) await ignoreFailure(writeToKeychain());
    return credentials;
  }

  /** After a failed write the session works from memory, and each later read repeats the write. */
  async function setCredentials(newCredentials) {
    credentials = newCredentials;
    isLoaded = true;
    isWritePending = true;
    await ignoreFailure(writeToKeychain());
  }

  const isCurrentToken = (token) => credentials?.token === token;

  return { getCredentials, setCredentials, isCurrentToken };
}
