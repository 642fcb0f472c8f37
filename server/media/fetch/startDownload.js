import { setTimeout as sleep } from 'node:timers/promises';
import { downloadFile } from './downloadFile.js';
import { downloadSegments } from './downloadSegments.js';
import { downloadWithYtDlp } from './downloadWithYtDlp.js';
import { GrowingFile } from './GrowingFile.js';
import { assertFileNotTruncated } from './inspectSegment.js';

const MAX_AVAILABILITY_DELAY_MS = 120_000;

async function downloadSingleFile(options) {
  const { filePath } = options.file;
  await downloadFile(options);
  await assertFileNotTruncated({ filePath, signal: options.session.signal });
  return { periodPaths: [filePath] };
}

const DOWNLOADERS = {
  file: downloadSingleFile,
  hls: downloadSegments,
  fragments: downloadSegments,
  extractor: downloadWithYtDlp,
};

async function downloadStream(options) {
  const { session, stream, file, onProgress } = options;
  const delayMs = Math.min((stream.availableAt ?? 0) - Date.now(), MAX_AVAILABILITY_DELAY_MS);
  if (delayMs > 0) await sleep(delayMs, null, { signal: session.signal });
  const result = await DOWNLOADERS[stream.delivery](options);
  file.markComplete();
  onProgress(1);
  return result;
}

/**
 * Starts to download `stream` in `session`. `usesRanges: false` reads a file in one request, and
 * `expectedBytes` scales `onProgress` where the site states no length. Returns:
 * - `completion`: resolves to `{ periodPaths, manifestDurationSec?, hasMixedVideoParameters? }`,
 *   with one file for each period, a run of continuous timestamps.
 * - `head`: resolves to the stream's first bytes, or to null if `file` will not contain all of it.
 * - `file`: the GrowingFile that receives the stream.
 */
export function startDownload(options) {
  const file = new GrowingFile(options.session.createFilePath());
  let onHead;
  const head = new Promise((resolve) => {
    onHead = resolve;
  });
  const download = downloadStream({ ...options, file, onHead });
  return { file, head, completion: download.finally(() => onHead(null)) };
}
