import { PLAYLIST, VIDEOS } from './catalog.js';
import { FORMATS } from './formats.js';

export function renderPage({ title, head = '', body = '' }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<meta property="og:title" content="${title}">
${head}
<style>body { font-family: sans-serif; max-width: 40rem; margin: 2rem auto } img { width: 100% }</style>
</head>
<body><h1 dir="auto">${title}</h1>${body}</body>
</html>`;
}

export function renderIndexPage(links) {
  const listItems = Object.entries(links).map(
    ([name, link]) => `<li><a href="${link}">${name}</a></li>`,
  );
  return renderPage({ title: 'Sample videos', body: `<ul>${listItems.join('')}</ul>` });
}

export function renderVideoMetadata(properties) {
  const videoObject = { '@context': 'https://schema.org', '@type': 'VideoObject', ...properties };
  return `<script type="application/ld+json">${JSON.stringify(videoObject)}</script>`;
}

export function renderWatchPage({ title, format }, mediaUrl) {
  const { fileName, durationSec } = FORMATS[format];
  const thumbnailUrl = `${mediaUrl}/poster.jpg`;
  const metadata = renderVideoMetadata({
    name: title,
    thumbnailUrl,
    duration: `PT${durationSec}S`,
    contentUrl: `${mediaUrl}/${fileName}`,
  });
  return renderPage({
    title,
    head: `<meta property="og:image" content="${thumbnailUrl}">${metadata}`,
    body: `<img src="${thumbnailUrl}" alt=""><p>Paste this page's address into Stowreel.</p>`,
  });
}

export function renderPlaylistFeed(origin) {
  const feedItems = PLAYLIST.slugs.map(
    (slug) => `<item>
<title>${VIDEOS[slug].title}</title>
<link>${origin}/watch/${slug}</link>
<itunes:image href="${origin}/media/${slug}/poster.jpg"/>
<itunes:duration>${FORMATS[VIDEOS[slug].format].durationSec}</itunes:duration>
</item>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd">
<channel><title>${PLAYLIST.title}</title>${feedItems.join('')}</channel>
</rss>`;
}
