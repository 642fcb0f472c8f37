import { convertToAsciiDigits } from '@stowreel/contract';

// Listed by block, because \p{M} would also remove the vowel signs that spell Devanagari words.
const LATIN_ACCENTS = /[\u0300-\u036F]/g;
const ARABIC_MARKS_AND_TATWEEL = /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u0640]/g;
const INVISIBLE_CHARACTERS = /\p{Cf}|\uFE0F/gu;

// Variants that Unicode does not decompose, and that keyboards type differently.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u0671': '\u0627', // Alef wasla to alef.
  '\u0649': '\u064A', // Alef maksura to yeh.
  '\u06CC': '\u064A', // Farsi yeh to yeh.
  '\u06A9': '\u0643', // Keheh to kaf.
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

const searchTextCache = new WeakMap();

function foldText(text) {
  return convertToAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(ARABIC_MARKS_AND_TATWEEL, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter]);
}

/** Returns the folded title and site of `entry`, computed once per entry object. */
export function getSearchText(entry) {
  if (!searchTextCache.has(entry)) {
    searchTextCache.set(entry, foldText(`${entry.title.trim()}\n${entry.site}`));
  }
  return searchTextCache.get(entry);
}

/** A video saved as Best at 720 lines has a 720p badge, so it matches both filters. */
function hasQuality(entry, quality) {
  return entry.quality === quality || `${entry.height}p` === quality;
}

/** Keeps the entries that contain every word of `query`. A null `site` or `quality` means any. */
export function filterEntries(entries, { query, site, quality }) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return entries.filter(
    (entry) =>
      (!site || entry.site === site) &&
      (!quality || hasQuality(entry, quality)) &&
      words.every((word) => getSearchText(entry).includes(word)),
  );
}

/** Returns the distinct sites of `entries`, most frequent first. */
export function listSites(entries) {
  const countsBySite = new Map();
  for (const { site } of entries) countsBySite.set(site, (countsBySite.get(site) ?? 0) + 1);
  return [...countsBySite].sort((first, second) => second[1] - first[1]).map(([site]) => site);
}
