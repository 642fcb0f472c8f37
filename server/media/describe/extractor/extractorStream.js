const DELIVERY_BY_PROTOCOL = {
  http: 'file',
  https: 'file',
  m3u8: 'hls',
  m3u8_native: 'hls',
  http_dash_segments: 'fragments',
  f4m: 'extractor',
  ism: 'extractor',
};
// Request details that only yt-dlp's own downloader implements.
const EXTRACTOR_ONLY_FIELDS = [
  'impersonate',
  'request_data',
  'hls_aes',
  'hls_media_playlist_data',
  'extra_param_to_segment_url',
  'extra_param_to_key_url',
];
const PLACEHOLDER_INFO = {
  id: 'video',
  title: 'video',
  extractor: 'generic',
  extractor_key: 'Generic',
};
const COOKIE_SEPARATOR = /; (?!Domain=|Path=|Expires=|Version=|Secure(?:;|$))/;

export function isSupportedProtocol(protocol) {
  return Object.hasOwn(DELIVERY_BY_PROTOCOL, protocol);
}

/** Reverses the quoting of Python's http.cookies, which yt-dlp applies to values. */
function unquoteCookieValue(setCookie) {
  return setCookie.replace(/^([^=]*)="((?:[^"\\]|\\.)*)"/, (_match, name, quotedValue) => {
    const value = quotedValue.replace(/\\(?:([0-7]{3})|(.))/g, (_escape, octal, character) =>
      octal ? String.fromCharCode(parseInt(octal, 8)) : character,
    );
    return `${name}=${value}`;
  });
}

/** Current releases list scoped cookies in `cookies`; older ones give only a Cookie header. */
function convertCookies({ cookies, http_headers: headers, url }) {
  if (!cookies) {
    const pairs = headers?.Cookie?.split('; ') ?? [];
    return pairs.map((pair) => ({ setCookie: `${pair}; Path=/`, url }));
  }
  return cookies.split(COOKIE_SEPARATOR).map((cookie) => ({
    // A domain without a leading dot marks a host-only cookie. Expires is not an HTTP date here.
    setCookie: unquoteCookieValue(cookie.replace(/; (Domain=(?!\.)|Expires=)[^;]*/g, '')),
    url,
  }));
}

function convertFragments({ fragments, fragment_base_url: baseUrl }) {
  return fragments.map(({ url, path, duration, byte_range: range }) => ({
    url: url ?? URL.parse(path, baseUrl)?.href ?? '',
    ...(duration > 0 && { durationSec: duration }),
    ...(range && { byteRange: { offset: range.start, length: range.end - range.start } }),
  }));
}

/** Converts one of yt-dlp's formats to the stream that fetching needs. */
export function convertExtractorStream(rawFormat) {
  const { Cookie, ...headers } = rawFormat.http_headers ?? {};
  const delivery = DELIVERY_BY_PROTOCOL[rawFormat.protocol];
  const hasFragments = delivery === 'fragments' && Array.isArray(rawFormat.fragments);
  const needsExtractor =
    (delivery === 'fragments' && !hasFragments) ||
    EXTRACTOR_ONLY_FIELDS.some((field) => rawFormat[field]);
  const chunkSizeBytes = rawFormat.downloader_options?.http_chunk_size;
  return {
    formatId: rawFormat.format_id,
    delivery: needsExtractor ? 'extractor' : delivery,
    url: rawFormat.url,
    headers,
    cookies: convertCookies(rawFormat),
    sizeBytes: rawFormat.filesize || null,
    ...(hasFragments && { fragments: convertFragments(rawFormat) }),
    ...(chunkSizeBytes && { chunkSizeBytes }),
    ...(rawFormat.available_at && { availableAt: rawFormat.available_at * 1000 }),
    // For `--load-info-json`. Without `webpage_url`, yt-dlp cannot switch to another format.
    extractorInfo: { ...PLACEHOLDER_INFO, formats: [rawFormat] },
  };
}
