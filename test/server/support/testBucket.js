import { randomBytes } from 'node:crypto';
import { createS3Client } from '../../../server/storage/s3Client.js';
import { createS3Store } from '../../../server/storage/s3Store.js';
import { removeAllEntries } from './storedData.js';

const s3Endpoint = process.env.TEST_S3_ENDPOINT;
const s3AccessKeyId = process.env.TEST_S3_ACCESS_KEY_ID ?? 'stowreel-test';
const s3SecretAccessKey = process.env.TEST_S3_SECRET_ACCESS_KEY ?? 'stowreel-test-secret';

/** Options for a test or suite that needs an S3 server. */
export const S3_TEST_OPTIONS = { skip: !s3Endpoint && 'TEST_S3_ENDPOINT is not set' };

/** Creates a bucket, and returns its configuration as `settings` and as environment `variables`. */
export async function createTestBucket() {
  const s3Bucket = `stowreel-test-${randomBytes(6).toString('hex')}`;
  const settings = {
    s3Endpoint,
    s3Bucket,
    s3Region: 'us-east-1',
    s3AccessKeyId,
    s3SecretAccessKey,
  };
  const client = createS3Client(settings);
  await client.sendRequest({ method: 'PUT', retries: 7 });
  return {
    settings,
    variables: {
      S3_ENDPOINT: s3Endpoint,
      S3_BUCKET: s3Bucket,
      S3_ACCESS_KEY_ID: s3AccessKeyId,
      S3_SECRET_ACCESS_KEY: s3SecretAccessKey,
    },
    async remove() {
      await removeAllEntries(createS3Store(settings));
      await client.sendRequest({ method: 'DELETE' });
    },
  };
}
