// Measures finished files with ffmpeg directly, independently of the server's own verification.
import { execa } from 'execa';

/** Resolves to ffprobe's `format` and `streams`, and the first `video` and `audio` stream. */
export async function probeClip(filePath) {
  const { stdout } = await execa`ffprobe -v error -of json -show_format -show_streams ${filePath}`;
  const { format, streams } = JSON.parse(stdout);
  const findStream = (type) => streams.find((stream) => stream.codec_type === type);
  return { format, streams, video: findStream('video'), audio: findStream('audio') };
}

export async function listVideoFrames(filePath) {
  const { stdout } = await execa`ffprobe -of json -select_streams v -show_frames ${filePath}`;
  return JSON.parse(stdout).frames;
}

/** A hash of all decoded frames, which is equal only for a copy that lost nothing. */
export async function hashVideoFrames(filePath) {
  const { stdout } = await execa`ffmpeg -i ${filePath} -an -fps_mode passthrough -f md5 -`;
  return stdout;
}

/** The first frame as displayed, reduced to a grid of `[red, green, blue]` cells, row by row. */
export async function readColorGrid(filePath, { columnCount, rowCount }) {
  const filter = `format=rgb24,scale=${columnCount}:${rowCount}:flags=neighbor`;
  const run = execa({ encoding: 'buffer', stripFinalNewline: false });
  const { stdout } = await run`ffmpeg -i ${filePath} -vf ${filter} -frames:v 1 -f rawvideo -`;
  const readCell = (_, index) => [...stdout.subarray(3 * index, 3 * index + 3)];
  return Array.from({ length: columnCount * rowCount }, readCell);
}

/** When the picture leaves black and the sound leaves silence. Audio plays back to back. */
export async function findFlashesAndBeeps(filePath) {
  const audioFilter = 'asetpts=STARTPTS+N/SR/TB,silencedetect=n=0.1:d=0.05';
  const { stderr } =
    await execa`ffmpeg -copyts -i ${filePath} -vf blackdetect=d=0 -af ${audioFilter} -f null -`;
  // Each filter also reports the end of the file.
  const readTimes = (pattern) =>
    [...stderr.matchAll(pattern)].map(([, time]) => +time).slice(0, -1);
  return {
    flashTimes: readTimes(/black_end:([\d.]+)/g),
    beepTimes: readTimes(/silence_end: ([\d.]+)/g),
  };
}
