import {Lexer} from 'marked';

/**
 * @typedef {{text: string, marks: Array<'strong'|'em'|'del'|'code'>}} Span
 *
 * @typedef {{type: 'paragraph'|'heading', spans: Span[]}
 *   | {type: 'code', text: string}
 *   | {type: 'quote', blocks: Block[]}
 *   | {type: 'list', items: Array<{marker: string, blocks: Block[]}>}
 *   | {type: 'table', rows: Span[][][]}
 *   | {type: 'rule'}} Block
 */

/** Deeper quotes and lists are shown as their source, because a phone has no room to indent them. */
const MAX_BLOCK_DEPTH = 5;

const toSpans = (tokens, marks = []) =>
  tokens.flatMap(token => {
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return toSpans(token.tokens, [...marks, token.type]);
      case 'codespan':
        return {text: token.text, marks: [...marks, 'code']};
      case 'br':
        return {text: '\n', marks};
      case 'link':
        // The address is always shown, so that a label cannot disguise it.
        return token.raw.startsWith('[') && token.text !== token.href
          ? [...toSpans(token.tokens, marks), {text: ` (${token.href})`, marks}]
          : {text: token.text, marks};
      default:
        // For an image this is its description, and for HTML its source.
        return {text: token.text ?? '', marks};
    }
  });

const getListMarker = (list, index) => {
  const {task, checked} = list.items[index];
  if (task) {
    return checked ? '☑' : '☐';
  }
  return list.ordered ? `${list.start + index}.` : '•';
};

const toPlainParagraph = text => ({
  type: 'paragraph',
  spans: [{text: text.trim(), marks: []}],
});

const toBlock = (token, depth) => {
  if (depth > MAX_BLOCK_DEPTH) {
    return toPlainParagraph(token.raw);
  }
  switch (token.type) {
    case 'heading':
      return {type: 'heading', spans: toSpans(token.tokens)};
    case 'paragraph':
    case 'text':
      return {type: 'paragraph', spans: toSpans(token.tokens)};
    case 'code':
      return {type: 'code', text: token.text};
    case 'blockquote':
      return {type: 'quote', blocks: toBlocks(token.tokens, depth + 1)};
    case 'list':
      return {
        type: 'list',
        items: token.items.map((item, index) => ({
          marker: getListMarker(token, index),
          blocks: toBlocks(item.tokens, depth + 1),
        })),
      };
    case 'table':
      return {
        type: 'table',
        rows: [
          token.header.map(cell => toSpans(cell.tokens, ['strong'])),
          ...token.rows.map(row => row.map(cell => toSpans(cell.tokens))),
        ],
      };
    case 'hr':
      return {type: 'rule'};
    default:
      return toPlainParagraph(token.raw);
  }
};

const toBlocks = (tokens, depth) =>
  tokens
    .filter(({type}) => !['space', 'def', 'checkbox'].includes(type))
    .map(token => toBlock(token, depth));

/** @returns {Block[]} Text and layout only: no block or span can load or run anything. */
export const parseMarkdown = text => {
  try {
    return toBlocks(Lexer.lex(text), 0);
  } catch {
    // The lexer overflows the stack on thousands of nested markers.
    return [toPlainParagraph(text)];
  }
};
