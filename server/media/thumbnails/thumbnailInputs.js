import { writeFile } from 'node:fs/promises';
import { assertSuccessStatus, readBodyPrefix } from '../../network/responseBody.js';
import { createSourceError } from '../../network/sourceErrors.js';
import { fetchFileHead, writeFileSample } from '../describe/inspect/fileSample.js';
import {
  fetchInitSegment,
  fetchSegmentHead,
  loadSegmentListing,
} from '../describe/inspect/segmentSample.js';

const MAX_IMAGE_BYTES = 10 * 1024 ** 2;
const SEGMENT_SAMPLE_BYTES = 1024 ** 2;

export async function writeImage({ network, url, pageUrl, filePath, signal }) {
  // Image hosts check the referrer, and otherwise choose formats that ffmpeg cannot read.
  const headers = {
    referer: `${new URL(pageUrl).origin}/`,
    accept: 'image/jpeg,image/png,*/*;q=0.5',
  };
  const response = await network.request({ url, headers, signal });
  assertSuccessStatus(response);
  const { bytes, isComplete } = await readBodyPrefix(response, {
    maxBytes: MAX_IMAGE_BYTES,
    signal,
  });
  if (!isComplete) {
    throw createSourceError('too_large', `The image exceeds ${MAX_IMAGE_BYTES} bytes.`);
  }
  await writeFile(filePath, bytes);
}

export async function writeFirstFrames({ network, stream, filePath, signal }) {
  if (stream.delivery !== 'hls' && !stream.fragments) {
    const head = await fetchFileHead({ network, stream, signal });
    await writeFileSample({ network, stream, head, filePath, needsFrames: true, signal });
    return;
  }
  const { segments, cookies } = await loadSegmentListing({ network, stream, signal });
  const source = { network, signal, stream: { ...stream, cookies }, segment: segments[0] };
  const parts = await Promise.all([
    fetchInitSegment(source),
    fetchSegmentHead({ ...source, maxBytes: SEGMENT_SAMPLE_BYTES }),
  ]);
  await writeFile(filePath, parts);
}
