import { readdirSync, statSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createSourceError, createStatusError } from '../../network/sourceErrors.js';
import { isInputRejection } from '../tools/runTool.js';
import { runYtDlp } from '../tools/runYtDlp.js';
import { MAX_CONNECTIONS } from './createConnectionQueue.js';
import { assertFileNotTruncated } from './inspectSegment.js';
import { splitPeriods } from './splitPeriods.js';
import { watchThroughput } from './watchThroughput.js';

const INFO_NAME = 'info.json';
const OUTPUT_NAME = 'stream';
const POLL_INTERVAL_MS = 250;
const DOWNLOAD_ARGUMENTS = [
  ...['--load-info-json', INFO_NAME, '--format', 'best*', '--output', `output/${OUTPUT_NAME}`],
  ...['--downloader', 'native', '--concurrent-fragments', String(MAX_CONNECTIONS)],
  // By default yt-dlp skips a missing fragment and exits with code 0.
  ...['--abort-on-unavailable-fragments', '--retries', '3', '--fragment-retries', '3'],
  ...['--fixup', 'never', '--no-check-formats', '--quiet', '--no-warnings'],
];

/** Fragment files are deleted while the directory is being measured. */
function measureDirectory(directory) {
  return readdirSync(directory)
    .map((name) => statSync(path.join(directory, name), { throwIfNoEntry: false })?.size ?? 0)
    .reduce((sum, size) => sum + size, 0);
}

/** Applies the session's byte and throughput limits to what yt-dlp writes into `directory`. */
function superviseDownload({ session, directory, onBytes }) {
  const controller = new AbortController();
  let byteCount = 0;

  function countNewBytes() {
    const newByteCount = Math.max(measureDirectory(directory) - byteCount, 0);
    byteCount += newByteCount;
    session.countBytes(newByteCount);
    onBytes(byteCount);
  }

  const timer = setInterval(() => {
    try {
      countNewBytes();
    } catch (error) {
      controller.abort(error);
    }
  }, POLL_INTERVAL_MS);
  const stopWatching = watchThroughput({
    limits: session.limits,
    getByteCount: () => byteCount,
    onStall: (error) => controller.abort(error),
  });

  return {
    signal: AbortSignal.any([session.signal, controller.signal]),
    countNewBytes,
    stop() {
      clearInterval(timer);
      stopWatching();
    },
  };
}

function convertYtDlpError(error) {
  if (!isInputRejection(error)) return error;
  if (/\bDRM\b/.test(error.stderr)) return createSourceError('drm', 'yt-dlp reported DRM.');
  const refusalStatus = /HTTP Error (401|403|429|451)/.exec(error.stderr)?.[1];
  if (refusalStatus) return createStatusError(Number(refusalStatus));
  return createSourceError('damaged', 'yt-dlp could not download the stream.', { cause: error });
}

/** Has yt-dlp download a stream that needs more than plain GET requests. */
export async function downloadWithYtDlp({ session, stream, expectedBytes, onProgress }) {
  const cwd = session.createFilePath();
  const directory = path.join(cwd, 'output');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(cwd, INFO_NAME), JSON.stringify(stream.extractorInfo));

  const supervisor = superviseDownload({
    session,
    directory,
    onBytes: (byteCount) => expectedBytes && onProgress(byteCount / expectedBytes),
  });
  try {
    const { proxyUrl } = session.network;
    await runYtDlp(DOWNLOAD_ARGUMENTS, { proxyUrl, cwd, signal: supervisor.signal });
    supervisor.countNewBytes();
  } catch (error) {
    throw convertYtDlpError(error);
  } finally {
    supervisor.stop();
  }
  const filePath = path.join(directory, OUTPUT_NAME);
  await assertFileNotTruncated({ filePath, signal: session.signal });
  return { periodPaths: await splitPeriods({ session, filePath }) };
}
