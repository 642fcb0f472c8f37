import { after, before, describe } from 'node:test';
import { startSampleSite } from '../../dev/site/startSampleSite.js';
import { startTestServer } from '../server/support/startTestServer.js';
import { defineAccountTests } from './suite/accounts.js';
import { defineHistoryTests } from './suite/history.js';
import { defineJobTests } from './suite/jobs.js';
import { defineResolveTests } from './suite/resolve.js';
import { startMemoryServer } from './support/startMemoryServer.js';

async function startRealTarget() {
  const site = await startSampleSite();
  const server = await startTestServer({ environment: { FETCH_ALLOW: site.host } });
  return {
    url: server.url,
    links: {
      video: site.links.direct,
      protected: site.links.protected,
      unsupported: site.links.noVideo,
    },
    close: () => Promise.all([server.close(), site.close()]),
  };
}

async function startMemoryTarget() {
  return {
    ...(await startMemoryServer()),
    links: {
      video: 'https://clips.test/video',
      protected: 'https://clips.test/protected',
      unsupported: 'https://clips.test/unsupported',
    },
  };
}

const TARGETS = { 'real server': startRealTarget, 'in-memory server': startMemoryTarget };

for (const [name, startTarget] of Object.entries(TARGETS)) {
  describe(name, () => {
    const target = {};
    before(async () => Object.assign(target, await startTarget()));
    after(() => target.close());

    describe('accounts', () => defineAccountTests(target));
    describe('resolve', () => defineResolveTests(target));
    describe('jobs', () => defineJobTests(target));
    describe('history', () => defineHistoryTests(target));
  });
}
