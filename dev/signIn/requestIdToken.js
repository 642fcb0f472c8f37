// Runs in the browser preview and in Node, so it uses only `fetch`.

export function getClientId(provider) {
  return `stowreel-dev-${provider}`;
}

/** Returns an ID token for `email` from the provider that `startSignInProvider` started. */
export async function requestIdToken({ issuerUrl, provider, nonce, email }) {
  const response = await fetch(`${issuerUrl}/token`, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'password',
      client_id: getClientId(provider),
      username: email.trim().toLowerCase(),
      nonce,
    }),
  });
  if (!response.ok) throw new Error(`The token endpoint replied with HTTP ${response.status}`);
  return (await response.json()).id_token;
}
