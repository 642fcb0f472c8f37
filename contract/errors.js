export const ERROR_CODES = [
  'invalid_url',
  'unsupported_site',
  'protected_content',
  'quota_exceeded',
  'server_error',
  'bad_request',
  'unauthorized',
  'forbidden',
  'not_found',
  'gone',
  'job_failed',
  'too_large',
  'rate_limited',
  'weak_password',
  'email_taken',
  'invalid_credentials',
  'invalid_code',
  'mail_unavailable',
  // Raised only on the phone.
  'network',
  'insufficient_space',
  'permission_denied',
  'save_failed',
];

export const ERROR_REASONS = [
  'live',
  'no_video',
  'not_found',
  'too_long',
  'too_large',
  'denied',
  'drm',
  'login',
  'region',
  'source_blocked',
  'source_unreachable',
  'damaged',
  'busy',
  // Raised only on the phone.
  'server_unreachable',
];

/**
 * An expected failure. The app chooses its wording from `code` and `reason`. `message` is for
 * developers and can be logged, so it never contains a link, title, e-mail address or token.
 */
export class AppError extends Error {
  constructor(code, message, { reason, retryAfterSec, quota, status, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.reason = reason;
    this.retryAfterSec = retryAfterSec;
    this.quota = quota;
    this.status = status;
  }
}
