import { MAX_HISTORY_ENTRIES } from '@stowreel/contract';

export const ACCOUNT_LIMITS = {
  // Per IPv4 address or IPv6 /56.
  guestsPerHour: 300,
  signUpsPerHour: 300,
  failedSignInsPerHour: 300,
  codeRequestsPerHour: 300,
  supportMessagesPerHour: 20,
  thumbnailUploadsPerDay: 50_000,
  // Per e-mail address.
  codeMailsPerHour: 5,
  // Per account.
  maxHistoryEntries: MAX_HISTORY_ENTRIES,
  // Per process.
  maxQueuedPasswordChecks: 500,
};
