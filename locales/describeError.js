import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_SEC, MIN_PASSWORD_LENGTH } from '@stowreel/contract';

const KEYS_BY_CODE = {
  invalid_url: 'errors.invalidUrl',
  unsupported_site: 'errors.unsupportedSite',
  protected_content: 'errors.protectedContent',
  quota_exceeded: 'errors.quotaExceeded',
  server_error: 'errors.serverError',
  bad_request: 'errors.badRequest',
  unauthorized: 'errors.unauthorized',
  forbidden: 'errors.forbidden',
  not_found: 'errors.notFound',
  gone: 'errors.gone',
  job_failed: 'errors.jobFailed',
  too_large: 'errors.requestTooLarge',
  rate_limited: 'errors.rateLimited',
  weak_password: 'errors.weakPassword',
  email_taken: 'errors.emailTaken',
  invalid_credentials: 'errors.invalidCredentials',
  invalid_code: 'errors.invalidCode',
  mail_unavailable: 'errors.mailUnavailable',
  network: 'errors.network',
  insufficient_space: 'errors.insufficientSpace',
  permission_denied: 'errors.permissionDenied',
  save_failed: 'errors.saveFailed',
};

const KEYS_BY_REASON = {
  live: 'errors.live',
  no_video: 'errors.noVideo',
  not_found: 'errors.videoRemoved',
  too_long: 'errors.videoTooLong',
  too_large: 'errors.videoTooLarge',
  denied: 'errors.siteDenied',
  drm: 'errors.drm',
  login: 'errors.login',
  region: 'errors.region',
  source_blocked: 'errors.sourceBlocked',
  source_unreachable: 'errors.sourceUnreachable',
  server_unreachable: 'errors.serverUnreachable',
  damaged: 'errors.damaged',
  busy: 'errors.busy',
};

const LIMITS = {
  maxHours: MAX_VIDEO_DURATION_SEC / 3600,
  maxGigabytes: MAX_VIDEO_BYTES / 1024 ** 3,
  minPasswordLength: MIN_PASSWORD_LENGTH,
};

/** Returns the message for an AppError. Any other error, or a newer code, gets a general one. */
export function describeError(t, { code, reason, retryAfterSec }) {
  if (code === 'rate_limited' && retryAfterSec) {
    return t('errors.rateLimitedMinutes', { count: Math.ceil(retryAfterSec / 60) });
  }
  return t(KEYS_BY_REASON[reason] ?? KEYS_BY_CODE[code] ?? 'errors.unexpected', LIMITS);
}
