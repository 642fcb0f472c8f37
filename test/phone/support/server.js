import axios, { AxiosError } from 'axios';
import { createMemoryBackend } from '../../api/support/createMemoryBackend.js';
import {
  deferWhileSuspended,
  hasNetworkAccess,
  runOutsideApp,
  sleepOutsideApp,
} from './suspension.js';

export const API_URL = 'https://api.test';
export const VIDEO_BYTES = Uint8Array.from({ length: 1200 }, (_, index) => index % 251);
const PREPARATION_MS = 3000;
const LATENCY_MS = 20;

/** The in-memory backend of the current test. A test may replace its `handleRequest`. */
export const server = {};

export function resetServer({ preparationMs = PREPARATION_MS } = {}) {
  const options = { baseUrl: API_URL, videoBytes: VIDEO_BYTES, preparationMs };
  Object.assign(server, createMemoryBackend(options));
}

export function requestFromServer(request) {
  return runOutsideApp(() => server.handleRequest(request));
}

export const sendAxiosRequest = deferWhileSuspended(async (config) => {
  await sleepOutsideApp(LATENCY_MS);
  if (!hasNetworkAccess()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const { status, body } = await requestFromServer({
    method: config.method,
    url: axios.getUri(config),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  });
  const response = { status, data: body };
  if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
  return response;
});
