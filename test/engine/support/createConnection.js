import { AppError } from '@stowreel/contract';
import { AxiosError } from 'axios';
import pTimeout from 'p-timeout';
import { waitForDelay } from './createAppProcess.js';

const REPLY_LATENCY_MS = 30;

/** The phone's link to `backend`, for API calls, transfers and thumbnails alike. */
export function createConnection({ device, appProcess, backend }) {
  /** A socket belongs to the network on which it was opened. */
  function assertConnected(socketNetwork) {
    if (socketNetwork !== device.network || !socketNetwork.isOnline || !device.isServerReachable) {
      throw new AppError('network', 'The connection failed.');
    }
  }

  async function sendRequest({ signal, ...request }) {
    const socketNetwork = device.network;
    const route = `${request.method} ${new URL(request.url, backend.baseUrl).pathname}`;
    assertConnected(socketNetwork);
    appProcess.recordCall(route, request.body);
    const pendingReply = backend.handleRequest(request);
    const reply = await pTimeout(pendingReply, { milliseconds: Infinity, signal });
    await waitForDelay(REPLY_LATENCY_MS);
    assertConnected(socketNetwork);

    const patternIndex = device.lostReplyPatterns.findIndex((pattern) => pattern.test(route));
    if (patternIndex === -1) return reply;
    device.lostReplyPatterns.splice(patternIndex, 1);
    throw new AppError('network', 'The reply was lost.');
  }

  async function sendAxiosRequest({ method, url, params = {}, headers, data, signal }) {
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value));
    const { status, body } = await sendRequest({
      method: method.toUpperCase(),
      url: `${url}?${query}`,
      headers: { authorization: headers.Authorization },
      body: typeof data === 'string' ? JSON.parse(data) : data,
      signal,
    });
    const response = { status, data: body };
    if (status < 400) return response;
    throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, null, null, response);
  }

  return {
    assertConnected,
    sendRequest,
    ...appProcess.createService('http', { sendAxiosRequest }),
  };
}
