import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const ANDROID_10_API_LEVEL = 29;
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const VIDEO_MIME_TYPE = 'video/mp4';
// MediaStore keeps the row of a video in the trash, and gives its file this prefix.
const TRASHED_FILE_PREFIX = '/.trashed-';

// From Android 11, an app adds and reads its own videos without a permission.
const needsStoragePermission = () => Platform.Version <= ANDROID_10_API_LEVEL;

/** Returns `{fileUri}`, or `{status}` when the video cannot be read. */
async function locateVideo(assetId) {
  try {
    const fileUri = await new Asset(assetId).getUri();
    return fileUri.includes(TRASHED_FILE_PREFIX) ? { status: 'missing' } : { fileUri };
  } catch (error) {
    return { status: error.code === 'ERR_ASSET_PROPERTY_NOT_FOUND' ? 'missing' : 'unreadable' };
  }
}

export const androidGallery = {
  async getPermission() {
    return needsStoragePermission() ? (await getPermissionsAsync()).status : 'granted';
  },

  // One prompt covers write and read access. Play and Share need the second.
  async requestPermission() {
    return needsStoragePermission() ? (await requestPermissionsAsync()).status : 'granted';
  },

  /** Returns the id of the newest match. */
  async findSavedVideo({ fileName, sizeBytes, since }) {
    if ((await androidGallery.getPermission()) !== 'granted') return null;
    const recentVideos = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.VIDEO)
      .gte(AssetField.MODIFICATION_TIME, since)
      .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: true })
      .exeForMetadata();
    // Android appends a counter to the stem of a name that is taken.
    const stem = fileName.replace(/\.mp4$/, '');
    const savedVideo = recentVideos.findLast(
      ({ id, filename }) => filename?.startsWith(stem) && new File(id).size === sizeBytes,
    );
    return savedVideo?.id ?? null;
  },

  async openVideo(assetId) {
    const { status } = await locateVideo(assetId);
    if (status) return { status };
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: assetId,
        type: VIDEO_MIME_TYPE,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch (error) {
      // That code follows a double tap. Any other means that no installed app plays video.
      if (error.code !== 'E_ACTIVITY_ALREADY_STARTED') return { status: 'playable', uri: assetId };
    }
    return { status: 'opened' };
  },

  async shareVideo(assetId) {
    const { status, fileUri } = await locateVideo(assetId);
    if (status) return { status };
    await shareAsync(fileUri, { mimeType: VIDEO_MIME_TYPE });
    return { status: 'shared' };
  },
};
