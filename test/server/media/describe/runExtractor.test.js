import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runExtractor } from '../../../../server/media/describe/extractor/runExtractor.js';

const standInDirectory = path.join(import.meta.dirname, 'support', 'playlistSite');
process.env.PATH = [standInDirectory, process.env.PATH].join(path.delimiter);

test('a link to a video inside a playlist means that video', async () => {
  const reply = await runExtractor({
    url: 'https://videos.test/watch?v=linked&list=1',
    proxyUrl: 'http://proxy.test',
    signal: new AbortController().signal,
  });
  assert.equal(reply.id, 'linked');
});
