import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { jobSchema } from '@stowreel/contract';
import { assertRefusal } from '../../server/support/assertRefusal.js';
import { sendRequest } from '../../server/support/sendRequest.js';
import { createTestUser } from '../../server/support/testUser.js';

function postJob(user, { jobToken, id }) {
  return user.sendRequest('POST', '/jobs', { body: { jobToken, id, quality: '720p' } });
}

export function defineJobTests(target) {
  async function createUserWithJob() {
    const user = await createTestUser(target);
    return { user, job: await user.createJob({ link: target.links.video }) };
  }

  test('a repeated request returns the same job and counts once', async () => {
    const { user, job } = await createUserWithJob();
    const { id, quota } = jobSchema.parse((await postJob(user, job)).body);
    assert.deepEqual([id, quota.remaining], [job.id, 9]);
  });

  test('thirty parallel requests create exactly ten jobs', async () => {
    const user = await createTestUser(target);
    const { jobToken } = await user.resolveLink(target.links.video);
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => postJob(user, { jobToken, id: randomUUID() })),
    );
    const refusals = responses.filter(({ status }) => status !== 200);
    assert.equal(refusals.length, 20);
    for (const refusal of refusals) assertRefusal(refusal, 429, 'quota_exceeded');
  });

  test('a cancelled job is gone and stays counted', async () => {
    const { user, job } = await createUserWithJob();
    assert.equal((await user.sendRequest('DELETE', `/jobs/${job.id}`)).status, 204);
    assertRefusal(await user.sendRequest('GET', `/jobs/${job.id}`), 410, 'gone');
    assert.equal(await user.getRemainingQuota(), 9);
  });

  test('a cancel that overtakes its request leaves nothing counted', async () => {
    const user = await createTestUser(target);
    const { jobToken } = await user.resolveLink(target.links.video);
    const id = randomUUID();
    await user.sendRequest('DELETE', `/jobs/${id}`);
    assertRefusal(await postJob(user, { jobToken, id }), 410, 'gone');
    assert.equal(await user.getRemainingQuota(), 10);
  });

  describe('a ready job', () => {
    let user, job, readyJob, file;

    before(async () => {
      ({ user, job } = await createUserWithJob());
      readyJob = jobSchema.parse(await user.waitForJobEnd(job));
      file = await sendRequest('GET', job.tempFileUrl);
    });

    const getFile = (headers) => sendRequest('GET', job.tempFileUrl, { headers });

    test('serves an MP4 of exactly sizeBytes', () => {
      assert.equal(file.body.toString('ascii', 4, 8), 'ftyp');
      assert.equal(file.body.length, readyJob.sizeBytes);
    });

    test('resumes from a range', async () => {
      const { status, body } = await getFile({
        range: 'bytes=1000-',
        'if-range': file.headers.etag,
      });
      assert.equal(status, 206);
      assert.ok(body.equals(file.body.subarray(1000)));
    });

    test('sends the whole file when If-Range does not match', async () => {
      const { status, body } = await getFile({ range: 'bytes=1000-', 'if-range': '"other"' });
      assert.deepEqual([status, body.length], [200, readyJob.sizeBytes]);
    });

    test('refuses a range past the end', async () => {
      assert.equal((await getFile({ range: `bytes=${readyJob.sizeBytes}-` })).status, 416);
    });

    test('is retried for free', async () => {
      const { body } = await user.sendRequest('POST', `/jobs/${job.id}/retry`);
      assert.deepEqual([body.status, body.quota.remaining], ['ready', 9]);
    });

    test('is gone for another user', async () => {
      const otherUser = await createTestUser(target);
      assertRefusal(await otherUser.sendRequest('GET', `/jobs/${job.id}`), 410, 'gone');
    });

    test('has a job token that another user cannot use', async () => {
      const otherUser = await createTestUser(target);
      assertRefusal(await postJob(otherUser, { jobToken: job.jobToken }), 410, 'gone');
    });
  });
}
