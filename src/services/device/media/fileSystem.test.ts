import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { fileSystem } from './fileSystem';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    static downloadFileAsync = jest.fn();
  }
  for (const name of ['create', 'copy', 'move', 'delete', 'open']) {
    Entry.prototype[name] = jest.fn();
  }
  const Paths = { document: 'file:///documents', cache: 'file:///cache' };
  return { File: Entry, Directory: Entry, FileMode: { ReadOnly: 'r' }, Paths };
});

afterEach(() => jest.clearAllMocks());

it('moves a file of the app to a fully escaped URI', async () => {
  await fileSystem.importFile('file:///cache/a', ['documents', 'id'], '[v2] 50%.pdf');

  expect(File.prototype.move.mock.lastCall[0].uri).toBe(
    'file:///documents/id/%5Bv2%5D%2050%25.pdf',
  );
});

it('never moves or deletes the original behind a content URI', async () => {
  await fileSystem.importFile('content://drive/1', ['documents', 'id'], 'a.pdf');
  fileSystem.discardFile('content://drive/1');

  expect(File.prototype.copy).toHaveBeenCalledTimes(1);
  expect(File.prototype.move).not.toHaveBeenCalled();
  expect(File.prototype.delete).not.toHaveBeenCalled();
});

it.each([
  [0, [[{ from: 'content://drive/1', to: 'file:///documents/id/a.pdf' }]]],
  [1, []],
])('streams a content URI only if its copy is empty: size=%i', async (size, expectedCalls) => {
  File.prototype.copy.mockImplementationOnce((destination) => Object.assign(destination, { size }));

  await fileSystem.importFile('content://drive/1', ['documents', 'id'], 'a.pdf');

  expect(copyAsync.mock.calls).toEqual(expectedCalls);
});

it('reads exactly the bytes at an offset', () => {
  const handle = { close: jest.fn(), readBytes: () => Uint8Array.of(1, 2, 3, 4).subarray(1, 3) };
  File.prototype.open.mockReturnValue(handle);

  const chunk = fileSystem.readChunk('file:///a', 7, 2);

  expect([...new Uint8Array(chunk)]).toEqual([2, 3]);
  expect(handle.offset).toBe(7);
});

it('closes the handle after reading a chunk', () => {
  const handle = { close: jest.fn(), readBytes: () => Uint8Array.of(1) };
  File.prototype.open.mockReturnValue(handle);

  fileSystem.readChunk('file:///a', 0, 1);

  expect(handle.close).toHaveBeenCalledTimes(1);
});

it('downloads into the directory of partial downloads, which it creates', async () => {
  const uri = await fileSystem.downloadFile('https://example.com', {});

  expect(uri).toBe('file:///cache/partial-downloads/uuid');
  expect(File.prototype.create).toHaveBeenCalledTimes(1);
});

it('deletes a partial download', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('connection reset'));

  await expect(fileSystem.downloadFile('https://example.com', {})).rejects.toThrow(
    'connection reset',
  );

  expect(File.prototype.delete).toHaveBeenCalledTimes(1);
});
