import { AppError } from '@stowreel/contract';

const ERROR_BY_REASON = {
  drm: { code: 'protected_content' },
  login: { code: 'protected_content' },
  region: { code: 'protected_content' },
  live: { code: 'unsupported_site' },
  no_video: { code: 'unsupported_site' },
  not_found: { code: 'unsupported_site' },
  too_long: { code: 'unsupported_site' },
  too_large: { code: 'unsupported_site' },
  denied: { code: 'unsupported_site' },
  source_blocked: { code: 'server_error', status: 502 },
  source_unreachable: { code: 'server_error', status: 502 },
  damaged: { code: 'server_error', status: 502 },
  busy: { code: 'server_error', status: 503, retryAfterSec: 5 },
};

const REASON_BY_STATUS = {
  401: 'login',
  402: 'login',
  403: 'source_blocked',
  404: 'not_found',
  410: 'not_found',
  416: 'damaged',
  429: 'source_blocked',
  451: 'region',
};

/** Creates the AppError whose code and HTTP status belong to `reason`. */
export function createSourceError(reason, message, { cause } = {}) {
  const { code, ...details } = ERROR_BY_REASON[reason];
  return new AppError(code, message, { ...details, reason, cause });
}

export function createStatusError(statusCode) {
  const reason = REASON_BY_STATUS[statusCode] ?? 'source_unreachable';
  const error = createSourceError(reason, `The source responded with HTTP ${statusCode}.`);
  return Object.assign(error, { sourceStatus: statusCode });
}

export function createPrivateAddressError() {
  return new AppError('invalid_url', 'The host has an address that is not public.');
}

/**
 * Converts a DNS, socket or undici error. Their messages name the host, so only the error code is
 * kept. After an abort, returns the reason of `signal`.
 */
export function convertTransportError(error, signal) {
  if (signal?.aborted) return signal.reason;
  if (error instanceof AppError) return error;
  const code = error.code ?? error.name;
  const cause = Object.assign(new Error(code), { code });
  return createSourceError('source_unreachable', `The source request failed with ${code}.`, {
    cause,
  });
}
