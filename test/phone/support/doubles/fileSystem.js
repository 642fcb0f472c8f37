import { device } from '../device.js';
import { deferWhileSuspended } from '../suspension.js';
import { getFreeBytes, toPath, toUri, writeFile } from './disk.js';
import { FileSystemDownloadTask } from './downloadTask.js';

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }

  validatePath() {}

  get path() {
    return device.galleryVideos.find(({ id }) => id === this.uri)?.path ?? toPath(this.uri);
  }

  get exists() {
    return device.files.has(this.path);
  }

  get size() {
    return device.files.get(this.path)?.length ?? null;
  }

  bytes = deferWhileSuspended(() => device.files.get(this.path));

  copy = deferWhileSuspended((target) => writeFile(target.path, device.files.get(this.path)));

  move = deferWhileSuspended((target) => {
    if (target.exists) throw new Error('Destination already exists');
    const bytes = device.files.get(this.path);
    this.delete();
    writeFile(target.path, bytes);
  });

  write(bytes) {
    writeFile(this.path, bytes);
  }

  delete() {
    if (!device.files.delete(this.path)) throw new Error(`uri '${this.uri}' does not exist`);
  }
}

/** A directory exists while it contains a file. */
class FileSystemDirectory {
  constructor(uri) {
    this.uri = uri.replace(/\/?$/, '/');
    this.pathPrefix = `${toPath(uri)}/`;
  }

  validatePath() {}

  create() {}

  get filePaths() {
    return [...device.files.keys()].filter((path) => path.startsWith(this.pathPrefix));
  }

  get exists() {
    return this.filePaths.length > 0;
  }

  listAsRecords() {
    const names = this.filePaths.map((path) => path.slice(this.pathPrefix.length).split('/')[0]);
    return [...new Set(names)].map((name) => ({
      uri: toUri(this.pathPrefix + name),
      isDirectory: !device.files.has(this.pathPrefix + name),
    }));
  }

  delete() {
    if (!this.exists) throw new Error(`uri '${this.uri}' does not exist`);
    this.filePaths.forEach((path) => device.files.delete(path));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemDownloadTask,
  documentDirectory: 'file:///app/documents/',
  cacheDirectory: 'file:///app/cache/',
  get availableDiskSpace() {
    return getFreeBytes();
  },
};
