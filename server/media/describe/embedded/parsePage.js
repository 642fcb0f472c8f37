import { isUtf8 } from 'node:buffer';
import { Parser } from 'htmlparser2';

const CHARSET = /charset=["']?([\w-]+)/i;

function decodeHtml({ bytes, contentType }) {
  if (isUtf8(bytes)) return bytes.toString();
  const charset = `${contentType} ${bytes.toString('latin1', 0, 1024)}`.match(CHARSET)?.[1];
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch {
    // TextDecoder rejects an unknown charset.
    return bytes.toString();
  }
}

/** Returns the page's `title`, and the HTTP URLs of its videos and of its iframes. */
export function parsePage({ bytes, contentType, url: pageUrl }) {
  const page = { title: '', videoUrls: [], iframeUrls: [] };
  const urlListsByTag = new Map([
    ['video', page.videoUrls],
    ['source', page.videoUrls],
    ['iframe', page.iframeUrls],
  ]);
  let isInTitle = false;
  const parser = new Parser({
    onopentag(tagName, { src }) {
      isInTitle = tagName === 'title' && page.title === '';
      const url = src ? URL.parse(src, pageUrl) : null;
      if (/^https?:$/.test(url?.protocol)) urlListsByTag.get(tagName)?.push(url.href);
    },
    ontext(text) {
      if (isInTitle) page.title += text;
    },
    onclosetag() {
      isInTitle = false;
    },
  });
  parser.end(decodeHtml({ bytes, contentType }));
  return page;
}
