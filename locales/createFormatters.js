import { getLayoutDirection } from './languages.js';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_BYTES = 10_000;

/** Returns functions that write values in the conventions of `language`, a tag such as ar-EG. */
export function createFormatters({ language, t }) {
  // The right-to-left mark stops adjacent Latin parts from merging into one left-to-right run.
  const detailSeparator = getLayoutDirection(language) === 'rtl' ? ' \u200F· ' : ' · ';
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

  return {
    formatNumber: (value) => integerFormat.format(value),

    /** Rounds down, so that 100% means finished. */
    formatPercent: (fraction) => percentFormat.format(Math.floor(fraction * 100) / 100),

    formatDay: (timestamp) => dayFormat.format(new Date(timestamp)),

    formatClockTime: (timestamp) => clockFormat.format(new Date(timestamp)),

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

    formatDetails: (parts) => parts.filter(Boolean).join(detailSeparator),
  };
}
