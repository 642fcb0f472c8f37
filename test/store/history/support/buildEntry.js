const FIRST_SAVE_MS = Date.parse('2026-03-01T12:00:00.000Z');

/** Indexes that differ by a multiple of 256 give ids under the same storage key. */
export function buildEntryId(index) {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

/** Returns the argument of `recordSave`. A higher `index` is saved later. */
export function buildEntry(index, overrides = {}) {
  return {
    id: buildEntryId(index),
    userId: '11111111-1111-4111-8111-111111111111',
    sourceUrl: `https://videos.test/watch/${index}`,
    site: 'videos.test',
    item: null,
    videoKey: `videos.test:${index}`,
    title: `Video ${index}`,
    quality: '720p',
    height: 720,
    durationSec: 65,
    sizeBytes: 5_000_000,
    galleryAssetId: `asset-${index}`,
    savedAt: new Date(FIRST_SAVE_MS + index * 60_000).toISOString(),
    ...overrides,
  };
}
