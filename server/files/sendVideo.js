import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { AppError } from '@stowreel/contract';
import { findJob } from '../jobs/readJob.js';
import { selectByteRange } from './byteRanges.js';
import { releaseServedBytes, reserveServedBytes } from './servedBytes.js';

/** An object is never rewritten, so its key identifies its bytes. */
function getEtag({ objectKey }) {
  return `"${createHash('sha256').update(objectKey).digest('base64url')}"`;
}

function writeVideoHeaders(reply, { job, range: { start, end, isPartial } }) {
  reply.headers({
    'content-type': 'video/mp4',
    'content-length': end - start + 1,
    'accept-ranges': 'bytes',
    etag: getEtag(job),
    // Keeps nginx from spooling a copy of the video to its own disk.
    'x-accel-buffering': 'no',
  });
  if (isPartial) reply.code(206).header('content-range', `bytes ${start}-${end}/${job.sizeBytes}`);
  reply.hijack().raw.writeHead(reply.statusCode, reply.getHeaders());
}

/** An open file stays readable after its deletion, so a transfer must be ended explicitly. */
function abortOnJobDeletion(context, job, reply) {
  return context.jobChanges.subscribe(job.id, async () => {
    try {
      if (!(await findJob(context, job.id))) reply.raw.destroy();
    } catch (error) {
      context.logger.warn({ error }, 'job of a file transfer could not be read');
    }
  });
}

async function streamRange(context, { job, range, reply }) {
  let unsentBytes = range.end - range.start + 1;
  await reserveServedBytes(context, job, unsentBytes);
  const unsubscribe = abortOnJobDeletion(context, job, reply);

  async function* countSentBytes(source) {
    for await (const chunk of source) {
      unsentBytes -= chunk.length;
      yield chunk;
    }
    if (unsentBytes !== 0)
      throw new AppError('server_error', 'The object has an unexpected length');
  }

  try {
    const source = await context.objectStore.readObject({ key: job.objectKey, ...range });
    writeVideoHeaders(reply, { job, range });
    reply.raw.setTimeout(context.limits.transferIdleTimeoutMs);
    await pipeline(source, countSentBytes, reply.raw).catch((error) => {
      context.logger.info({ requestId: reply.request.id, error }, 'file transfer interrupted');
    });
  } finally {
    unsubscribe();
    if (unsentBytes > 0) await releaseServedBytes(context, job, unsentBytes);
  }
}

/** Sends the file of the ready `job`, and resolves when the transfer has ended. */
export async function sendVideo(context, { job, request, reply }) {
  const { sizeBytes } = job;
  const range = selectByteRange({ headers: request.headers, sizeBytes, etag: getEtag(job) });
  if (!range) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new AppError('bad_request', `Range is outside ${sizeBytes} bytes`, { status: 416 });
  }

  if (request.method === 'HEAD') {
    writeVideoHeaders(reply, { job, range });
    reply.raw.end();
  } else {
    await streamRange(context, { job, range, reply });
  }
}
