import { createSourceError } from '../../../network/sourceErrors.js';
import { isMediaFile } from '../direct/detectContent.js';
import { readManifestFormats } from '../direct/readManifestFormats.js';
import { needsProbe } from '../format.js';
import { fetchFileHead } from './fileSample.js';
import { assertNotLive } from './liveStream.js';
import { measureAudioTrack, measureDuration, measureMediaBytes } from './measureSample.js';
import { probeFile } from './probeFile.js';
import { assertUnencrypted } from './probeSample.js';

function isStillImage({ container, audio, packets }, { coverage }) {
  return container.endsWith('_pipe') || (coverage === 'whole' && !audio && packets.length === 1);
}

/** Inspects a format that is one file. Returns several if the file turns out to be a manifest. */
export async function inspectFile({ format, context, signal }) {
  const { network } = context;
  const head =
    format.prefetchedHead ?? (await fetchFileHead({ network, stream: format.stream, signal }));
  const stream = { ...format.stream, sizeBytes: head.totalBytes };
  const formats = await readManifestFormats({ network, formatId: stream.formatId, head, signal });
  if (formats) return formats;
  assertUnencrypted(head.bytes);

  const inspectedFormat = {
    ...format,
    stream,
    mediaBytes: head.totalBytes ?? format.mediaBytes,
    isInspected: true,
  };
  const hasStatedDuration = format.durationSec || format.manifestUrl;
  if (head.totalBytes && hasStatedDuration && !needsProbe(format)) return inspectedFormat;

  const mayBeLive = !head.totalBytes && !hasStatedDuration;
  const [{ sample, probe }] = await Promise.all([
    probeFile({ stream, head, context, signal }),
    mayBeLive && assertNotLive({ stream, context, signal }),
  ]);
  if (probe ? isStillImage(probe, sample) : !isMediaFile(head.bytes)) {
    throw createSourceError('no_video', 'The file is not a video.');
  }
  // The index is out of reach until the whole file is fetched.
  if (!probe && sample.coverage === 'head') return inspectedFormat;
  if (!probe) throw createSourceError('damaged', 'ffprobe cannot read the file.');

  const durationSec = measureDuration(probe, sample) ?? format.durationSec;
  return {
    ...inspectedFormat,
    video: probe.video,
    audio: measureAudioTrack(probe),
    durationSec,
    mediaBytes: measureMediaBytes(probe, sample, durationSec) ?? format.mediaBytes,
    isProbed: true,
  };
}
