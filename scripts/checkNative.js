// Checks all of the native projects that can be checked without a platform SDK.
import {runScript} from '../dev/runScript';
import checkAutolinking from './native/checkAutolinking';
import checkLanDiscovery from './native/checkLanDiscovery';
import checkReleaseBundles from './native/checkReleaseBundles';
import checkSyntax from './native/checkSyntax';
import checkXcodeProject from './native/checkXcodeProject';

const CHECKS = {
  'Kotlin, Swift and XML syntax': checkSyntax,
  'Xcode project': checkXcodeProject,
  'LanDiscovery exports': checkLanDiscovery,
  autolinking: checkAutolinking,
  'release bundles': checkReleaseBundles,
};

runScript(async () => {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    await runCheck();
    console.log(`ok: ${name}`);
  }
});
