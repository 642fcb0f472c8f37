const FIRST_LETTER = /\p{L}/u;
// Hebrew to Arabic Extended-A, the presentation forms, and the right-to-left supplementary blocks.
const RIGHT_TO_LEFT_LETTER =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Returns the direction of the first letter in `text`, or null when it has no letter. */
export function detectTextDirection(text) {
  const [letter] = text.match(FIRST_LETTER) ?? [];
  if (!letter) return null;
  return RIGHT_TO_LEFT_LETTER.test(letter) ? 'rtl' : 'ltr';
}
