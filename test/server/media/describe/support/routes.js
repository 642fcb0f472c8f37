// Route handlers and page bodies for `startSourceServer`.
import { gzipSync } from 'node:zlib';
import { renderPage } from '../../../../../dev/site/pages.js';
import { sendBody } from '../../support/startSourceServer.js';

export function respondWith(statusCode, headers, body) {
  return ({ response }) => response.writeHead(statusCode, headers).end(body);
}

export function redirectTo(location) {
  return respondWith(302, { location });
}

export function sendIgnoringRange(exchange) {
  sendBody(exchange, exchange.body, { ignoresRange: true });
}

export function sendWithoutLength({ response, body }) {
  response.writeHead(200, { 'transfer-encoding': 'chunked' }).end(body);
}

/** Shortens every range to at most 50,000 bytes. */
export function sendShortRanges(exchange) {
  const { headers } = exchange.request;
  headers.range &&= headers.range.replace(
    /(\d+)-(\d+)/,
    (_match, first, last) => `${first}-${Math.min(last, Number(first) + 49_999)}`,
  );
  sendBody(exchange, exchange.body);
}

/** Refuses the first request for each size, like a site whose connections are all in use. */
export function createSizeRequestThrottle() {
  const refusedNames = new Set();
  return (exchange) => {
    const { request, name, body } = exchange;
    if (request.headers.range !== 'bytes=0-0' || refusedNames.has(name))
      return sendBody(exchange, body);
    refusedNames.add(name);
    return respondWith(429)(exchange);
  };
}

export function sendCompressed(exchange) {
  sendBody(exchange, gzipSync(exchange.body), { headers: { 'content-encoding': 'gzip' } });
}

export function sendSegmentsAfterImage(exchange) {
  const prefix = Buffer.from(exchange.name.endsWith('.ts') ? '\x89PNG'.padEnd(70) : '', 'latin1');
  sendBody(exchange, Buffer.concat([prefix, exchange.body]));
}

export function neverRespond() {}

/** A page with one <video> element for each of `videoUrls`. */
export function renderVideoPage(title, ...videoUrls) {
  return renderPage({
    title,
    body: videoUrls.map((url) => `<video src="${url}"></video>`).join(''),
  });
}
