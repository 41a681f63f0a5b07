import assert from 'node:assert';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/paths';

const WRAPPER_FILE = 'src/native/lanDiscovery.js';
const KOTLIN_FILE =
  'android/app/src/main/java/app/lanyard/landiscovery/LanDiscoveryModule.kt';
const MANIFEST_FILE = 'android/app/src/main/AndroidManifest.xml';
const SWIFT_FILE = 'ios/Lanyard/LanDiscovery/LanDiscoveryModule.swift';
const EXPORTS_FILE = 'ios/Lanyard/LanDiscovery/LanDiscovery.m';
const PLIST_FILE = 'ios/Lanyard/Info.plist';
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

const readSource = file =>
  readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');

const assertContains = (file, pattern) =>
  assert(
    new RegExp(pattern).test(readSource(file)),
    `${file} has no match for /${pattern}/`,
  );

/** Returns the first group of every match, and throws when there is none. */
const listMatches = (file, pattern) => {
  assertContains(file, pattern.source);
  return [...readSource(file).matchAll(pattern)].map(([, group]) => group);
};

const checkMethod = name => {
  assertContains(KOTLIN_FILE, `@ReactMethod\\s+fun ${name}\\(`);
  assertContains(SWIFT_FILE, `@objc func ${name}\\(`);
  assertContains(EXPORTS_FILE, `RCT_EXTERN_METHOD\\(${name}[:)]`);
};

const checkEvent = name => {
  assertContains(KOTLIN_FILE, `emitEvent\\(\\s*"${name}"`);
  assertContains(SWIFT_FILE, `sendEvent\\(withName: "${name}"`);
  assertContains(SWIFT_FILE, `supportedEvents\\(\\)[^}]*"${name}"`);
};

const checkDeclarations = () => {
  assertContains(PLIST_FILE, 'NSLocalNetworkUsageDescription');
  assertContains(
    PLIST_FILE,
    'NSBonjourServices</key>\\s*<array>\\s*<string>_lanyard\\._tcp<',
  );
  assertContains(MANIFEST_FILE, 'permission\\.CHANGE_WIFI_MULTICAST_STATE');
  const [targetSdkVersion] = listMatches(
    'android/build.gradle',
    /targetSdkVersion = (\d+)/g,
  );
  if (Number(targetSdkVersion) >= LOCAL_NETWORK_PERMISSION_API_LEVEL) {
    assertContains(MANIFEST_FILE, 'permission\\.ACCESS_LOCAL_NETWORK');
  }
};

/** Checks that both platforms declare and export all that the LanDiscovery wrapper uses. */
export default async () => {
  listMatches(WRAPPER_FILE, /\bLanDiscovery\.(\w+)\(/g).forEach(checkMethod);
  listMatches(WRAPPER_FILE, /\b(lan[A-Z]\w+):/g).forEach(checkEvent);
  checkDeclarations();
};
