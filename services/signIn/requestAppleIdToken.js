import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

/** Shows the system sheet, which puts `nonce` in the token unchanged. Returns null on cancel. */
export async function requestAppleIdToken({ nonce }) {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    return (await signInAsync({ requestedScopes, nonce })).identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
