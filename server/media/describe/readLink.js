import { fetchLinkHead, readDirectVideo } from './direct/readDirectLink.js';
import { readEmbeddedVideo } from './embedded/readEmbeddedVideo.js';
import { readPage } from './extractor/readPage.js';
import { runWithTimeout } from './runWithTimeout.js';

const MEDIA_EXTENSION = /\.(m3u8|mp4|m4[av]|mov|webm|mkv|flv|3gp|ts|avi|ogv|mp3)$/i;

function buildSingleVideoResult(video) {
  return { candidates: [{ item: null, loadVideo: () => video }] };
}

/** Searches the HTML of a page in which yt-dlp found nothing. Rethrows any other `error`. */
async function readUnsupportedPage({ error, pendingHead, context }) {
  const { network, limits, signal } = context;
  const isUnsupported = error.code === 'unsupported_site' && !error.reason;
  const pageHead = isUnsupported && (await pendingHead);
  if (!pageHead) throw error;
  const video = await runWithTimeout(
    { timeoutMs: limits.inspectTimeoutMs, signal },
    (searchSignal) => readEmbeddedVideo({ network, pageHead, signal: searchSignal }),
  ).catch((searchError) => {
    // A slow iframe, such as an advertisement, does not make the page unreachable.
    if (searchError.reason !== 'source_unreachable') throw searchError;
  });
  if (!video) throw error;
  return buildSingleVideoResult(video);
}

/**
 * Reads a link directly when its bytes are media, otherwise with yt-dlp. Returns the result shape
 * of `readPage`. The extension decides only whether yt-dlp starts before the bytes have arrived.
 */
export async function readLink({ url, item, context }) {
  const { network, runExtractor, extractorQueue, limits, signal } = context;
  const extractorController = new AbortController();
  const extractorSignal = AbortSignal.any([signal, extractorController.signal]);
  const extractorOptions = {
    url,
    proxyUrl: network.proxyUrl,
    maxMemoryBytes: limits.maxExtractorMemoryBytes,
    signal: extractorSignal,
  };
  const extract = (entryItem) =>
    extractorQueue.runTask(
      () => runExtractor({ ...extractorOptions, item: entryItem }),
      extractorSignal,
      context.recordQueueWait,
    );

  const pendingHead = fetchLinkHead({ network, stream: { url }, signal });
  const readAsPage = () =>
    readPage({ item, extract }).catch((error) =>
      readUnsupportedPage({ error, pendingHead, context }),
    );

  const pendingDirectResult = pendingHead.then(async (head) => {
    const video = head && (await readDirectVideo({ network, head, signal }));
    if (!video) return null;
    extractorController.abort();
    return buildSingleVideoResult(video);
  });
  if (MEDIA_EXTENSION.test(new URL(url).pathname)) {
    return (await pendingDirectResult) ?? readAsPage();
  }

  const pendingPage = readAsPage();
  // yt-dlp's failure counts only once the link is known not to be media.
  const pendingResult = pendingDirectResult.then((directResult) => directResult ?? pendingPage);
  return Promise.race([pendingResult, pendingPage.catch(() => pendingResult)]);
}
