import { AppError } from '@stowreel/contract';

export const RANGE_NOT_SATISFIABLE = 416;

const ERROR_CODES_BY_STATUS = {
  403: 'gone',
  409: 'job_failed',
  410: 'gone',
  // The transfer deletes its partial file, so the next attempt starts at offset 0.
  [RANGE_NOT_SATISFIABLE]: 'network',
  429: 'rate_limited',
};

export function createStatusError(status) {
  const code = ERROR_CODES_BY_STATUS[status] ?? 'server_error';
  return new AppError(code, `The file request returned HTTP ${status}.`, { status });
}
