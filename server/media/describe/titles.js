import { unescape as decodePercentEscapes } from 'node:querystring';
import { MAX_TITLE_LENGTH } from '@stowreel/contract';

const UNINFORMATIVE_NAME = /^(master|index|playlist|manifest)?$/i;
const FILE_EXTENSION = /\.[a-z\d]{2,4}$/i;

const graphemeSegmenter = new Intl.Segmenter();

/** Returns `text` as one well-formed line of at most MAX_TITLE_LENGTH UTF-16 units. */
export function cleanTitle(text) {
  const line = String(text ?? '')
    .replace(/\p{Surrogate}|\0/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (line.length <= MAX_TITLE_LENGTH) return line;
  const firstExcludedGrapheme = graphemeSegmenter.segment(line).containing(MAX_TITLE_LENGTH);
  return line.slice(0, firstExcludedGrapheme.index).trimEnd();
}

function readDispositionFileName(contentDisposition) {
  const encodedName = contentDisposition.match(/filename\*=utf-8'[^']*'([^;]+)/i)?.[1];
  if (encodedName) return decodePercentEscapes(encodedName);
  const [, quotedName, bareName] =
    contentDisposition.match(/filename=(?:"([^"]*)"|([^;]+))/i) ?? [];
  return Buffer.from(quotedName ?? bareName ?? '', 'latin1').toString();
}

/** The title of a link that has no page: its file name, or else its directory's name. */
export function deriveFileTitle({ url, contentDisposition = '' }) {
  const pathNames = new URL(url).pathname.split('/').map((name) => decodePercentEscapes(name));
  return [...pathNames, readDispositionFileName(String(contentDisposition))]
    .map((name) => name.replace(FILE_EXTENSION, ''))
    .findLast((name) => !UNINFORMATIVE_NAME.test(name));
}
