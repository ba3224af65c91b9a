import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

interface DownloadOptions {
  /** The session token, sent as a bearer header. */
  token: string;
  signal?: AbortSignal;
}

/**
 * Files in the app's document directory. Paths are relative to it, because its absolute location
 * changes when iOS updates the app. A write creates missing directories and replaces the file.
 */
export interface FileStore {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Rejects unless the response is 2xx. A failed download leaves no file at `path`. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  /** Writes `text` as UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns a URI for display or upload, or null if there is no file. Never persist the URI. */
  resolveUri(path: string): Promise<string | null>;
  /** Returns the names of the entries in `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing if there is no file. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if there is no directory. */
  deleteDirectory(directory: string): Promise<void>;
  /** Deletes the output of a native module. Does nothing if `uri` is outside the cache directory. */
  deleteCacheFile(uri: string): Promise<void>;
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const deviceFileStore: FileStore = {
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async downloadFile(url, path, { token, signal }) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), {
      headers: { Authorization: `Bearer ${token}` },
      signal,
    });
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },

  async writeText(path, text) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    file.write(text);
  },

  async resolveUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    // `list` and `info` block the JavaScript thread for each file, and there are two per item.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  async deleteFile(path) {
    deleteIfExists(new File(Paths.document, path));
  },

  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, path));
  },

  async deleteCacheFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) {
      deleteIfExists(new File(uri));
    }
  },
};
