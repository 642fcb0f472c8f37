import { XMLParser } from 'fast-xml-parser';
import { createSourceError } from '../../network/sourceErrors.js';

const CONTENT_PROTECTION = /<(\w{1,20}:)?ContentProtection\b/;
const SEGMENT_FILE_REFERENCE = /SegmentTemplate|\s(media|sourceURL)=/;
// These make up nearly all of a large manifest, and nothing here reads them.
const SEGMENT_ELEMENTS = /<(S|SegmentURL)\s[^<>]*\/>\s*/g;
const MAX_OUTLINE_LENGTH = 4 * 1024 ** 2;
const ISO_DURATION = /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?T(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function parseRootElement(text) {
  const outline = text.replace(SEGMENT_ELEMENTS, '');
  if (outline.length > MAX_OUTLINE_LENGTH) return null;
  try {
    return xmlParser.parse(outline).MPD?.[0] ?? null;
  } catch {
    return null;
  }
}

function parseDuration(isoDuration = '') {
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = isoDuration.match(ISO_DURATION) ?? [];
  return days * 86_400 + hours * 3600 + minutes * 60 + Number(seconds) || null;
}

/** The main role first, then any set that is not a dub or commentary, each in document order. */
function rankAdaptationSet({ Role: roleElements = [] }, index) {
  const roles = roleElements.map(({ value }) => value);
  const isSecondary = roles.some((role) => ['dub', 'description', 'commentary'].includes(role));
  const roleRank = isSecondary ? 0 : 1 + Number(roles.includes('main'));
  return roleRank + 1 / (index + 2);
}

function listRepresentations(root, period) {
  return (period?.AdaptationSet ?? []).flatMap((adaptationSet, index) =>
    (adaptationSet.Representation ?? []).map((representation) => {
      const attributes = { ...adaptationSet, ...representation };
      const ancestry = [root, period, adaptationSet, representation];
      return {
        ...attributes,
        trackType: attributes.mimeType?.split('/')[0],
        baseUrls: ancestry.flatMap((element) => element.BaseURL?.[0]['#text'] ?? []),
        languagePreference: rankAdaptationSet(adaptationSet, index),
      };
    }),
  );
}

/**
 * Reads the outline of a DASH manifest, and refuses DRM and live streams. `representations` are
 * those of the first period, with inherited attributes. Returns null if `text` is no such manifest.
 */
export function parseMpd(text) {
  if (CONTENT_PROTECTION.test(text)) {
    throw createSourceError('drm', 'The manifest has a ContentProtection element.');
  }
  const root = parseRootElement(text);
  if (!root) return null;
  if (root.type === 'dynamic') throw createSourceError('live', 'The manifest is dynamic.');
  return {
    durationSec: parseDuration(root.mediaPresentationDuration),
    hasSeveralPeriods: root.Period?.length > 1,
    hasSegmentFiles: SEGMENT_FILE_REFERENCE.test(text),
    representations: listRepresentations(root, root.Period?.[0]),
  };
}
