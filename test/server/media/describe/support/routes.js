// Route handlers and page bodies for `startSourceServer`.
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

export function neverRespond() {}

/** A page with one <video> element for each of `videoUrls`. */
export function renderVideoPage(title, ...videoUrls) {
  return renderPage({
    title,
    body: videoUrls.map((url) => `<video src="${url}"></video>`).join(''),
  });
}
