import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { partialDownloadsPath, type DirectoryPath, type FileSystem } from './MediaServices';

function getDirectory([area, ...segments]: DirectoryPath): Directory {
  return new Directory(area === 'documents' ? Paths.document : Paths.cache, ...segments);
}

function ensureDirectory(path: DirectoryPath): Directory {
  const directory = getDirectory(path);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Android's document picker returns the user's original, which a move would delete. */
function isForeignFile(uri: string): boolean {
  return uri.startsWith('content://');
}

async function copyForeignFile(uri: string, destination: File): Promise<void> {
  await new File(uri).copy(destination);
  // A provider can serve its file through a pipe, whose size is 0, and `copy` then succeeds without
  // reading anything. The legacy function reads to the end, but blocks the shared module queue.
  if (destination.size === 0) {
    await copyAsync({ from: uri, to: destination.uri });
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileSystem: FileSystem = {
  listDirectory: (path) => {
    const directory = getDirectory(path);
    return directory.exists ? directory.list() : [];
  },

  deleteDirectory: (path) => deleteIfPresent(getDirectory(path)),

  importFile: async (uri, path, fileName) => {
    // The library leaves characters such as "[" unescaped, and Android then rejects the URI.
    const destination = new File(`${ensureDirectory(path).uri}/${encodeURIComponent(fileName)}`);
    if (isForeignFile(uri)) {
      await copyForeignFile(uri, destination);
    } else {
      await new File(uri).move(destination);
    }
    return destination.size;
  },

  discardFile: (uri) => {
    if (!isForeignFile(uri)) {
      deleteIfPresent(new File(uri));
    }
  },

  readChunk: (uri, offset, length) => {
    // `File.slice` would load the whole file.
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      const bytes = handle.readBytes(length);
      return bytes.byteLength === bytes.buffer.byteLength ? bytes.buffer : bytes.slice().buffer;
    } finally {
      handle.close();
    }
  },

  downloadFile: async (url, { signal, onProgress }) => {
    const destination = new File(ensureDirectory(partialDownloadsPath), randomUUID());
    try {
      await File.downloadFileAsync(url, destination, {
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      return destination.uri;
    } catch (error) {
      // Android writes to the destination directly, so a failure leaves a partial file.
      deleteIfPresent(destination);
      throw error;
    }
  },
};
