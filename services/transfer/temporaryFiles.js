import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Each download has one directory with at most one file, which is renamed before it is saved.
const INITIAL_FILE_NAME = 'download.mp4';

function getRootDirectory() {
  // Android purges the cache of a running app; iOS copies documents into device backups.
  return new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'downloads');
}

function getDownloadDirectory(downloadId) {
  return new Directory(getRootDirectory(), downloadId);
}

/** Android reads the MIME type from a URI only if its file name is within `A-Za-z0-9._-%`. */
function encodeFileName(fileName) {
  return encodeURIComponent(fileName).replace(
    /[!'()*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

function findTemporaryFile(downloadId) {
  const directory = getDownloadDirectory(downloadId);
  return directory.exists ? directory.list()[0] : undefined;
}

/** Returns the download's file, which may not exist yet. */
export function getTemporaryFile(downloadId) {
  return (
    findTemporaryFile(downloadId) ?? new File(getDownloadDirectory(downloadId), INITIAL_FILE_NAME)
  );
}

/** Gives the file the name that it will have in the gallery, and returns its new URI. */
export async function renameTemporaryFile(downloadId, fileName) {
  const uri = getDownloadDirectory(downloadId).uri + encodeFileName(fileName);
  const renamedFile = new File(uri);
  // `File.rename` is not used because it copies the whole file on Android 7.
  if (!renamedFile.exists) await getTemporaryFile(downloadId).move(renamedFile);
  return uri;
}

export function deleteTemporaryFile(downloadId) {
  const directory = getDownloadDirectory(downloadId);
  if (directory.exists) directory.delete();
}

export function getDownloadedBytes(downloadId) {
  return findTemporaryFile(downloadId)?.size ?? 0;
}

export function listDownloadIds() {
  const rootDirectory = getRootDirectory();
  return rootDirectory.exists ? rootDirectory.list().map(({ name }) => name) : [];
}
