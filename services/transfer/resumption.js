import pTimeout from 'p-timeout';
import { getDownloadedBytes } from './temporaryFiles.js';

const PAUSE_TIMEOUT_MS = 3000;

/** Android writes straight to the destination file, and its resume data is a byte offset. */
export const androidResumption = {
  takeResumeData({ downloadId }) {
    const offset = getDownloadedBytes(downloadId);
    return offset > 0 ? String(offset) : undefined;
  },

  async interruptTask(task) {
    task.cancel();
  },
};

/** iOS keeps the partial file itself. Only the opaque data from a pause can continue it, once. */
export function createIosResumption() {
  const resumeDataByUrl = new Map();

  return {
    takeResumeData({ url }) {
      const resumeData = resumeDataByUrl.get(url);
      resumeDataByUrl.delete(url);
      return resumeData;
    },

    async interruptTask(task) {
      await pTimeout(task.pauseAsync(), { milliseconds: PAUSE_TIMEOUT_MS });
      const { url, resumeData } = task.savable();
      resumeDataByUrl.set(url, resumeData);
    },
  };
}
