// The code points of zero in Arabic, Urdu and Devanagari, each followed by one to nine.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966];
const LOCAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g;

export function convertToAsciiDigits(text) {
  return text.replace(LOCAL_DIGITS, (digit) => {
    const codePoint = digit.codePointAt(0);
    return String(codePoint - ZERO_CODE_POINTS.find((zero) => codePoint <= zero + 9));
  });
}
