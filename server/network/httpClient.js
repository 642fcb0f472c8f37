import { AppError } from '@stowreel/contract';
import { Agent, buildConnector } from 'undici';
import { decompressResponse, isCompressed } from './contentEncoding.js';
import { buildCookieHeader, readResponseCookies } from './cookies.js';
import { discardBody } from './responseBody.js';
import { convertTransportError, createSourceError } from './sourceErrors.js';

const DEFAULT_PORTS = { 'http:': 80, 'https:': 443 };
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const DEFAULT_HEADERS = { accept: '*/*', 'user-agent': 'Mozilla/5.0 (compatible; Stowreel)' };

function parseHttpUrl(url, baseUrl) {
  const parsedUrl = URL.parse(url, baseUrl);
  if (!DEFAULT_PORTS[parsedUrl?.protocol]) {
    throw new AppError('invalid_url', 'The URL is not a valid http or https URL.');
  }
  return parsedUrl;
}

function normalizeHeaders(headers) {
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  // Lengths and ranges must refer to the media bytes, not to a compressed form.
  return { ...DEFAULT_HEADERS, ...Object.fromEntries(entries), 'accept-encoding': 'identity' };
}

function removeOriginHeaders({ authorization, cookie, host, ...otherHeaders }) {
  return otherHeaders;
}

function readRedirectLocation({ statusCode, headers }) {
  if (!REDIRECT_STATUSES.includes(statusCode) || !headers.location) return null;
  // undici decodes header bytes as Latin-1. Sites send unescaped UTF-8 or a legacy encoding.
  const escapeByte = (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`;
  return [headers.location].flat()[0].replace(/[\x80-\xff]/g, escapeByte);
}

function createGuardedConnector({ checkDestination, timeout }) {
  return (options, callback) => {
    const port = options.port || DEFAULT_PORTS[options.protocol];
    checkDestination({ hostname: options.hostname, port })
      .then((lookup) => buildConnector({ lookup, timeout })(options, callback))
      .catch(callback);
  };
}

/** undici acts on an abort only once it has a connection, which can take the connect timeout. */
function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', reject, { once: true });
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', reject));
  });
}

export function createHttpClient({ checkDestination, limits }) {
  const agent = new Agent({
    connect: createGuardedConnector({ checkDestination, timeout: limits.connectTimeoutMs }),
    headersTimeout: limits.idleTimeoutMs,
    bodyTimeout: limits.idleTimeoutMs,
  });

  async function sendRequest({ url, headers, cookies, signal }) {
    signal?.throwIfAborted();
    const cookie = buildCookieHeader(cookies, url.href);
    const pendingResponse = agent.request({
      method: 'GET',
      origin: url.origin,
      path: url.pathname + url.search,
      headers: cookie ? { ...headers, cookie } : headers,
      signal,
    });
    return rejectOnAbort(pendingResponse, signal).catch((error) => {
      throw convertTransportError(error, signal);
    });
  }

  async function followRedirects(options) {
    let url = parseHttpUrl(options.url);
    let headers = normalizeHeaders(options.headers ?? {});
    let cookies = options.cookies ?? [];

    for (let redirectCount = 0; redirectCount <= limits.maxRedirects; redirectCount += 1) {
      const response = await sendRequest({ url, headers, cookies, signal: options.signal });
      cookies = [...cookies, ...readResponseCookies(response.headers, url.href)];
      const location = readRedirectLocation(response);
      if (location === null) {
        return { ...response, url: url.href, requestHeaders: headers, cookies };
      }
      discardBody(response);
      const nextUrl = parseHttpUrl(location, url.href);
      if (nextUrl.origin !== url.origin) headers = removeOriginHeaders(headers);
      url = nextUrl;
    }
    throw createSourceError(
      'source_unreachable',
      `The source redirected more than ${limits.maxRedirects} times.`,
    );
  }

  /**
   * Sends a GET and follows redirects. Resolves for any final status with `statusCode`, `headers`
   * and the decoded `body`, the `url` and `requestHeaders` of the last request, and the `cookies`
   * given plus those received. The caller reads or discards `body`.
   */
  async function request(options) {
    let response = await followRedirects(options);
    if (response.statusCode === 206 && isCompressed(response)) {
      // A range of compressed bytes cannot be decoded, so the caller gets the whole resource.
      discardBody(response);
      const { range, ...headers } = normalizeHeaders(options.headers ?? {});
      response = await followRedirects({ ...options, headers });
    }
    return isCompressed(response) ? decompressResponse(response) : response;
  }

  return { request, close: () => agent.destroy() };
}
