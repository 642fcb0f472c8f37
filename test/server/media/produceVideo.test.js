import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, mock, test } from 'node:test';
import { createSourceError } from '../../../server/network/sourceErrors.js';
import { waitUntil } from '../../support/waitUntil.js';
import { buildPictureInput, generateMedia, H264 } from './support/generateClip.js';
import { listProcesses } from './support/listProcesses.js';
import { sendBody } from './support/startSourceServer.js';
import { buildDescription, buildStream, startTestProducer } from './support/startTestProducer.js';

const { source, createTestProducer, createWorkDirectory, produceVideo, close } =
  await startTestProducer();
after(close);

const directory = await generateMedia(
  `${buildPictureInput({ durationSec: 4 })} ${H264} -hls_time 1 -hls_playlist_type vod v.m3u8`,
);

function serveClip(routes) {
  const { baseUrl, requests } = source.mount({ directory, routes });
  return { video: buildStream(`${baseUrl}/v.m3u8`), requests };
}

const serveStatus = (status) =>
  serveClip({ '*': ({ response }) => response.writeHead(status).end() });
const describeWorkingClip = async () => buildDescription({ video: serveClip().video });

test('a fresh description is used as it is', async () => {
  const describeVideo = mock.fn();
  await produceVideo({ video: serveClip().video }, { describeVideo });
  assert.equal(describeVideo.mock.callCount(), 0);
});

test('a stale description is replaced before anything is requested', async () => {
  const { video, requests } = serveClip();
  await produceVideo({ video, describedAt: 0 }, { describeVideo: describeWorkingClip });
  assert.deepEqual(requests, []);
});

test('an expired media URL is replaced by describing again', async () => {
  const { video } = serveStatus(403);
  const { sizeBytes } = await produceVideo({ video }, { describeVideo: describeWorkingClip });
  assert.ok(sizeBytes > 0);
});

test('a video that became private since Analyse is reported as such', async () => {
  const describeVideo = () => Promise.reject(createSourceError('login', 'The video is private.'));
  const production = produceVideo({ video: serveStatus(404).video }, { describeVideo });
  await assert.rejects(production, { code: 'protected_content', reason: 'login' });
});

test('a link that now leads to another video is not saved in its name', async () => {
  const describeVideo = async () => ({ ...(await describeWorkingClip()), videoKey: 'other' });
  const production = produceVideo({ video: serveStatus(404).video }, { describeVideo });
  await assert.rejects(production, { reason: 'not_found' });
});

test('progress increases with each segment and ends at 1', async () => {
  const fractions = [];
  await produceVideo(
    { video: serveClip().video },
    { onProgress: (value) => fractions.push(value) },
  );
  assert.ok(fractions.length > 4, `progress was ${fractions}`);
  assert.ok(fractions.every((value, index) => value > (fractions[index - 1] ?? 0)));
  assert.equal(fractions.at(-1), 1);
});

for (const name of ['v.m3u8', 'v0.ts']) {
  test(`progress follows the bytes of ${name} before any response is complete`, async () => {
    const heldResponses = [];
    function sendHalfOfMedia(exchange) {
      const { response } = exchange;
      const endResponse = response.end.bind(response);
      if (exchange.name.endsWith('.ts')) {
        response.end = (bytes) => {
          response.write(bytes.subarray(0, bytes.length / 2));
          heldResponses.push(() => endResponse(bytes.subarray(bytes.length / 2)));
        };
      }
      sendBody(exchange, exchange.body);
    }
    const { baseUrl } = source.mount({ directory, routes: { '*': sendHalfOfMedia } });
    let progress = 0;
    const onProgress = (fraction) => (progress = fraction);

    const production = produceVideo({ video: buildStream(`${baseUrl}/${name}`) }, { onProgress });
    await waitUntil(() => progress > 0.4);

    assert.ok(progress <= 0.5, `progress was ${progress}`);
    heldResponses.forEach((sendRest) => sendRest());
    await production;
  });
}

/** Starts a job and resolves once its ffmpeg is running. */
async function startUnfinishedJob(fields, options) {
  const controller = new AbortController();
  const workDirectory = await createWorkDirectory();
  const production = produceVideo(fields, { ...options, workDirectory, signal: controller.signal });
  const [ffmpeg] = await waitUntil(async () => {
    const processes = await listProcesses(`-f mp4 ${workDirectory}`);
    return processes.length > 0 && processes;
  });
  async function abortJob() {
    controller.abort();
    await assert.rejects(production, { name: 'AbortError' });
  }
  return { workDirectory, ffmpeg, abortJob };
}

test('an abort leaves no process, connection or file', async () => {
  const { video, requests } = serveClip({ 'v3.ts': () => {} });
  const { workDirectory, abortJob } = await startUnfinishedJob({ video });

  await abortJob();

  assert.deepEqual(await listProcesses(workDirectory), []);
  assert.deepEqual(await readdir(workDirectory), []);
  await waitUntil(() => requests.every(({ isOpen }) => !isOpen));
});

async function serveLongConversion() {
  const longDirectory = await generateMedia(
    '-f lavfi -i color=s=1280x720:d=2 -c:v libvpx-vp9 -deadline realtime -cpu-used 8 short.webm',
    '-stream_loop 1000 -i short.webm -c copy long.webm',
  );
  return buildStream(`${source.mount({ directory: longDirectory }).baseUrl}/long.webm`);
}

test('a copy finishes while a conversion fills the lane', async (context) => {
  const producer = createTestProducer({ limits: { maxConversions: 1 } });
  const conversion = await startUnfinishedJob({ video: await serveLongConversion() }, { producer });
  context.after(conversion.abortJob);
  process.kill(conversion.ffmpeg.pid, 'SIGSTOP');

  const { sizeBytes } = await produceVideo({ video: serveClip().video }, { producer });

  assert.ok(sizeBytes > 0);
});

test('a conversion runs at a lower priority than the server', async (context) => {
  const conversion = await startUnfinishedJob({ video: await serveLongConversion() });
  context.after(conversion.abortJob);
  assert.ok(conversion.ffmpeg.niceness >= 10);
});
