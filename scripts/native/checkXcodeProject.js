import assert from 'node:assert';
import path from 'node:path';

import xcode from 'xcode';

import {ROOT_DIRECTORY} from '../../dev/paths';
import {listNativeFiles} from './nativeFiles';

/** Checks that the project file parses, and compiles exactly the sources on disk. */
export default () => {
  const project = xcode
    .project(path.join(ROOT_DIRECTORY, 'ios/Lanyard.xcodeproj/project.pbxproj'))
    .parseSync();
  const compiledNames = project
    .pbxSourcesBuildPhaseObj()
    .files.map(({value}) => {
      const {fileRef} = project.pbxBuildFileSection()[value];
      return path.basename(
        project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', ''),
      );
    });
  const sourceNames = listNativeFiles(['.swift', '.m']).map(file =>
    path.basename(file),
  );
  assert.deepStrictEqual(compiledNames.sort(), sourceNames.sort());
};
