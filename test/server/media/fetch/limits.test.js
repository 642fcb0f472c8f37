import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import {
  buildExtractorInfo,
  buildStream,
  startTestProducer,
} from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

const TOO_LARGE = { code: 'unsupported_site', reason: 'too_large' };
const UNREACHABLE = { code: 'server_error', reason: 'source_unreachable' };

function produceFromRoute(route, { limits, delivery = 'file' }) {
  const url = `${source.mount({ routes: { 'clip.mp4': route } }).baseUrl}/clip.mp4`;
  const video = buildStream(url, { delivery, extractorInfo: buildExtractorInfo({ url }) });
  return produceVideo({ video }, { limits });
}

function* generateEndlessBytes() {
  for (;;) yield Buffer.alloc(64 * 1024);
}

function sendEndlessBody({ response }) {
  Readable.from(generateEndlessBytes()).pipe(response);
}

function dripBody({ response }) {
  const timer = setInterval(() => response.write('x'), 10);
  response.on('close', () => clearInterval(timer));
}

test('a declared length over 16 GiB is refused before its body is read', async () => {
  const route = ({ response }) => response.writeHead(200, { 'content-length': 2 ** 35 }).write('x');
  await assert.rejects(produceFromRoute(route, {}), TOO_LARGE);
});

for (const delivery of ['file', 'extractor']) {
  test(`a source that never ends stops at the byte limit (${delivery} delivery)`, async () => {
    const limits = { maxReceivedBytes: 1024 ** 2 };
    await assert.rejects(produceFromRoute(sendEndlessBody, { limits, delivery }), TOO_LARGE);
  });

  test(`a source that drips fails (${delivery} delivery)`, async () => {
    const limits = { throughputWindowMs: 100 };
    await assert.rejects(produceFromRoute(dripBody, { limits, delivery }), UNREACHABLE);
  });
}

test('a source that stalls fails', async () => {
  const route = ({ response }) => response.write(Buffer.alloc(100_000));
  const limits = { throughputWindowMs: 100 };
  await assert.rejects(produceFromRoute(route, { limits }), UNREACHABLE);
});

test('a source that stays above the minimum throughput stops at the download timeout', async () => {
  const limits = { minBytesPerWindow: 0, downloadTimeoutMs: 100 };
  await assert.rejects(produceFromRoute(dripBody, { limits }), UNREACHABLE);
});

test('a site that always answers 429 is reported as blocking the server', async () => {
  const route = ({ response }) => response.writeHead(429).end();
  await assert.rejects(produceFromRoute(route, {}), { reason: 'source_blocked' });
});
