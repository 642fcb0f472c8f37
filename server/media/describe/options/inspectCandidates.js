import { QUALITIES } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { getHeight } from '../format.js';
import { rankFormatPairs } from './selectFormats.js';

const MAX_UNSIZED_FORMATS_PER_ROUND = 8;
const MAX_ROUND_COUNT = 12;

function isPortrait({ video }) {
  return video?.displayWidth > 0 && video.displayWidth < video.displayHeight;
}

/** Formats that cannot be ranked yet. In a portrait video, a height alone is the longer side. */
function listUnsizedFormats(formats) {
  const needsWidth = formats.some(isPortrait);
  return formats.filter(
    (format) => format.video && (getHeight(format) === 0 || (needsWidth && !format.video.width)),
  );
}

function listPendingFormats(formats) {
  const isPending = (format) => format && !format.isInspected && !format.rejection;
  const selectedFormats = QUALITIES.flatMap((quality) => {
    const [bestPair] = rankFormatPairs(formats, quality);
    return [bestPair?.videoFormat, bestPair?.audioFormat];
  });
  return new Set([
    ...selectedFormats.filter(isPending),
    ...listUnsizedFormats(formats).filter(isPending).slice(-MAX_UNSIZED_FORMATS_PER_ROUND),
  ]);
}

/**
 * Inspects the formats that the options would use, all at once. The findings can change the
 * selection, so this repeats until it is stable, which usually takes one round.
 */
export async function inspectCandidates(declaredFormats, inspector) {
  let formats = await inspector.markOriginalLanguage(declaredFormats);
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    const pendingFormats = listPendingFormats(formats);
    if (pendingFormats.size === 0) return formats;
    const results = formats.map((format) =>
      pendingFormats.has(format) ? inspector.inspectFormat(format) : format,
    );
    formats = (await Promise.all(results)).flat();
  }
  throw (
    formats.find(({ rejection }) => rejection)?.rejection ??
    createSourceError('too_large', `No selection was stable after ${MAX_ROUND_COUNT} rounds.`)
  );
}
