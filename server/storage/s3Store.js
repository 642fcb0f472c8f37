import { createS3Client, ignoreNotFound } from './s3Client.js';
import { abortUpload, uploadFile } from './s3Upload.js';

// An API request waits for these calls, and the app waits 15 s for the API.
const METADATA_TIMEOUT_MS = 8000;
const LIST_TIMEOUT_MS = 30_000;

/** An object store in an S3-compatible bucket, with the methods of `createDiskStore`. */
export function createS3Store(settings, { pageSize = 1000 } = {}) {
  const client = createS3Client(settings);

  function sendMetadataRequest(options) {
    const signal = AbortSignal.timeout(METADATA_TIMEOUT_MS);
    return client.sendRequest({ ...options, signal, retries: 1 });
  }

  async function deleteObject(key) {
    await sendMetadataRequest({ method: 'DELETE', key }).catch(ignoreNotFound);
  }

  async function* listPages({ resultName, query, getNextQuery }) {
    let nextQuery = {};
    while (nextQuery) {
      const { document } = await client.sendRequest({
        method: 'GET',
        query: { ...query, ...nextQuery },
        signal: AbortSignal.timeout(LIST_TIMEOUT_MS),
      });
      const page = document[resultName];
      yield page;
      nextQuery = page.IsTruncated === 'true' ? getNextQuery(page) : null;
    }
  }

  async function* listObjects() {
    const pages = listPages({
      resultName: 'ListBucketResult',
      query: { 'list-type': 2, 'max-keys': pageSize },
      getNextQuery: (page) => ({ 'continuation-token': page.NextContinuationToken }),
    });
    for await (const { Contents: objects = [] } of pages) {
      yield objects.map(({ Key: key, LastModified: modifiedAt }) => ({
        key,
        modifiedAtMs: Date.parse(modifiedAt),
        remove: () => deleteObject(key),
      }));
    }
  }

  async function* listIncompleteUploads() {
    const pages = listPages({
      resultName: 'ListMultipartUploadsResult',
      query: { uploads: '', 'max-uploads': pageSize },
      getNextQuery: (page) => ({
        'key-marker': page.NextKeyMarker ?? '',
        'upload-id-marker': page.NextUploadIdMarker,
      }),
    });
    for await (const { Upload: uploads = [] } of pages) {
      yield uploads.map(({ Key: key, UploadId: uploadId, Initiated: initiatedAt }) => ({
        key,
        modifiedAtMs: Date.parse(initiatedAt),
        remove: () => abortUpload(client, { key, uploadId }),
      }));
    }
  }

  return {
    checkAvailability: () => sendMetadataRequest({ method: 'HEAD' }),

    putFile: (options) => uploadFile(client, options),

    async getObjectSize(key) {
      const response = await sendMetadataRequest({ method: 'HEAD', key }).catch(ignoreNotFound);
      return response && Number(response.headers['content-length']);
    },

    async readObject({ key, start, end }) {
      const headers = { range: `bytes=${start}-${end}` };
      const { body } = await client.openRequest({ method: 'GET', key, headers });
      return body;
    },

    deleteObject,

    async *listEntries() {
      yield* listObjects();
      yield* listIncompleteUploads();
    },
  };
}
