import assert from 'node:assert/strict';
import { test } from 'node:test';
import { probeFiles } from '../../../../server/media/finish/probeDownloads.js';
import { verifyMp4 } from '../../../../server/media/finish/verifyMp4.js';
import { buildPictureInput, buildToneInput, generateClip, H264 } from '../support/generateClip.js';

const CREATED_AT = '2030-01-01T00:00:00Z';

function generateMp4(extraArguments) {
  return generateClip(
    `${buildPictureInput()} ${buildToneInput()} ${H264} -movflags +faststart
     -metadata title=Clip -metadata creation_time=${CREATED_AT} ${extraArguments} clip.mp4`,
  );
}

const source = await probeFiles([await generateMp4('')]);

async function listFailedChecks(extraArguments) {
  const filePath = await generateMp4(extraArguments);
  const tags = { title: 'Clip', createdAt: new Date(CREATED_AT) };
  return (await verifyMp4({ filePath, source, tags })).failedChecks;
}

test('a gallery-safe file passes every check', async () => {
  assert.deepEqual(await listFailedChecks(''), []);
});

const DEFECTS = {
  layout: '-movflags -faststart',
  trackCount: '-an',
  videoFormat: '-pix_fmt yuv444p',
  shape: '-vf crop=90:90',
  audioFormat: '-ac 6',
  audioDelay: '-af asetpts=PTS+0.1/TB',
  audioContinuity: "-af aselect='not(between(t,1,1.1))'",
  duration: '-t 1',
  decoding: "-bsf:v noise=amount='gt(n,40)*3'",
  title: '-metadata title=',
  date: '-metadata creation_time=2001-01-01T00:00:00Z',
  location: '-metadata location=+48.8577+002.2950/',
};

for (const [checkName, extraArguments] of Object.entries(DEFECTS)) {
  test(`only the ${checkName} check fails for a file written with ${extraArguments}`, async () => {
    assert.deepEqual(await listFailedChecks(extraArguments), [checkName]);
  });
}
