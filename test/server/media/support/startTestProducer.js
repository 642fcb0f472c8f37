import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createProducer } from '../../../../server/media/produceVideo.js';
import { createNetwork } from '../../../../server/network/createNetwork.js';
import { startSourceServer } from './startSourceServer.js';

/** A plan's stream for `url`: HLS if it is a playlist, otherwise a single file. */
export function buildStream(url, fields) {
  return { delivery: url.endsWith('.m3u8') ? 'hls' : 'file', url, ...fields };
}

/** What `yt-dlp --load-info-json` needs to download `format`. */
export function buildExtractorInfo(format) {
  return {
    id: 'clip',
    title: 'Clip',
    extractor: 'generic',
    extractor_key: 'Generic',
    ext: 'mp4',
    ...format,
  };
}

/** A description whose only option is `best`, with `plans` or else one plan of the other fields. */
export function buildDescription({ title = 'Clip', sizeBytes = 0, describedAt, plans, ...plan }) {
  const needsConversion = Boolean(plan.videoBitrate);
  return {
    sourceUrl: 'https://videos.test/clip',
    videoKey: 'videos.test:clip',
    title,
    describedAt: describedAt ?? Date.now(),
    options: [
      { quality: 'best', available: true, sizeBytes, needsConversion, plans: plans ?? [plan] },
    ],
  };
}

/** Starts a loopback `source` site and the real producer, which may fetch only from it. */
export async function startTestProducer() {
  const source = await startSourceServer();
  const network = await createNetwork({ fetchAllow: [source.host] });
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'stowreel-producer-'));

  function createTestProducer({ describeVideo, limits }) {
    const logger = { warn() {} };
    return createProducer({
      network,
      describeVideo,
      logger,
      limits: { retryDelayMs: 1, ...limits },
    });
  }

  function createWorkDirectory() {
    return mkdtemp(path.join(rootDirectory, 'job-'));
  }

  /** Produces `buildDescription(fields)`. By default, describing again gives the same result. */
  async function produceVideo(fields, { describeVideo, limits, producer, ...jobOptions } = {}) {
    const description = buildDescription(fields);
    const parts = { describeVideo: describeVideo ?? (async () => description), limits };
    return (producer ?? createTestProducer(parts)).produceVideo({
      description,
      quality: 'best',
      workDirectory: await createWorkDirectory(),
      signal: new AbortController().signal,
      onProgress() {},
      ...jobOptions,
    });
  }

  /** Serves the file at `clipPath` and resolves to the path of the MP4 produced from it. */
  async function produceFromFile(clipPath, fields) {
    const video = buildStream(source.mountFile(clipPath).url);
    return (await produceVideo({ video, ...fields })).filePath;
  }

  async function close() {
    await Promise.all([network.close(), source.close()]);
    await rm(rootDirectory, { recursive: true });
  }

  return { source, createTestProducer, createWorkDirectory, produceVideo, produceFromFile, close };
}
