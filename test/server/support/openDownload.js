import { once } from 'node:events';
import http from 'node:http';

/** Sends a GET on its own connection. `response` resolves at the headers, with the body unread. */
export function openDownload(url, headers) {
  const request = http.get(url, { agent: false, headers });
  const response = once(request, 'response').then(([message]) => message);
  // A test may close the request without awaiting its response.
  response.catch(() => {});
  return {
    response,
    getReceivedBytes: () => request.socket.bytesRead,
    close: () => request.destroy(),
  };
}
