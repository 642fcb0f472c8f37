import { AppError } from '@stowreel/contract';

export const RANGE_NOT_SATISFIABLE = 416;

export const VIDEO_ERROR_CODES = {
  403: 'gone',
  409: 'job_failed',
  410: 'gone',
  // The transfer deletes its partial file, so the next attempt starts at offset 0.
  [RANGE_NOT_SATISFIABLE]: 'network',
  429: 'rate_limited',
};

export const THUMBNAIL_ERROR_CODES = { 401: 'unauthorized', 404: 'not_found' };

export function createStatusError(status, errorCodesByStatus) {
  const code = errorCodesByStatus[status] ?? 'server_error';
  return new AppError(code, `The file request returned HTTP ${status}.`, { status });
}
