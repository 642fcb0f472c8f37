import { AppError, MAX_PAGE_ITEMS } from '@stowreel/contract';
import readProcessUsage from 'pidusage';
import { createSourceError } from '../../../network/sourceErrors.js';
import { isInputRejection } from '../../tools/runTool.js';
import { runYtDlp } from '../../tools/runYtDlp.js';
import { classifyExtractorError } from './extractorErrors.js';

const MEMORY_POLL_INTERVAL_MS = 250;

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

/** yt-dlp reads a page of any size into memory, and has no option to limit that. */
function watchMemory({ subprocess, maxMemoryBytes, controller }) {
  const timer = setInterval(async () => {
    const options = { maxage: 2 * MEMORY_POLL_INTERVAL_MS };
    // Fails when the process has just exited.
    const usage = await readProcessUsage(subprocess.pid, options).catch(() => null);
    if (usage?.memory > maxMemoryBytes) {
      const message = `yt-dlp exceeded ${maxMemoryBytes} bytes of memory.`;
      controller.abort(createSourceError('too_large', message));
    }
  }, MEMORY_POLL_INTERVAL_MS);
  subprocess.once('exit', () => clearInterval(timer));
}

function parseReply(stdout) {
  try {
    return JSON.parse(stdout);
  } catch {
    // The SyntaxError quotes the output, so it must not reach a log.
    return null;
  }
}

/** When only some entries of a page fail, yt-dlp exits with 1 and still prints the others. */
function recoverPartialReply(error) {
  if (error.isOutputTooLarge) {
    throw createSourceError('too_large', 'The output of yt-dlp exceeds its size limit.');
  }
  if (!isInputRejection(error)) throw error;
  const reply = parseReply(error.stdout);
  if (!reply?.entries?.some(Boolean)) throw classifyExtractorError(error.stderr);
  return reply;
}

/**
 * Returns yt-dlp's reply for `url`. For a page of several videos that is the entry `item` in full,
 * or without `item` a list of the first entries, which may be only references.
 */
export async function runExtractor({ url, item, proxyUrl, maxMemoryBytes, signal }) {
  const controller = new AbortController();
  const reply = await runYtDlp(buildArguments({ url, item }), {
    proxyUrl,
    signal: AbortSignal.any([signal, controller.signal]),
    onSpawn: (subprocess) => watchMemory({ subprocess, maxMemoryBytes, controller }),
  }).then(({ stdout }) => parseReply(stdout), recoverPartialReply);
  if (!reply) throw new AppError('unsupported_site', 'yt-dlp printed no reply.');
  return reply;
}
