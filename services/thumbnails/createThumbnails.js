import { Directory, File, Paths } from 'expo-file-system';
import { fetchThumbnail } from './fetchThumbnail.js';

export function createThumbnails() {
  const directory = new Directory(Paths.document, 'thumbnails');
  const directoryUri = directory.uri;
  const getThumbnailUri = (id) => `${directoryUri}${id}.jpg`;
  const getThumbnailFile = (id) => new File(getThumbnailUri(id));

  async function deleteThumbnail(id) {
    const file = getThumbnailFile(id);
    if (file.exists) file.delete();
  }

  return {
    getThumbnailUri,
    deleteThumbnail,
    hasThumbnail: (id) => getThumbnailFile(id).exists,

    async downloadThumbnail({ id, url, headers }) {
      const bytes = await fetchThumbnail({ url, headers });
      directory.create({ idempotent: true });
      try {
        getThumbnailFile(id).write(bytes);
      } catch (error) {
        await deleteThumbnail(id);
        throw error;
      }
    },

    async readThumbnail(id) {
      const file = getThumbnailFile(id);
      return file.exists ? file.bytes() : null;
    },
  };
}
