import { AppError } from '@stowreel/contract';
import { createSignatureVerifier } from '../http/signedUrls.js';
import { verifyJobObject } from '../jobs/failures.js';
import { getJob } from '../jobs/readJob.js';
import { watchJob } from '../jobs/watchJob.js';
import { runWithRequestSlot } from './openRequests.js';
import { sendVideo } from './sendVideo.js';

const RECHECK_INTERVAL_MS = 10_000;

/**
 * Returns the ended job, or null if the connection closes first.
 *
 * Sends nothing while the job is processing, also through a database outage: any complete reply
 * ends an iOS background download, whereas the system itself retries a closed connection.
 */
async function waitForJobEnd(context, { jobId, reply, heldReplies }) {
  const watcher = watchJob(context, jobId, reply);
  heldReplies.add(reply);
  try {
    while (!reply.raw.destroyed) {
      const job = await getJob(context, jobId).catch((error) => {
        if (error.code === 'gone') throw error;
      });
      if (job && job.status !== 'processing') return job;
      await watcher.waitForChange(RECHECK_INTERVAL_MS);
    }
    return null;
  } finally {
    heldReplies.delete(reply);
  }
}

export function registerFileRoutes(app, context) {
  const heldReplies = new Set();
  app.addHook('preClose', async () => {
    for (const reply of heldReplies) reply.raw.destroy();
  });

  async function serveFile(request, reply) {
    const jobId = request.params.id;
    const job = await waitForJobEnd(context, { jobId, reply, heldReplies });
    if (!job) {
      reply.hijack();
      return;
    }

    const isReady = job.status === 'ready' && (await verifyJobObject(context, job));
    if (!isReady) {
      // A concurrent cancel also removes the object, and must be reported as `gone`.
      const { errorReason } = await getJob(context, jobId);
      throw new AppError('job_failed', 'The job has failed', { reason: errorReason ?? undefined });
    }
    await sendVideo(context, { job, request, reply });
  }

  app.route({
    method: ['GET', 'HEAD'],
    url: '/files/:id',
    onRequest: createSignatureVerifier(context),
    schema: {
      summary:
        'Download the MP4 at a signed tempFileUrl, with Range and If-Range. The reply is held until the job ends.',
      refusals: ['403 forbidden', '409 job_failed', '410 gone', '416 bad_request'],
    },
    handler: (request, reply) =>
      runWithRequestSlot(context, request.params.id, () => serveFile(request, reply)),
  });
}
