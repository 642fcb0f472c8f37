import { runTool } from './runTool.js';

const MIN_FFMPEG_VERSION = 5.1;

async function readVersion(command, args) {
  try {
    const { stdout } = await runTool(command, args);
    return stdout.toString().trim();
  } catch (cause) {
    throw new Error(`${command} was not found on PATH or does not run.`, { cause });
  }
}

function checkFfmpegBuild(versionText) {
  // Builds from git have no release number, which gives NaN and passes.
  const version = Number(/^ffmpeg version n?(\d+\.\d)/.exec(versionText)?.[1]);
  if (version < MIN_FFMPEG_VERSION) {
    throw new Error(`ffmpeg ${MIN_FFMPEG_VERSION} or later is required; found ${version}.`);
  }
  if (!versionText.includes('--enable-libx264')) {
    throw new Error('ffmpeg must be built with libx264.');
  }
}

/** Throws a one-line error unless ffmpeg, ffprobe and yt-dlp are usable. */
export async function checkMediaTools() {
  const [ytDlpVersion, ffmpegVersionText] = await Promise.all([
    readVersion('yt-dlp', ['--ignore-config', '--version']),
    readVersion('ffmpeg', ['-version']),
    readVersion('ffprobe', ['-version']),
  ]);
  checkFfmpegBuild(ffmpegVersionText);
  return { ytDlpVersion };
}
