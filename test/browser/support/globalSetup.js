import { servePreview } from './servePreview.js';

/** Exports the preview once per run, unless PREVIEW_URL names one that is already served. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;
  const preview = await servePreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
