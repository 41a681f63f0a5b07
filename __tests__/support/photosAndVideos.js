// Builds small media files, and passes them through `prepareOriginal`.
import {readFile} from 'node:fs/promises';

import {createPickedFile} from '../../dev/fakes/cacheFiles';
import {createNodeFileSystem} from '../../dev/node/fileSystem';
import {encodeUint32} from '../../src/crypto/encoding';
import {createMediaService} from '../../src/services/files/mediaService';

export const LOCATION = 'Lauterbrunnen';

/** Gives each test of a file its own file system. */
export const setUpOriginals = () => {
  let fileSystem;
  beforeEach(async () => {
    fileSystem = await createNodeFileSystem();
  });
  afterEach(() => fileSystem.dispose());

  const prepareOriginal = async sample =>
    createMediaService({platform: {fileSystem}}).prepareOriginal(
      await createPickedFile(fileSystem, {
        mime: 'application/octet-stream',
        ...sample,
      }),
    );
  return {
    prepareOriginal,
    readPrepared: async sample =>
      readFile((await prepareOriginal(sample)).path),
    listCacheFiles: () => fileSystem.listFiles(fileSystem.cacheDirectory),
  };
};

const concatParts = (...parts) =>
  Buffer.concat(parts.map(part => Buffer.from(part)));

const parseHex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');

const TIFF_DATA_OFFSET = 8;
export const TIFF_TYPES = {byte: 1, long: 4};

/** A big-endian TIFF with `data` at offset 8. Each of `entries` is `[tag, type, count, value or offset]`. */
export const encodeTiff = (data, entries) =>
  concatParts(
    'MM\0*',
    encodeUint32(TIFF_DATA_OFFSET + data.length),
    data,
    [0, entries.length],
    ...entries.flatMap(([tag, type, count, value = TIFF_DATA_OFFSET]) =>
      [tag * 0x10000 + type, count, value].map(encodeUint32),
    ),
    encodeUint32(0),
  );

export const encodeBox = (type, ...parts) => {
  const content = concatParts(...parts);
  return concatParts(encodeUint32(8 + content.length), type, content);
};

const encodeTable = (type, ...integers) =>
  encodeBox(type, ...[0, ...integers].map(encodeUint32));

/** An MP4 whose `mdat` holds the text `data`. `tracks` maps a handler type to its samples, each a substring of `data`. */
export const encodeMp4 = (data, tracks) => {
  const head = concatParts(encodeBox('ftyp', 'isom'), encodeBox('mdat', data));
  const encodeTrack = ([handlerType, samples]) => {
    const tables = encodeBox(
      'stbl',
      encodeTable('stsc', 1, 1, 1, 1),
      encodeTable(
        'stsz',
        0,
        samples.length,
        ...samples.map(({length}) => length),
      ),
      encodeTable(
        'stco',
        samples.length,
        ...samples.map(sample => head.indexOf(sample)),
      ),
    );
    const handler = encodeBox('hdlr', Buffer.alloc(8), handlerType);
    return encodeBox(
      'trak',
      encodeBox('mdia', handler, encodeBox('minf', tables)),
    );
  };
  return concatParts(
    head,
    encodeBox('moov', ...Object.entries(tracks).map(encodeTrack)),
  );
};

const encodeElement = (id, content) =>
  concatParts(parseHex(id), [0x80 + content.length], content);

/** A live recording, whose segment and cluster have no size, with the sample `frame` and LOCATION in its tags. */
export const encodeWebm = trackType =>
  concatParts(
    encodeElement('1a45dfa3', ''),
    parseHex('18538067 ff'),
    encodeElement(
      '1654ae6b',
      encodeElement('ae', encodeElement('83', [trackType])),
    ),
    parseHex('1f43b675 01ffffffffffffff'),
    encodeElement('a3', 'frame'),
    encodeElement('1254c367', LOCATION),
  );
