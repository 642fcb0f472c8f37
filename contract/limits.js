export const DAILY_DOWNLOAD_LIMIT = 10;
export const CONCURRENT_DOWNLOAD_LIMIT = 2;
export const JOB_LIFETIME_MS = 24 * 60 * 60 * 1000;
export const JOB_POLL_INTERVAL_SEC = 2;
export const API_TIMEOUT_MS = 15_000;

export const MAX_LINK_LENGTH = 2048;
export const MAX_TITLE_LENGTH = 500;
export const MAX_FILE_STEM_BYTES = 120;
export const MAX_PAGE_ITEMS = 20;

export const MAX_VIDEO_DURATION_SEC = 6 * 60 * 60;
export const MAX_VIDEO_BYTES = 16 * 1024 ** 3;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const EMAIL_CODE_LENGTH = 8;

export const MAX_HISTORY_BATCH_ENTRIES = 200;
export const MAX_HISTORY_BATCH_BYTES = 2 * 1024 ** 2;
export const MAX_HISTORY_ENTRIES = 100_000;
export const MAX_HISTORY_THUMBNAIL_BYTES = 200 * 1024;
