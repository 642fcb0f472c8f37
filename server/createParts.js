import { createIdentityProviders } from './accounts/identityProviders.js';
import { createDatabase } from './db/connections.js';
import { DEFAULT_LIMITS } from './limits.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/createMailer.js';
import { createMedia } from './media/index.js';
import { createObjectStore } from './storage/createObjectStore.js';
import { createStorageDirectories, getStorageDirectories } from './storage/directories.js';

/**
 * Builds the argument of `startServer` from `settings`. A part in `overrides` replaces the real
 * one. `overrides.limits` is merged into the defaults, and its `media` key goes to `createMedia`.
 */
export async function createParts(settings, overrides = {}) {
  const { fetchAllow, denyHosts } = settings;
  const logger = overrides.logger ?? createLogger();
  const limits = { ...DEFAULT_LIMITS, ...overrides.limits };
  await createStorageDirectories(settings);

  const media =
    overrides.media ??
    (await createMedia({
      fetchAllow,
      denyHosts,
      scratchDirectory: getStorageDirectories(settings).probeScratch,
      logger,
      limits: limits.media,
    }));

  return {
    settings,
    database: createDatabase({ settings, limits, logger }),
    objectStore: createObjectStore(settings),
    media,
    mailer: createMailer(settings),
    identityProviders: createIdentityProviders(settings),
    clock: { now: Date.now },
    logger,
    ...overrides,
    limits,
  };
}
