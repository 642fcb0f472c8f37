import { MAX_LINK_LENGTH } from './limits.js';

// Messengers and mail clients insert these to wrap long lines.
const LINE_BREAK_HINTS = /[\u00AD\u200B\u2060\uFEFF]/g;
const LINK_CANDIDATES =
  /https?:\/\/[^\s<>"`\p{Cc}\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069\uFFFC]+/giu;
const PUNCTUATION_OR_EMOJI = /[\p{P}\p{Extended_Pictographic}～]/u;
const WORD_PUNCTUATION = /[\p{Pd}·・’]/u;
const TRAILING_PUNCTUATION = ".,;:!?'*·・’–—";
// URL parsers disagree on the host of an authority that contains a backslash, so it is invalid.
const SCHEME_AND_AUTHORITY = /^(https?:\/\/)(?![^/?#]*\\)([^/?#]*@)?([^/?#]+)/i;
const CLOSING_BRACKETS = { '(': ')', '[': ']', '{': '}' };

/** Chinese, Japanese and Arabic text can continue after its punctuation without a space. */
function cutAtProsePunctuation(text) {
  const characters = Array.from(text);
  const endIndex = characters.findIndex(
    (character) =>
      character > '\x7F' &&
      PUNCTUATION_OR_EMOJI.test(character) &&
      !WORD_PUNCTUATION.test(character),
  );
  return endIndex === -1 ? text : characters.slice(0, endIndex).join('');
}

function cutAtUnbalancedBracket(text) {
  const openIndexes = [];
  for (let index = 0; index < text.length; index += 1) {
    const character = text[index];
    if (character in CLOSING_BRACKETS) {
      openIndexes.push(index);
    } else if (character === CLOSING_BRACKETS[text[openIndexes.at(-1)]]) {
      openIndexes.pop();
    } else if (')]}'.includes(character)) {
      return text.slice(0, openIndexes[0] ?? index);
    }
  }
  return text.slice(0, openIndexes[0]);
}

function trimTrailingPunctuation(text) {
  let endIndex = text.length;
  while (TRAILING_PUNCTUATION.includes(text[endIndex - 1])) endIndex -= 1;
  return text.slice(0, endIndex);
}

function lowerCaseSchemeAndHost(link) {
  return link.replace(
    SCHEME_AND_AUTHORITY,
    (_match, scheme, credentials = '', host) =>
      scheme.toLowerCase() + credentials + host.toLowerCase(),
  );
}

/** Returns the first http(s) link in typed, pasted or shared text, or null without a valid one. */
export function extractLink(text) {
  for (const [candidate] of text.replace(LINE_BREAK_HINTS, '').matchAll(LINK_CANDIDATES)) {
    const link = trimTrailingPunctuation(cutAtUnbalancedBracket(cutAtProsePunctuation(candidate)));
    if (SCHEME_AND_AUTHORITY.test(link) && URL.canParse(link)) {
      return link.length <= MAX_LINK_LENGTH ? lowerCaseSchemeAndHost(link) : null;
    }
  }
  return null;
}
