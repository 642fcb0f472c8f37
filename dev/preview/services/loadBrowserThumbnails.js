import { createStore, del, entries, get, set } from 'idb-keyval';
import { fetchThumbnail } from '../../../services/thumbnails/fetchThumbnail.js';

// Fails to load as an image, like the path of an absent file on a phone.
const ABSENT_FILE_URI = 'data:,';

/** `getThumbnailUri` is synchronous, so every thumbnail gets its object URL in advance. */
export async function loadBrowserThumbnails() {
  const thumbnailStore = createStore('stowreel-thumbnails', 'thumbnails');
  const storedThumbnails = await entries(thumbnailStore);
  const urisById = new Map(storedThumbnails.map(([id, blob]) => [id, URL.createObjectURL(blob)]));

  return {
    getThumbnailUri: (id) => urisById.get(id) ?? ABSENT_FILE_URI,
    hasThumbnail: (id) => urisById.has(id),

    async downloadThumbnail({ id, url, headers }) {
      const blob = new Blob([await fetchThumbnail({ url, headers })], { type: 'image/jpeg' });
      await set(id, blob, thumbnailStore);
      urisById.set(id, URL.createObjectURL(blob));
    },

    async readThumbnail(id) {
      const blob = await get(id, thumbnailStore);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    async deleteThumbnail(id) {
      urisById.delete(id);
      await del(id, thumbnailStore);
    },
  };
}
