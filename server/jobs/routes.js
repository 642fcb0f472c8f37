import { randomUUID } from 'node:crypto';
import { jobRequestSchema, jobSchema } from '@stowreel/contract';
import { z } from 'zod';
import { createAuthenticator } from '../accounts/authenticate.js';
import { createSignedUrl } from '../http/signedUrls.js';
import { cancelJob } from './cancelJob.js';
import { createJob } from './createJob.js';
import { createLongPolling } from './longPolling.js';
import { buildQuota } from './quota.js';
import { createJobGoneError } from './readJob.js';
import { retryJob } from './retryJob.js';

const response = { 200: jobSchema };
const pollQuerySchema = z.object({
  wait: z.coerce
    .number()
    .nonnegative()
    .default(0)
    .describe('Seconds to hold the reply while the job is processing'),
});

function getJobReference(request) {
  const { data: jobId } = jobSchema.shape.id.safeParse(request.params.id.toLowerCase());
  if (!jobId) throw createJobGoneError();
  return { jobId, userId: request.user.id };
}

function buildJobReply({ settings, clock }, job) {
  return {
    id: job.id,
    status: job.status,
    quality: job.quality,
    progress: job.progress,
    sizeBytes: job.sizeBytes,
    tempFileUrl: createSignedUrl(settings, `/files/${job.id}`, job.expiresAt),
    expiresAt: job.expiresAt.toISOString(),
    errorCode: job.errorCode,
    reason: job.errorReason ?? undefined,
    quota: buildQuota(job.usageCount, clock.now()),
  };
}

export function registerJobRoutes(app, context) {
  const onRequest = createAuthenticator(context);
  const { pollJob, releaseAllPolls } = createLongPolling(context);
  app.addHook('preClose', async () => releaseAllPolls());

  app.post('/jobs', {
    onRequest,
    schema: {
      summary: 'Create a job and count it. Repeating an id returns the same job, counted once.',
      body: jobRequestSchema,
      response,
      refusals: ['410 gone', '422 unsupported_site', '429 quota_exceeded'],
    },
    async handler({ body, user, clientKey }) {
      const { id: jobId = randomUUID(), jobToken, quality } = body;
      const job = await createJob(context, {
        jobId,
        userId: user.id,
        clientKey,
        jobToken,
        quality,
      });
      return buildJobReply(context, job);
    },
  });

  app.get('/jobs/:id', {
    onRequest,
    schema: {
      summary: 'Read a job. With `wait`, the reply comes as soon as the job ends.',
      querystring: pollQuerySchema,
      response,
      refusals: ['410 gone'],
    },
    async handler(request, reply) {
      const job = await pollJob({
        ...getJobReference(request),
        waitSec: request.query.wait,
        reply,
      });
      return buildJobReply(context, job);
    },
  });

  app.post('/jobs/:id/retry', {
    onRequest,
    schema: {
      summary: 'Restart a failed job without counting it again.',
      response,
      refusals: ['410 gone'],
    },
    async handler(request) {
      return buildJobReply(context, await retryJob(context, getJobReference(request)));
    },
  });

  app.delete('/jobs/:id', {
    onRequest,
    schema: {
      summary: 'Cancel a job, or delete its file after a save. Replies 204 for any UUID.',
      refusals: ['410 gone'],
    },
    async handler(request, reply) {
      await cancelJob(context, getJobReference(request));
      return reply.code(204).send();
    },
  });
}
