import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUALITIES, videoInfoSchema } from '@stowreel/contract';
import { assertRefusal } from '../../server/support/assertRefusal.js';
import { sendRequest } from '../../server/support/sendRequest.js';
import { createTestUser } from '../../server/support/testUser.js';

const REFUSALS = [
  { getUrl: () => 'not a link', status: 400, code: 'invalid_url' },
  { getUrl: (links) => links.unsupported, status: 422, code: 'unsupported_site' },
  { getUrl: (links) => links.protected, status: 422, code: 'protected_content' },
];

export function defineResolveTests(target) {
  async function resolveText(text) {
    const user = await createTestUser(target);
    return videoInfoSchema.parse(await user.resolveLink(text));
  }

  test('a video has the three options in order', async () => {
    const { options } = await resolveText(target.links.video);
    assert.deepEqual(
      options.map(({ quality }) => quality),
      QUALITIES,
    );
  });

  test('pasted text resolves to the clean link', async () => {
    const { sourceUrl } = await resolveText(`Look (${target.links.video}?utm_source=chat).`);
    assert.equal(sourceUrl, target.links.video);
  });

  test('the server itself serves the thumbnail, without a bearer token', async () => {
    const { thumbnailUrl } = await resolveText(target.links.video);
    assert.equal(new URL(thumbnailUrl).origin, target.url);
    assert.equal((await sendRequest('GET', thumbnailUrl)).headers['content-type'], 'image/jpeg');
  });

  for (const { getUrl, status, code } of REFUSALS) {
    test(`${code} costs no quota`, async () => {
      const user = await createTestUser(target);
      const body = { url: getUrl(target.links) };
      assertRefusal(await user.sendRequest('POST', '/resolve', { body }), status, code);
      assert.equal(await user.getRemainingQuota(), 10);
    });
  }
}
