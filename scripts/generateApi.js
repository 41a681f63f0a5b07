// Writes server/openapi.json from the handlers, and src/api/generated/ from that.
// With --check it writes nothing, and fails if either is stale.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {transformFileSync} from '@babel/core';
import prettier from 'prettier';

import prettierOptions from '../.prettierrc';
import {ROOT_DIRECTORY, SERVER_DIRECTORY} from '../dev/paths';
import {runScript} from '../dev/runScript';
import {buildServerBinary} from '../dev/services/serverBinary';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/api/generated');

// The generator always bundles an event stream reader that needs a streaming `fetch`.
const EVENT_STREAM_MODULE = `// This file is written by scripts/generateApi.js.
export const createSseClient = () => {
  throw new Error('fetch cannot stream on a phone; use platform.textStream');
};
`;

const listFiles = directory =>
  fs
    .readdirSync(directory, {recursive: true})
    .filter(name => path.extname(name) !== '');

const stripTypes = file => {
  const {code} = transformFileSync(file, {
    configFile: false,
    presets: ['@babel/preset-typescript'],
    retainLines: true,
  });
  return prettier.format(code, {...prettierOptions, parser: 'babel'});
};

/** Resolves with the generated contents by absolute path. */
const generateFiles = async () => {
  const document = execFileSync(buildServerBinary(), ['openapi'], {
    encoding: 'utf8',
  });
  const files = new Map([
    [path.join(SERVER_DIRECTORY, 'openapi.json'), document],
  ]);
  const typeScriptDirectory = fs.mkdtempSync(
    path.join(tmpdir(), 'lanyard-api-'),
  );
  const {createClient} = await import('@hey-api/openapi-ts');
  await createClient({
    input: JSON.parse(document),
    output: {path: typeScriptDirectory, entryFile: false, tsConfigPath: null},
    logs: {level: 'silent', file: false},
    plugins: [
      '@hey-api/client-axios',
      {name: 'zod', requests: false, dates: {offset: true}},
      {name: '@hey-api/sdk', validator: {response: 'zod'}},
    ],
  });
  // A file named types.gen.ts holds nothing but types.
  for (const name of listFiles(typeScriptDirectory).filter(
    file => !file.endsWith('types.gen.ts'),
  )) {
    files.set(
      path.join(OUTPUT_DIRECTORY, name.replace(/\.ts$/, '.js')),
      await stripTypes(path.join(typeScriptDirectory, name)),
    );
  }
  files.set(
    path.join(OUTPUT_DIRECTORY, 'core/serverSentEvents.gen.js'),
    EVENT_STREAM_MODULE,
  );
  fs.rmSync(typeScriptDirectory, {recursive: true});
  return files;
};

const checkFiles = files => {
  const staleFiles = [...files].filter(
    ([file, content]) =>
      !fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== content,
  );
  for (const [file] of staleFiles) {
    console.error(
      `${path.relative(ROOT_DIRECTORY, file)} is stale: run \`npm run generate:api\`.`,
    );
    process.exitCode = 1;
  }
};

const writeFiles = files => {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  for (const [file, content] of files) {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, content);
  }
};

runScript(async () => {
  const files = await generateFiles();
  if (process.argv.includes('--check')) {
    checkFiles(files);
  } else {
    writeFiles(files);
  }
});
