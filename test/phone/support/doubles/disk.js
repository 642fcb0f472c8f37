import { device, isAndroid } from '../device.js';

// java.net.URI rejects these unescaped, although the JavaScript URL parser accepts them.
const INVALID_JAVA_URI_CHARACTERS = /[[\]^|{} ]/;

export function toPath(uri) {
  if (isAndroid && INVALID_JAVA_URI_CHARACTERS.test(uri)) {
    throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  }
  return decodeURIComponent(uri.replace('file://', '')).replace(/\/$/, '');
}

export function toUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFreeBytes() {
  const usedBytes = [...device.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  return device.capacityBytes - usedBytes;
}

export function writeFile(path, bytes) {
  const addedByteCount = bytes.length - (device.files.get(path)?.length ?? 0);
  if (addedByteCount > getFreeBytes()) {
    // iOS reports errors in the user's language.
    throw new Error(isAndroid ? 'write failed: ENOSPC' : 'لا توجد مساحة كافية');
  }
  device.files.set(path, bytes);
}
