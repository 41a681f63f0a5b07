import * as library from '@dr.pogodin/react-native-fs';

import {createFileSystem} from '../../src/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  exists: async () => true,
  stat: async () => ({size: 10}),
  mkdir: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  write: jest.fn(),
}));

const fileSystem = createFileSystem({
  base64_variants: {},
  to_base64: bytes => Buffer.from(bytes).toString('base64'),
  from_base64: text => Uint8Array.from(Buffer.from(text, 'base64')),
});

const createEntry = (path, size) => ({
  path,
  size,
  isDirectory: () => size === undefined,
});
const mockDirectories = entriesByPath =>
  library.readDir.mockImplementation(async path => entriesByPath[path] ?? []);

beforeEach(() => jest.resetAllMocks());

test('read passes the length before the offset', async () => {
  library.read.mockResolvedValue('AQI=');

  expect(await fileSystem.read('/a', 5, 2)).toEqual(Uint8Array.of(1, 2));
  expect(library.read).toHaveBeenCalledWith('/a', 2, 5, 'base64');
});

test('a read at the end of the file is empty', async () => {
  library.read.mockRejectedValue(new Error('length=-1'));

  expect(await fileSystem.read('/a', 10, 2)).toHaveLength(0);
});

test('write passes base64 and the offset', async () => {
  await fileSystem.write('/a', 5, Uint8Array.of(1, 2));

  expect(library.write).toHaveBeenCalledWith('/a', 'AQI=', 5, 'base64');
});

test("a directory's size includes its subdirectories", async () => {
  mockDirectories({
    '/a': [createEntry('/a/file', 3), createEntry('/a/b')],
    '/a/b': [createEntry('/a/b/file', 4)],
  });

  expect(await fileSystem.getDirectorySize('/a')).toBe(7);
});

test('listFiles returns the paths of files, and of no directory', async () => {
  mockDirectories({
    '/a': [createEntry('/a/file', 3), createEntry('/a/b')],
    '/a/b': [createEntry('/a/b/file', 4)],
  });

  expect(await fileSystem.listFiles('/a')).toEqual(['/a/file', '/a/b/file']);
});

test.each(['clearCache', 'clearAll'])(
  '%s removes the files that pickers left',
  async method => {
    mockDirectories({
      '/caches': [createEntry('/caches/thumbnails')],
      '/temporary': [createEntry('/temporary/photo.jpg', 1)],
    });

    await fileSystem[method]();

    expect(library.unlink).toHaveBeenCalledWith('/caches/thumbnails');
    expect(library.unlink).toHaveBeenCalledWith('/temporary/photo.jpg');
  },
);

test('a URI escapes the reserved characters of a name', () => {
  expect(fileSystem.getUri('/a/Map #2.pdf')).toBe('file:///a/Map%20%232.pdf');
});

test('a failed read inside the file rejects', async () => {
  library.read.mockRejectedValue(new Error('EIO'));

  await expect(fileSystem.read('/a', 9, 2)).rejects.toThrow('EIO');
});

test('copyRange writes the base64 that it read', async () => {
  library.read.mockResolvedValue('AQI=');

  await fileSystem.copyRange(
    {path: '/a', offset: 5},
    {path: '/b', offset: 7},
    2,
  );

  expect(library.write).toHaveBeenCalledWith('/b', 'AQI=', 7, 'base64');
});
