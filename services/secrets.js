import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const CREDENTIALS_KEY = 'credentials';
// With the default accessibility, the iOS keychain rejects reads while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  readCredentials: async () => JSON.parse(await getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS)),

  writeCredentials: (credentials) =>
    setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS),

  deleteCredentials: () => deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS),
};
