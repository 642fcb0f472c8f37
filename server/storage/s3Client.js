import { AppError } from '@stowreel/contract';
import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import pRetry from 'p-retry';
import { request } from 'undici';

const IDLE_TIMEOUT_MS = 60_000;
const REPEATED_ELEMENTS = ['Contents', 'Upload'];
const TRANSIENT_STATUSES = [408, 429];

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (name) => REPEATED_ELEMENTS.includes(name),
});

class S3Error extends AppError {
  constructor(method, s3Status, document) {
    super('server_error', `S3 ${method} failed: ${s3Status} ${document.Error?.Code ?? ''}`.trim());
    this.s3Status = s3Status;
  }
}

function isTransientError({ error: { s3Status } }) {
  return !(s3Status >= 300 && s3Status < 500) || TRANSIENT_STATUSES.includes(s3Status);
}

/** A `catch` handler that turns a 404 reply into null. */
export function ignoreNotFound(error) {
  if (error.s3Status !== 404) throw error;
  return null;
}

/** Sends signed, path-style requests to one bucket. Without `key`, the target is the bucket. */
export function createS3Client(settings) {
  const credentials = {
    accessKeyId: settings.s3AccessKeyId,
    secretAccessKey: settings.s3SecretAccessKey,
    region: settings.s3Region,
    service: 's3',
    cache: new Map(),
  };

  /** Returns the response with its body unread. */
  async function openRequest({ method, key, query = {}, headers, body, signal }) {
    const url = new URL([settings.s3Endpoint, settings.s3Bucket, key].filter(Boolean).join('/'));
    url.search = new URLSearchParams(query);
    const signed = await new AwsV4Signer({ ...credentials, method, url: url.href, headers }).sign();
    const response = await request(signed.url, {
      method,
      headers: Object.fromEntries(signed.headers),
      body,
      signal,
      headersTimeout: IDLE_TIMEOUT_MS,
      bodyTimeout: IDLE_TIMEOUT_MS,
    });
    if (response.statusCode >= 300) {
      throw new S3Error(method, response.statusCode, xmlParser.parse(await response.body.text()));
    }
    return response;
  }

  /** Returns the response's `headers` and its parsed XML `document`. */
  function sendRequest({ retries = 0, ...options }) {
    return pRetry(
      async () => {
        const { statusCode, headers, body } = await openRequest(options);
        const document = xmlParser.parse(await body.text());
        // CompleteMultipartUpload reports a late failure in the body of a 200 reply.
        if (document.Error) throw new S3Error(options.method, statusCode, document);
        return { headers, document };
      },
      { retries, minTimeout: 250, signal: options.signal, shouldRetry: isTransientError },
    );
  }

  return { openRequest, sendRequest };
}
