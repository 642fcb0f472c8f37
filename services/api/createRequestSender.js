import { API_TIMEOUT_MS, AppError, errorReplySchema } from '@stowreel/contract';
import axios from 'axios';

function toAppError(axiosError) {
  // `axiosError` is not kept as the cause: its config holds the bearer token and the request body.
  if (!axiosError.response) {
    return new AppError('network', `The request received no reply (${axiosError.code}).`);
  }
  const { status, data } = axiosError.response;
  const reply = errorReplySchema.safeParse(data);
  // A proxy's or a captive portal's 401 or 410 says nothing about the session or the job.
  if (!reply.success) {
    return new AppError('server_error', `HTTP ${status} came without an error body.`, { status });
  }
  const { code, message, reason, retryAfterSec } = reply.data.error;
  return new AppError(code, message, { reason, retryAfterSec, quota: reply.data.quota, status });
}

function parseReply({ status, data }, replySchema) {
  const reply = replySchema.safeParse(data);
  if (reply.success) return reply.data;
  throw new AppError('server_error', 'The reply does not match replySchema.', {
    status,
    cause: reply.error,
  });
}

export function createRequestSender({ baseUrl, adapter }) {
  const httpClient = axios.create({ baseURL: baseUrl, timeout: API_TIMEOUT_MS, adapter });

  /** Resolves to the validated reply, or to nothing without `replySchema`. Throws AppError. */
  return async function sendRequest(method, path, options) {
    const { token, query, body, contentType = 'application/json', signal, replySchema } = options;
    let response;
    try {
      response = await httpClient.request({
        method,
        url: path,
        params: query,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': contentType }),
        },
        signal,
      });
    } catch (error) {
      throw toAppError(error);
    }
    return replySchema && parseReply(response, replySchema);
  };
}
