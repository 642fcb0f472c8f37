import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import pMap from 'p-map';
import { ignoreNotFound } from './s3Client.js';

// S3 allows 10,000 parts, so the largest object is 78 GiB. An upload holds 32 MiB in memory.
const PART_BYTES = 8 * 1024 ** 2;
const PART_CONCURRENCY = 4;
const UPLOAD_RETRIES = 5;
const ABORT_TIMEOUT_MS = 5000;
const OBJECT_HEADERS = { 'content-type': 'video/mp4' };

async function readPart(file, start, length) {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, start);
  if (bytesRead !== length) throw new Error(`Read ${bytesRead} of ${length} bytes at ${start}`);
  return buffer;
}

function putBytes(client, { headers, body, ...options }) {
  const contentMd5 = createHash('md5').update(body).digest('base64');
  return client.sendRequest({
    ...options,
    method: 'PUT',
    headers: { ...headers, 'content-md5': contentMd5 },
    body,
  });
}

export async function abortUpload(client, { key, uploadId }) {
  const signal = AbortSignal.timeout(ABORT_TIMEOUT_MS);
  await client
    .sendRequest({ method: 'DELETE', key, query: { uploadId }, signal })
    .catch(ignoreNotFound);
}

async function uploadParts(client, { file, sizeBytes, uploadId, ...options }) {
  const partIndexes = Array(Math.ceil(sizeBytes / PART_BYTES)).keys();
  const partElements = await pMap(
    partIndexes,
    async (partIndex) => {
      const start = partIndex * PART_BYTES;
      const body = await readPart(file, start, Math.min(PART_BYTES, sizeBytes - start));
      const partNumber = partIndex + 1;
      const { headers } = await putBytes(client, {
        ...options,
        query: { partNumber, uploadId },
        body,
      });
      return `<Part><PartNumber>${partNumber}</PartNumber><ETag>${headers.etag}</ETag></Part>`;
    },
    { concurrency: PART_CONCURRENCY },
  );
  await client.sendRequest({
    ...options,
    method: 'POST',
    query: { uploadId },
    headers: { 'content-type': 'application/xml' },
    body: `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`,
  });
}

/** Uploads a small file in one request and any other as a multipart upload. */
export async function uploadFile(client, { key, filePath, signal }) {
  const options = { key, signal, retries: UPLOAD_RETRIES };
  const file = await fs.open(filePath);
  try {
    const { size: sizeBytes } = await file.stat();
    if (sizeBytes <= PART_BYTES) {
      await putBytes(client, { ...options, headers: OBJECT_HEADERS, body: await file.readFile() });
      return;
    }

    const { document } = await client.sendRequest({
      ...options,
      method: 'POST',
      query: { uploads: '' },
      headers: OBJECT_HEADERS,
    });
    const uploadId = document.InitiateMultipartUploadResult.UploadId;
    try {
      await uploadParts(client, { ...options, file, sizeBytes, uploadId });
    } catch (error) {
      // If the abort fails too, the sweep repeats it.
      await Promise.allSettled([abortUpload(client, { key, uploadId })]);
      throw error;
    }
  } finally {
    await file.close();
  }
}
