import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

const ADD_ONLY = true;

/** Asks for read access. Returns `{fileName}`, or `{status}` when the video cannot be read. */
async function locateVideo(assetId) {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return { status: 'unreadable' };
  try {
    return { fileName: await new Asset(assetId).getFilename() };
  } catch (error) {
    // With limited access, Photos also reports a video outside the user's selection as not found.
    const isMissing = error.code === 'ERR_ASSET_NOT_FOUND' && accessPrivileges === 'all';
    return { status: isMissing ? 'missing' : 'unreadable' };
  }
}

export const iosGallery = {
  getPermission: async () => (await getPermissionsAsync(ADD_ONLY)).status,
  requestPermission: async () => (await requestPermissionsAsync(ADD_ONLY)).status,

  // Add-only access cannot query the library.
  findSavedVideo: async () => null,

  async openVideo(assetId) {
    const { status } = await locateVideo(assetId);
    return status ? { status } : { status: 'playable', uri: assetId };
  },

  async shareVideo(assetId) {
    const { status, fileName } = await locateVideo(assetId);
    if (status) return { status };
    // Photos lets only this process read its file, so the receiving app gets a copy.
    const sharedFile = new File(Paths.cache, fileName);
    await new File(await new Asset(assetId).getUri()).copy(sharedFile, { overwrite: true });
    try {
      await shareAsync(sharedFile.uri);
    } finally {
      sharedFile.delete();
    }
    return { status: 'shared' };
  },
};
