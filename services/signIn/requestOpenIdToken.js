import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

/** Runs the authorization code flow with PKCE. Returns the ID token, or null if the user cancels. */
export async function requestOpenIdToken({ discovery, clientId, redirectUri, nonce }) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    discovery,
  );
  return idToken;
}
