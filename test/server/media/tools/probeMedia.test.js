import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { probeMedia } from '../../../../server/media/tools/probeMedia.js';
import { buildPictureInput, generateMedia, H264 } from '../support/generateClip.js';

const directory = await generateMedia(
  `${buildPictureInput()} ${H264} -hls_playlist_type vod list.m3u8`,
  '-i list.m3u8 -c copy -f segment -segment_list list.ffconcat part%d.ts',
);

for (const name of ['list.m3u8', 'list.ffconcat']) {
  test(`${name} is not followed to the local files that it names`, async () => {
    assert.equal(await probeMedia({ filePath: path.join(directory, name) }), null);
  });
}
