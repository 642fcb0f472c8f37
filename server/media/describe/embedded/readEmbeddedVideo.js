import { fetchLinkHead, readDirectVideo } from '../direct/readDirectLink.js';
import { parsePage } from './parsePage.js';

const MAX_URLS_PER_PAGE = 4;
// The link's page, and the iframes in it.
const MAX_PAGE_DEPTH = 2;

/**
 * Finds the videos that yt-dlp misses in a page: one in an iframe, a manifest that needs a Referer
 * and a DASH manifest of byte ranges. `pageHead` is a result of `fetchLinkHead`. Resolves to the
 * first such video, or to null.
 */
export async function readEmbeddedVideo({ network, pageHead, signal, depth = 1 }) {
  if (depth > MAX_PAGE_DEPTH) return null;
  const { url: pageUrl, headers, cookies } = pageHead.response;
  const contentType = headers['content-type'];
  const page = parsePage({ bytes: pageHead.bytes, contentType, url: pageUrl });

  for (const url of [...page.videoUrls, ...page.iframeUrls].slice(0, MAX_URLS_PER_PAGE)) {
    const stream = { url, headers: { referer: pageUrl }, cookies };
    const head = await fetchLinkHead({ network, stream, signal });
    if (!head) continue;
    const video =
      (await readDirectVideo({ network, head, signal })) ??
      (await readEmbeddedVideo({ network, pageHead: head, signal, depth: depth + 1 }));
    if (video) return { ...video, title: page.title.trim() || video.title };
  }
  return null;
}
