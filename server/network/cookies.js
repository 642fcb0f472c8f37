import { CookieJar } from 'tough-cookie';

// Cookies are kept as plain JSON: `[{setCookie, url}]`, each a Set-Cookie value and its sender.

export function readResponseCookies(headers, url) {
  return [headers['set-cookie'] ?? []].flat().map((setCookie) => ({ setCookie, url }));
}

/** Returns the Cookie header for those `cookies` that are in scope for `url`, or ''. */
export function buildCookieHeader(cookies, url) {
  if (cookies.length === 0) return '';
  const jar = new CookieJar();
  for (const cookie of cookies) {
    jar.setCookieSync(cookie.setCookie, cookie.url, { ignoreError: true });
  }
  return jar.getCookieStringSync(url);
}
