import { quotaSchema, serverConfigSchema, timestampSchema, userSchema } from '@stowreel/contract';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { createSingleRecordStore } from './createSingleRecordStore.js';
import { isQuotaSyncedToday } from './selectors.js';

const recordSchema = z.object({
  user: userSchema.nullable().catch(null),
  quota: quotaSchema.nullable().catch(null),
  lastQuotaSync: timestampSchema.nullable().catch(null),
  serverConfig: serverConfigSchema.nullable().catch(null),
  sessionExpired: z.boolean().catch(false),
  // The current user chose not to add the history entries of other accounts.
  hasDeclinedForeignEntries: z.boolean().catch(false),
});

/** What the server and the device last reported. Tokens are in the keychain, never here. */
export function createSessionStore({ storage, clock }) {
  const getTimestamp = () => new Date(clock.now()).toISOString();

  return createSingleRecordStore({ storage, name: 'session', recordSchema }, (update, get) => ({
    isOnline: true,
    isMetered: false,
    galleryPermission: 'undetermined',

    recordProfile({ user, quota }) {
      if (user.id !== get().user?.id) update({ hasDeclinedForeignEntries: false });
      update({ user, quota, lastQuotaSync: getTimestamp() });
    },
    recordUser(user) {
      if (!shallow(user, get().user)) update({ user });
    },
    recordQuota(quota) {
      // Every job poll repeats the quota, and a progress tick must not write to storage.
      const isRepeated =
        shallow(quota, get().quota) && isQuotaSyncedToday(get().lastQuotaSync, clock.now());
      if (!isRepeated) update({ quota, lastQuotaSync: getTimestamp() });
    },
    recordServerConfig: (serverConfig) => update({ serverConfig }),
    recordNetworkState: ({ isOnline, isMetered }) => update({ isOnline, isMetered }),
    recordGalleryPermission: (galleryPermission) => update({ galleryPermission }),
    markSessionExpired: () => update({ user: null, sessionExpired: true }),
    dismissSessionExpired: () => update({ sessionExpired: false }),
    declineForeignEntries: () => update({ hasDeclinedForeignEntries: true }),
  }));
}
