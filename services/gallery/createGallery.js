import { AppError } from '@stowreel/contract';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { getFreeBytes, isOutOfSpace } from '../transfer/diskSpace.js';
import { getDownloadedBytes, renameTemporaryFile } from '../transfer/temporaryFiles.js';
import { androidGallery } from './androidGallery.js';
import { iosGallery } from './iosGallery.js';

export function createGallery() {
  const platformGallery = Platform.OS === 'ios' ? iosGallery : androidGallery;

  async function saveVideo({ downloadId, fileName }) {
    const permission = await platformGallery.getPermission();
    if (permission !== 'granted') {
      throw new AppError('permission_denied', `The gallery permission is ${permission}.`);
    }
    // `Asset.create` copies the file, and Android keeps the partial copy if that fails.
    const sizeBytes = getDownloadedBytes(downloadId);
    if (getFreeBytes() < sizeBytes) {
      throw new AppError('insufficient_space', `The gallery copy needs ${sizeBytes} bytes.`);
    }

    try {
      const asset = await Asset.create(await renameTemporaryFile(downloadId, fileName));
      return asset.id;
    } catch (cause) {
      const code = isOutOfSpace(cause, sizeBytes) ? 'insufficient_space' : 'save_failed';
      throw new AppError(code, 'The media library rejected the file.', { cause });
    }
  }

  return { ...platformGallery, saveVideo };
}
