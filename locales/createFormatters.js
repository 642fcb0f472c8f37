import { getLayoutDirection } from './languages.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_BYTES = 10_000;
const RIGHT_TO_LEFT_MARK = '\u200F';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns functions that write values in the conventions of `language`, a tag such as ar-EG. */
export function createFormatters({ language, t }) {
  const isRightToLeft = getLayoutDirection(language) === 'rtl';
  // A middle dot resembles the Arabic zero. The mark keeps adjacent Latin parts in separate runs.
  const detailSeparator = isRightToLeft ? ` ${RIGHT_TO_LEFT_MARK}– ` : ' · ';
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const smallSizeFormat = new Intl.NumberFormat(language, { maximumSignificantDigits: 2 });
  const twoDigitFormat = new Intl.NumberFormat(language, { minimumIntegerDigits: 2 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const dayFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const clockFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });

  /** Stops right-to-left text from reordering digits and Latin letters, as in 7:10 PM. */
  function isolateText(text) {
    return isRightToLeft ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE : text;
  }

  return {
    formatNumber: (value) => integerFormat.format(value),

    /** Rounds down, so that 100% means finished. */
    formatPercent: (fraction) => percentFormat.format(Math.floor(fraction * 100) / 100),

    formatDay: (timestamp) => dayFormat.format(new Date(timestamp)),

    formatClockTime: (timestamp) => isolateText(clockFormat.format(new Date(timestamp))),

    formatSize(byteCount) {
      const shownByteCount = byteCount > 0 ? Math.max(byteCount, MIN_SHOWN_BYTES) : 0;
      const megabytes = shownByteCount / BYTES_PER_MEGABYTE;
      const sizeFormat = megabytes < 10 ? smallSizeFormat : integerFormat;
      return t('common.megabytes', { size: sizeFormat.format(megabytes) });
    },

    /** Returns m:ss or h:mm:ss, or null when `durationSec` is 0 (unknown). */
    formatVideoDuration(durationSec) {
      if (!durationSec) return null;
      const hours = Math.floor(durationSec / 3600);
      const minutes = Math.floor(durationSec / 60) % 60;
      const seconds = durationSec % 60;
      const [firstPart, ...paddedParts] = hours ? [hours, minutes, seconds] : [minutes, seconds];
      return [
        integerFormat.format(firstPart),
        ...paddedParts.map((part) => twoDigitFormat.format(part)),
      ].join(':');
    },

    /** Returns the real height, such as 1080p, or the quality's name when `height` is unknown. */
    formatQuality({ quality, height }) {
      if (height) return `${height}p`;
      return quality === 'best' ? t('common.bestQuality') : quality;
    },

    /** Takes a host name or an e-mail address. */
    formatAddress: isolateText,

    formatDetails: (parts) => parts.filter(Boolean).join(detailSeparator),
  };
}
