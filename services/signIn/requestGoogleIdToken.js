import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

/** Runs the authorization code flow with PKCE in the system browser. Returns null on cancel. */
export async function requestGoogleIdToken({ applicationId, clientId, nonce }) {
  const redirectUri = `${applicationId}:/oauthredirect`;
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
