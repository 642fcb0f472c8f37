import PQueue from 'p-queue';

/** Limits how many video conversions run at once. Copies never enter the lane. */
export function createConversionLane({ maxConversions }) {
  const queue = new PQueue({ concurrency: maxConversions });
  return {
    async runConversion(convert, signal) {
      let conversion;
      try {
        await queue.add(() => (conversion = convert()), { signal });
      } finally {
        // On abort the queue rejects at once, before ffmpeg has exited.
        await conversion;
      }
    },
  };
}
