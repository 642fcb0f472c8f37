import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { createMedia } from '../../../../../server/media/index.js';
import { startSourceServer } from '../../support/startSourceServer.js';

// A loaded machine must not turn a slow test into a timeout.
const GENEROUS_TIMEOUTS = {
  resolveTimeoutMs: 120_000,
  inspectTimeoutMs: 60_000,
  maxQueueWaitMs: 60_000,
};

/** Starts a loopback `source` site and the real `media`, and stops both after the test file. */
export async function startTestMedia() {
  const source = await startSourceServer();
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'stowreel-describe-'));
  const openResources = [source];
  after(async () => {
    await Promise.all(openResources.map((resource) => resource.close()));
    await rm(scratchDirectory, { recursive: true, force: true });
  });

  async function createTestMedia({ limits, ...overrides } = {}) {
    const testMedia = await createMedia({
      fetchAllow: [source.host],
      scratchDirectory,
      logger: { warn() {} },
      limits: { ...GENEROUS_TIMEOUTS, ...limits },
      ...overrides,
    });
    openResources.push(testMedia);
    return testMedia;
  }

  const media = await createTestMedia();

  /** Serves the file at `filePath`, through `route` if given, and describes it. */
  async function describeFile(filePath, route) {
    return media.describeVideo({ url: source.mountFile(await filePath, route).url });
  }

  /** Mounts `site`, which is `{directory, routes}`, and describes its file `name`. */
  function describeSite(name, site) {
    return media.describeVideo({ url: `${source.mount(site).baseUrl}/${name}` });
  }

  return { source, media, scratchDirectory, createTestMedia, describeFile, describeSite };
}

/** The heights of Best, 720p and 480p, with null for an option that is not available. */
export function listHeights({ options }) {
  return options.map(({ available, height }) => (available ? height : null));
}
