import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { probeMedia } from '../../../../server/media/tools/probeMedia.js';
import { buildPictureInput, generateClip, generateMedia, H264 } from '../support/generateClip.js';

const directory = await generateMedia(
  `${buildPictureInput()} ${H264} -hls_playlist_type vod list.m3u8`,
  '-i list.m3u8 -c copy -f segment -segment_list list.ffconcat part%d.ts',
);

for (const name of ['list.m3u8', 'list.ffconcat']) {
  test(`${name} is not followed to the local files that it names`, async () => {
    assert.equal(await probeMedia({ filePath: path.join(directory, name) }), null);
  });
}

test("a motion photo's video is preferred to its larger still", async () => {
  const still = buildPictureInput({ size: '320x180', durationSec: 0.04 });
  const filePath = await generateClip(
    `${still} ${buildPictureInput()} -map 0 -map 1 ${H264} a.mp4`,
  );
  assert.equal((await probeMedia({ filePath })).video.width, 160);
});
