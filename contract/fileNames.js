import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_FILE_STEM_BYTES } from './limits.js';

const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\u2028\u2029\uFEFF\uFFFE\uFFFF]/gu;
const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const LEADING_DOTS_AND_SPACES = /^[.\s]+/;

function removeLoneSurrogates(text) {
  // Iteration yields a valid pair as one two-unit string, so a one-unit surrogate is unpaired.
  return Array.from(text)
    .filter((character) => !/^[\uD800-\uDFFF]$/.test(character))
    .join('');
}

function truncateToBytes(text, maxBytes) {
  const encoder = new TextEncoder();
  let truncatedText = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += encoder.encode(grapheme).length;
    if (byteCount > maxBytes) break;
    truncatedText += grapheme;
  }
  return truncatedText;
}

/** Returns the gallery file name for `title`, or null when no usable character remains. */
export function buildFileName(title, quality) {
  const sanitizedTitle = removeLoneSurrogates(title)
    .replace(RESERVED_CHARACTERS, '')
    .replace(DIRECTION_CONTROLS, '')
    .normalize('NFC')
    .replace(LEADING_DOTS_AND_SPACES, '');
  const stem = truncateToBytes(sanitizedTitle, MAX_FILE_STEM_BYTES).trimEnd();
  return stem ? `${stem}_${quality}.mp4` : null;
}

export function buildFallbackFileName(timestampMs) {
  return `video_${timestampMs}.mp4`;
}
