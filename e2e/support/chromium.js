import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell is first, because it opens a page in a fraction of the time.
const PROGRAM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const MACOS_PATHS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const findChromium = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    PROGRAM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is missing: put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
};

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    // WebRTC on loopback, with generated media and no multicast.
    '--allow-loopback-in-peer-connection',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
  ],
};
