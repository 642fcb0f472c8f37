import { readFile } from 'node:fs/promises';
import { writeFileSample } from './fileSample.js';
import { hasNullPackets, subtractNullPackets } from './nullPackets.js';
import { probeSample } from './probeSample.js';
import { runWithScratchFile } from './scratchFile.js';

/** Resolves to the `sample` of `writeFileSample` and its `probe`. */
export function probeFile({ stream, head, context, signal }) {
  const { network, scratchDirectory } = context;
  return runWithScratchFile(scratchDirectory, async (filePath) => {
    const sample = await writeFileSample({ network, stream, head, filePath, signal });
    const listsPackets = ['whole', 'ends', 'head'].includes(sample.coverage);
    const probe = await probeSample({ filePath, listsPackets, context });
    if (sample.coverage !== 'ends' || !hasNullPackets(head.bytes)) return { sample, probe };

    const { totalBytes } = sample;
    const locateRange = (position) => ({ stream, offset: Math.floor(position * totalBytes) });
    const bytes = await readFile(filePath);
    const sizes = await subtractNullPackets({ bytes, totalBytes, locateRange, network, signal });
    return { sample: { ...sample, ...sizes }, probe };
  });
}
