import { MAX_PAGE_ITEMS } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { isInputRejection } from '../../tools/runTool.js';
import { runYtDlp } from '../../tools/runYtDlp.js';
import { classifyExtractorError } from './extractorErrors.js';

function buildArguments({ url, item }) {
  return [
    '--dump-single-json',
    '--no-playlist',
    ...(item ? [] : ['--flat-playlist']),
    ...['--playlist-items', item ? String(item) : `1:${MAX_PAGE_ITEMS}`],
    // Formats are selected here. yt-dlp's own selection must neither fail nor make requests.
    ...['--format', 'best*/all', '--no-check-formats'],
    ...['--', url],
  ];
}

function convertToolError(error) {
  if (error.isOutputTooLarge) {
    return createSourceError('too_large', 'The output of yt-dlp exceeds its size limit.');
  }
  return isInputRejection(error) ? classifyExtractorError(error.stderr) : error;
}

/**
 * Returns yt-dlp's reply for `url`. For a page of several videos that is the entry `item` in full,
 * or without `item` a list of the first entries, which may be only references.
 */
export async function runExtractor({ url, item, proxyUrl, signal }) {
  const { stdout } = await runYtDlp(buildArguments({ url, item }), { proxyUrl, signal }).catch(
    (error) => {
      throw convertToolError(error);
    },
  );
  try {
    return JSON.parse(stdout);
  } catch {
    // The SyntaxError quotes the output, so it is not kept as the cause.
    throw new Error('The output of yt-dlp is not JSON.');
  }
}
