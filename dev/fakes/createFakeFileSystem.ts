import axios from 'axios';

import type { DirectoryPath, FileSystem } from '@/services/device/media/MediaServices';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FakeFileSystem extends FileSystem {
  /** Returns the URI of a new temporary file, as a picker or a recorder would create it. */
  createTemporaryFile: (content: Bytes, mime?: string) => string;
  readFile: (uri: string) => Bytes;
  /** Every file's path, such as "cache/a/b.pdf". Temporary files have the path "temporary". */
  listPaths: () => string[];
}

/** Returns a file system in memory. A file keeps the URI from `createUri` when it moves. */
export function createFakeFileSystem(
  createUri: (content: Bytes, mime?: string) => string = () => `file:///${crypto.randomUUID()}`,
): FakeFileSystem {
  const filesByUri = new Map<string, { uri: string; path: string; content: Bytes }>();

  function createTemporaryFile(content: Bytes, mime?: string): string {
    const uri = createUri(content, mime);
    filesByUri.set(uri, { uri, path: 'temporary', content });
    return uri;
  }

  function readFile(uri: string): Bytes {
    const file = filesByUri.get(uri);
    if (!file) {
      throw new Error(`the file does not exist: uri=${uri}`);
    }
    return file.content;
  }

  function listDirectory(directory: DirectoryPath): { name: string; uri: string }[] {
    return [...filesByUri.values()]
      .filter(({ path }) => path.startsWith(`${directory.join('/')}/`))
      .map(({ uri, path }) => ({ uri, name: path.split('/')[directory.length] ?? '' }));
  }

  return {
    createTemporaryFile,
    readFile,
    listPaths: () => [...filesByUri.values()].map(({ path }) => path),
    listDirectory,
    deleteDirectory: (path) => listDirectory(path).forEach(({ uri }) => filesByUri.delete(uri)),
    importFile: async (uri, directory, fileName) => {
      const content = readFile(uri);
      filesByUri.set(uri, { uri, path: [...directory, fileName].join('/'), content });
      return content.byteLength;
    },
    discardFile: (uri) => void filesByUri.delete(uri),
    readChunk: (uri, offset, length) =>
      new Uint8Array(readFile(uri).subarray(offset, offset + length)).buffer,
    downloadFile: async (url, { signal, onProgress }) => {
      const { data, headers } = await axios.get<ArrayBuffer>(url, {
        responseType: 'arraybuffer',
        signal,
        onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return createTemporaryFile(new Uint8Array(data), String(headers['content-type']));
    },
  };
}
