import assert from 'node:assert';
import {readFileSync} from 'node:fs';

import {DOMParser} from '@xmldom/xmldom';
import Parser from 'web-tree-sitter';

import {listNativeFiles} from './nativeFiles';

const GRAMMARS = {'.kt': 'kotlin', '.swift': 'swift'};
const XML_EXTENSIONS = ['.xml', '.plist', '.storyboard', '.xcprivacy'];

const findErrorNode = node => {
  const child = node.children.find(({hasError}) => hasError);
  return child ? findErrorNode(child) : node;
};

export default async () => {
  await Parser.init();
  const parser = new Parser();
  for (const [extension, grammar] of Object.entries(GRAMMARS)) {
    parser.setLanguage(
      await Parser.Language.load(
        require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
      ),
    );
    for (const file of listNativeFiles([extension])) {
      const {rootNode} = parser.parse(readFileSync(file, 'utf8'));
      assert(
        !rootNode.hasError,
        `${file}:${findErrorNode(rootNode).startPosition.row + 1} has a syntax error`,
      );
    }
  }
  for (const file of listNativeFiles(XML_EXTENSIONS)) {
    const onError = (level, message) => assert.fail(`${file}: ${message}`);
    new DOMParser({onError}).parseFromString(
      readFileSync(file, 'utf8'),
      'text/xml',
    );
  }
};
