import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import pMap from 'p-map';
import { getCachedDirectory } from '../cachedDirectory.js';
import { VIDEOS } from './catalog.js';
import { FORMATS } from './formats.js';
import { buildLandscapeFilter } from './landscapeFilter.js';

function buildFfmpegCommands({ format, palette }) {
  const { width, height, durationSec, outputOptions } = FORMATS[format];
  // The pan and the grain give the encoder enough detail to reach a realistic bit rate.
  const motionFilters = [
    'scale=iw*1.1:-2,format=yuv420p,loop=-1:1',
    `crop=${width}:${height}:(iw-ow)*t/${durationSec}:0`,
    'noise=c0s=9:c0f=t,setsar=1',
  ];
  return [
    `-f lavfi -i nullsrc=s=${width}x${height} -vf ${buildLandscapeFilter(palette)}
      -frames:v 1 -q:v 2 poster.jpg`,
    `-framerate 24 -i poster.jpg -f lavfi -i sine=frequency=330:beep_factor=2:sample_rate=48000
      -t ${durationSec} -vf ${motionFilters.join(',')} ${outputOptions}`,
  ];
}

/** Returns the directory that holds one subdirectory of media files for each video. */
export function generateSampleMedia() {
  const recipes = Object.entries(VIDEOS).map(([slug, video]) => ({
    slug,
    commands: buildFfmpegCommands(video),
  }));

  async function encodeVideo(outputDirectory, commands) {
    await mkdir(outputDirectory);
    for (const command of commands) {
      await execa('ffmpeg', ['-nostdin', '-v', 'error', ...command.split(/\s+/)], {
        cwd: outputDirectory,
      });
    }
  }

  return getCachedDirectory({
    name: 'sample-site',
    inputs: recipes,
    generateFiles: (directory) =>
      pMap(recipes, ({ slug, commands }) => encodeVideo(path.join(directory, slug), commands), {
        concurrency: availableParallelism(),
      }),
  });
}
