import { Paths } from 'expo-file-system';

export function getFreeBytes() {
  return Paths.availableDiskSpace;
}

/** Android names ENOSPC in the message. iOS localizes its messages, so the free space decides. */
export function isOutOfSpace(error, requiredBytes) {
  return error.message.includes('ENOSPC') || getFreeBytes() < requiredBytes;
}
