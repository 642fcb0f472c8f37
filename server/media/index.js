import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { createNetwork } from '../network/createNetwork.js';
import { createBoundedQueue } from './describe/boundedQueue.js';
import { createDescriber } from './describe/createDescriber.js';
import { runExtractor as runYtDlpExtractor } from './describe/extractor/runExtractor.js';
import { createProducer } from './produceVideo.js';
import { createThumbnailRenderer } from './thumbnails/createThumbnailRenderer.js';

const coreCount = Math.max(availableParallelism(), 2);

const DEFAULT_LIMITS = {
  resolveTimeoutMs: 13_000,
  // For requests that only refine a result, such as measuring a format whose height is known.
  inspectTimeoutMs: 5000,
  // How long a response without a length is read to tell a live stream from a file.
  liveObservationMs: 4000,
  maxExtractorMemoryBytes: 768 * 1024 ** 2,
  // Leaves a task that has waited enough of `resolveTimeoutMs` to finish.
  maxQueueWaitMs: 6000,
  // Wider than the whole extractor queue, so that pages cannot crowd out direct links.
  describeQueue: { concurrency: 12 * coreCount, maxWaiting: 64 * coreCount },
  thumbnailQueue: { concurrency: 2 * coreCount, maxWaiting: 64 * coreCount },
  // A yt-dlp run takes about one CPU second, so a longer queue could not meet the timeout.
  extractorQueue: { concurrency: 3 * coreCount, maxWaiting: 6 * coreCount },
  ffmpegQueue: { concurrency: 2 * coreCount, maxWaiting: 64 * coreCount },
};

/** Creates everything that touches source sites: describing, thumbnails and producing the MP4. */
export async function createMedia({
  fetchAllow,
  denyHosts,
  scratchDirectory,
  logger,
  limits: limitOverrides,
  runExtractor = runYtDlpExtractor,
}) {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  await mkdir(scratchDirectory, { recursive: true });
  const network = await createNetwork({ fetchAllow, denyHosts, limits });
  const createQueue = (name) =>
    createBoundedQueue({ name, maxWaitMs: limits.maxQueueWaitMs, ...limits[name] });
  const parts = {
    network,
    runExtractor,
    scratchDirectory,
    limits,
    describeQueue: createQueue('describeQueue'),
    thumbnailQueue: createQueue('thumbnailQueue'),
    extractorQueue: createQueue('extractorQueue'),
    ffmpegQueue: createQueue('ffmpegQueue'),
  };
  const { describeVideo } = createDescriber(parts);
  const { renderThumbnail } = createThumbnailRenderer({ ...parts, describeVideo });
  const { produceVideo } = createProducer({ network, describeVideo, limits, logger });
  return { describeVideo, renderThumbnail, produceVideo, close: network.close };
}
