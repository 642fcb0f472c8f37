import { readDirectLink } from './direct/readDirectLink.js';
import { readPage } from './extractor/readPage.js';

const MEDIA_EXTENSION = /\.(m3u8|mp4|m4[av]|mov|webm|mkv|flv|3gp|ts|avi|ogv|mp3)$/i;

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
    );

  const pendingDirectResult = readDirectLink({ network, url, signal }).then((video) => {
    if (!video) return null;
    extractorController.abort();
    return { candidates: [{ item: null, loadVideo: () => video }] };
  });
  if (MEDIA_EXTENSION.test(new URL(url).pathname)) {
    return (await pendingDirectResult) ?? readPage({ item, extract });
  }

  const pendingPage = readPage({ item, extract });
  // yt-dlp's failure counts only once the link is known not to be media.
  const pendingResult = pendingDirectResult.then((directResult) => directResult ?? pendingPage);
  return Promise.race([pendingResult, pendingPage.catch(() => pendingResult)]);
}
