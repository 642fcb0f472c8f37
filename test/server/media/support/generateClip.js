import path from 'node:path';
import { execa } from 'execa';
import { getCachedDirectory } from '../../../../dev/cachedDirectory.js';

/** H.264 with a keyframe each second, so that it can be cut into one-second segments. */
export const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -g 25';

export function buildPictureInput({ durationSec = 2, size = '160x90', rate = 25 } = {}) {
  return `-f lavfi -i testsrc2=size=${size}:rate=${rate}:duration=${durationSec}`;
}

export function buildToneInput({ durationSec = 2, frequency = 440 } = {}) {
  return `-f lavfi -i sine=frequency=${frequency}:sample_rate=48000:duration=${durationSec}`;
}

/**
 * Runs each command (ffmpeg arguments separated by whitespace) in one directory and returns that
 * directory. It is cached and shared between tests, so treat it as read-only.
 */
export function generateMedia(...commands) {
  return getCachedDirectory({
    name: 'clip',
    inputs: commands,
    async generateFiles(cwd) {
      for (const command of commands) {
        const args = ['-nostdin', '-loglevel', 'error', ...command.trim().split(/\s+/)];
        await execa('ffmpeg', args, { cwd });
      }
    },
  });
}

/** Like `generateMedia`, but returns the path of the last command's output file. */
export async function generateClip(...commands) {
  const fileName = commands.at(-1).trim().split(/\s+/).at(-1);
  return path.join(await generateMedia(...commands), fileName);
}
