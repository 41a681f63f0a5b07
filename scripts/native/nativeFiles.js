import {readdirSync} from 'node:fs';
import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/paths';

const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Lanyard'];

/** Returns the absolute paths of the app's own native files that have one of `extensions`. */
export const listNativeFiles = extensions =>
  SOURCE_DIRECTORIES.flatMap(name => {
    const directory = path.join(ROOT_DIRECTORY, name);
    return readdirSync(directory, {recursive: true}).map(file =>
      path.join(directory, file),
    );
  }).filter(file => extensions.includes(path.extname(file)));
