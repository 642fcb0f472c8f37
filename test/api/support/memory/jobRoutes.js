import { JOB_LIFETIME_MS, jobRequestSchema } from '@stowreel/contract';
import { createEmptyReply, createJsonReply, createRefusal, parseBody } from './replies.js';
import { authenticateUser } from './sessions.js';

const STATUS_CHECK_INTERVAL_MS = 500;

function createFileReply({ bytes, etag, headers }) {
  const range = /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '');
  const isPartial = range !== null && (headers['if-range'] ?? etag) === etag;
  const start = isPartial ? Number(range[1]) : 0;
  if (start >= bytes.length) return createEmptyReply(416);
  const body = bytes.subarray(start, isPartial && range[2] ? Number(range[2]) + 1 : undefined);
  const contentRange = `bytes ${start}-${start + body.length - 1}/${bytes.length}`;
  return {
    status: isPartial ? 206 : 200,
    headers: {
      'content-type': 'video/mp4',
      'content-length': String(body.length),
      etag,
      ...(isPartial && { 'content-range': contentRange }),
    },
    body,
  };
}

/** A job is ready `preparationMs` after it starts. Set its `failure` to `{errorCode}` to fail it. */
export function createJobRoutes(context) {
  const { state, clock, baseUrl, preparationMs, videoBytes } = context;
  const cancelledIds = new Set();
  const isExpired = (record) => clock.now() >= record.createdAt + JOB_LIFETIME_MS;

  function getJob(jobId) {
    const job = state.jobs.get(jobId);
    if (!job || job.isDeleted || isExpired(job)) throw createRefusal(410, 'gone');
    return job;
  }

  function getOwnedJob(request, jobId = request.id) {
    const user = authenticateUser(context, request);
    const job = getJob(jobId);
    if (job.userId !== user.id) throw createRefusal(410, 'gone');
    return job;
  }

  function getStatus(job) {
    if (job.failure) return 'failed';
    return clock.now() >= job.readyAt ? 'ready' : 'processing';
  }

  async function waitWhileProcessing(job, timeoutMs) {
    const deadline = clock.now() + timeoutMs;
    while (getStatus(getJob(job.id)) === 'processing' && clock.now() < deadline) {
      const remainingMs = Math.min(job.readyAt, deadline) - clock.now();
      const delayMs = Math.min(remainingMs, STATUS_CHECK_INTERVAL_MS);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }

  function createJobReply(job) {
    const remainingMs = job.readyAt - clock.now();
    return createJsonReply({
      id: job.id,
      status: getStatus(job),
      quality: job.quality,
      progress: remainingMs > 0 ? Math.max(0, 1 - remainingMs / preparationMs) : 1,
      sizeBytes: videoBytes.length,
      tempFileUrl: `${baseUrl}/files/${job.id}`,
      expiresAt: new Date(job.createdAt + JOB_LIFETIME_MS).toISOString(),
      errorCode: null,
      ...job.failure,
      quota: state.getQuota(job.userId),
    });
  }

  return {
    'POST /jobs': (request) => {
      const { id: userId } = authenticateUser(context, request);
      const body = parseBody(jobRequestSchema, request.body);
      if (cancelledIds.has(body.id)) throw createRefusal(410, 'gone');
      if (state.jobs.has(body.id)) return createJobReply(getOwnedJob(request, body.id));

      const description = state.descriptions.get(body.jobToken);
      if (description?.userId !== userId || isExpired(description)) {
        throw createRefusal(410, 'gone');
      }
      const quota = state.getQuota(userId);
      if (quota.remaining === 0) throw createRefusal(429, 'quota_exceeded', { quota });

      const job = {
        id: body.id ?? state.createId(),
        userId,
        sourceUrl: description.sourceUrl,
        quality: body.quality,
        createdAt: clock.now(),
        readyAt: clock.now() + preparationMs,
        failure: null,
        isDeleted: false,
      };
      state.jobs.set(job.id, job);
      state.setUsageCount(userId, state.getUsageCount(userId) + 1);
      return createJobReply(job);
    },

    'GET /jobs/:id': async (request) => {
      const job = getOwnedJob(request);
      await waitWhileProcessing(job, Number(request.query.get('wait')) * 1000);
      return createJobReply(job);
    },

    'POST /jobs/:id/retry': (request) => {
      const job = getOwnedJob(request);
      if (job.failure) Object.assign(job, { failure: null, readyAt: clock.now() + preparationMs });
      return createJobReply(job);
    },

    'DELETE /jobs/:id': (request) => {
      const user = authenticateUser(context, request);
      const job = state.jobs.get(request.id);
      if (job?.userId === user.id) job.isDeleted = true;
      if (!job) cancelledIds.add(request.id);
      return createEmptyReply();
    },

    'GET /files/:id': async ({ id, headers }) => {
      const job = getJob(id);
      await waitWhileProcessing(job, Infinity);
      if (job.failure) throw createRefusal(409, 'job_failed');
      return createFileReply({ bytes: videoBytes, etag: `"${id}"`, headers });
    },
  };
}
