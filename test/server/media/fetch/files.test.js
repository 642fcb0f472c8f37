import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildPictureInput, generateClip, H264 } from '../support/generateClip.js';
import { hashVideoFrames } from '../support/inspectClip.js';
import { sendBody } from '../support/startSourceServer.js';
import { buildStream, startTestProducer } from '../support/startTestProducer.js';

const { source, produceVideo, close } = await startTestProducer();
after(close);

// Noise makes it large enough for several ranges.
const clipPath = await generateClip(
  `${buildPictureInput({ durationSec: 3 })} -vf noise=alls=80:allf=t ${H264} -qp 10
   -movflags +faststart clip.mp4`,
);
const clipHash = await hashVideoFrames(clipPath);

const isFirstRange = ({ headers }) => headers.range?.startsWith('bytes=0-');

/** Serves the clip through `route`, asserts that all of it is saved, and returns the requests. */
async function assertSavedWhole(route, streamFields) {
  const { url, requests } = source.mountFile(clipPath, route);
  const { filePath } = await produceVideo({ video: buildStream(url, streamFields) });
  assert.equal(await hashVideoFrames(filePath), clipHash);
  return requests;
}

test('ranges are requested in parallel and joined in order', async () => {
  let heldExchange;
  let requestCount = 0;
  await assertSavedWhole((exchange) => {
    requestCount += 1;
    if (requestCount === 2) heldExchange = exchange;
    else sendBody(exchange, exchange.body);
    if (requestCount === 4) sendBody(heldExchange, heldExchange.body);
  });
});

test('a site that ignores Range gets one request', async () => {
  const route = (exchange) => sendBody(exchange, exchange.body, { ignoresRange: true });
  assert.equal((await assertSavedWhole(route)).length, 1);
});

test('a response without a length is saved', async () => {
  await assertSavedWhole(({ response, body }) => response.write(body, () => response.end()));
});

test("every request carries the stream's headers and cookies", async () => {
  const requests = await assertSavedWhole(undefined, {
    headers: { Referer: 'https://videos.test/' },
    cookies: [{ setCookie: 'session=1; Path=/', url: `http://${source.host}/` }],
  });
  const sentValues = new Set(requests.map(({ headers }) => `${headers.referer} ${headers.cookie}`));
  assert.deepEqual([...sentValues], ['https://videos.test/ session=1']);
});

test("no range exceeds the site's chunk size", async () => {
  const requests = await assertSavedWhole(undefined, { chunkSizeBytes: 100_000 });
  const ranges = requests.map(({ headers }) => headers.range.match(/\d+/g));
  assert.ok(ranges.every(([first, last]) => last - first + 1 <= 100_000));
});

test('nothing is requested before the stream is available', async () => {
  const availableAt = Date.now() + 300;
  const requestTimes = [];
  const route = (exchange) => {
    requestTimes.push(Date.now());
    sendBody(exchange, exchange.body);
  };
  await assertSavedWhole(route, { availableAt: availableAt + 50 });
  assert.ok(requestTimes[0] >= availableAt);
});

test('only the range whose connection was cut is requested again', async () => {
  let cutRange;
  const requests = await assertSavedWhole((exchange) => {
    const { request, response } = exchange;
    if (!cutRange && !isFirstRange(request)) {
      cutRange = request.headers.range;
      response.end = (bytes) => response.write(bytes.subarray(0, 1000), () => response.destroy());
    }
    sendBody(exchange, exchange.body);
  });
  const ranges = requests.map(({ headers }) => headers.range);
  const repeatedRanges = ranges.filter((range, index) => ranges.indexOf(range) !== index);
  assert.deepEqual(repeatedRanges, [cutRange]);
});

test('a site that answers with the wrong range is read in one request', async () => {
  await assertSavedWhole((exchange) => {
    exchange.request.headers.range &&= 'bytes=0-262143';
    sendBody(exchange, exchange.body);
  });
});

for (const [name, hasValidator] of [
  ['with', true],
  ['without', false],
]) {
  test(`ranges of two versions of a file are not joined, ${name} an ETag`, async () => {
    let requestCount = 0;
    await assertSavedWhole((exchange) => {
      requestCount += 1;
      const oldVersion = Buffer.from(exchange.body).fill(7, 200_000, 200_100);
      sendBody(exchange, requestCount === 1 ? oldVersion : exchange.body, { hasValidator });
    });
  });
}

test('a parallel range that is refused with 403 is requested again', async () => {
  let refusalCount = 0;
  const requests = await assertSavedWhole((exchange) => {
    const { request, response, body } = exchange;
    const isLastRange = request.headers.range.endsWith(`-${body.length - 1}`);
    if (!isLastRange || refusalCount > 0) return sendBody(exchange, body);
    refusalCount += 1;
    return response.writeHead(403).end();
  });
  assert.equal(requests.filter(isFirstRange).length, 1);
});
