// `npm run screenshots -- DIRECTORY [Playwright arguments]`
import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY [file filter]');
  process.exit(2);
}
const {status} = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--project=screenshots',
    ...playwrightArguments,
  ],
  {
    env: {...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory)},
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
