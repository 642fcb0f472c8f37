import { AppError } from '@stowreel/contract';

const STATUS_BY_CODE = {
  bad_request: 400,
  invalid_url: 400,
  weak_password: 400,
  unauthorized: 401,
  forbidden: 403,
  invalid_code: 403,
  invalid_credentials: 403,
  not_found: 404,
  email_taken: 409,
  job_failed: 409,
  gone: 410,
  too_large: 413,
  protected_content: 422,
  unsupported_site: 422,
  quota_exceeded: 429,
  rate_limited: 429,
  mail_unavailable: 503,
  server_error: 503,
};
const SOURCE_FAILURE_REASONS = ['source_blocked', 'source_unreachable', 'damaged'];

function getStatus({ status, code, reason }) {
  return status ?? (SOURCE_FAILURE_REASONS.includes(reason) ? 502 : STATUS_BY_CODE[code]);
}

function convertToAppError(error, request) {
  if (error instanceof AppError) return error;
  if (error.validation) return new AppError('bad_request', error.message);
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new AppError('too_large', `The request body exceeds ${bodyLimit} bytes`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new AppError('bad_request', `The request is malformed (${error.code ?? error.name})`);
  }
  return new AppError('server_error', 'The server cannot complete the request');
}

export function sendErrorReply(error, request, reply) {
  const appError = convertToAppError(error, request);
  const { code, message, reason, retryAfterSec, quota } = appError;
  const status = getStatus(appError);
  const hasCause = status >= 500 || error.cause !== undefined;
  request.failure = { errorCode: code, reason, error: hasCause ? error : undefined };

  if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
  return reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, reason, retryAfterSec }, quota });
}
