// Converts an article's Markdown to the blocks that the app draws. docs/shelf.md has the format.
import assert from 'node:assert/strict';
import { isContentId } from '@rehal/domain/shelf/articles';
import { compareVerseKeys, formatVerseKey, parseVerseKey } from '@rehal/domain/verseKeys';
import { marked } from 'marked';

const DIRECTIVE_PATTERN = /^::(\w+)\s*(.*)$/s;
const CHECKLIST_ITEM_PATTERN = /^(.+) <!-- (\S+) -->$/;

/** `text` is a verse key, or a range within one surah such as "11:25-49". */
export function parseVerseRange(text) {
  const [firstVerseKey, lastVerse] = text.split('-');
  const { surah, verse } = parseVerseKey(firstVerseKey);
  const lastVerseKey = formatVerseKey({ surah, verse: lastVerse ?? verse });
  assert(compareVerseKeys(firstVerseKey, lastVerseKey) <= 0, `verse range ${text} is reversed`);
  return { firstVerseKey, lastVerseKey };
}

function readPlainText(inlineTokens) {
  const markup = inlineTokens.find(({ type }) => type !== 'text');
  assert(!markup, `unsupported inline markup: ${markup?.raw}`);
  const text = inlineTokens.map(({ raw }) => raw).join('');
  // A no-break space keeps the honorific on the line of the name before it.
  return text.replace(/\s+/g, ' ').replaceAll(' ﷺ', '\u00a0ﷺ').trim();
}

/** Bold text at the start of a note or a list item is its `title`. */
function readTitledText({ tokens: [paragraph, ...nestedTokens] }) {
  assert(nestedTokens.length === 0, `expected a single paragraph: ${paragraph.raw}`);
  const [firstToken, ...otherTokens] = paragraph.tokens;
  return firstToken.type === 'strong'
    ? { title: firstToken.text, text: readPlainText(otherTokens) }
    : { text: readPlainText(paragraph.tokens) };
}

function readChecklistItem(item) {
  const [, text, id] = CHECKLIST_ITEM_PATTERN.exec(item.text) ?? [];
  assert(isContentId(id), `checklist item must end with <!-- id -->: ${item.text}`);
  return { id, text };
}

const DIRECTIVE_PARSERS = {
  verse: (argument) => ({ range: parseVerseRange(argument) }),
  supplication: (argument, { getSupplication }) => getSupplication(argument),
  lesson: (argument) => ({ text: argument.replace(/\s+/g, ' ') }),
  questions: (argument) => ({ items: argument.split('\n').map((text) => ({ text })) }),
};

function parseParagraph({ text, tokens }, resources) {
  const [, type, argument] = DIRECTIVE_PATTERN.exec(text) ?? [];
  if (type) {
    assert(Object.hasOwn(DIRECTIVE_PARSERS, type), `unknown directive ::${type}`);
    assert(argument, `directive ::${type} has no argument`);
    return { type, ...DIRECTIVE_PARSERS[type](argument, resources) };
  }
  if (tokens.length === 1 && tokens[0].type === 'image') {
    const { href, text: description } = tokens[0];
    assert(description, `image ${href} has no description`);
    return { type: 'image', illustrationId: resources.getIllustrationId(href), description };
  }
  return { type: 'paragraph', text: readPlainText(tokens) };
}

const BLOCK_PARSERS = {
  paragraph: parseParagraph,
  heading: ({ tokens }) => ({ type: 'heading', text: readPlainText(tokens) }),
  blockquote: (token) => ({ type: 'note', ...readTitledText(token) }),
  list: ({ items, ordered }) =>
    items[0].task
      ? { type: 'checklist', items: items.map(readChecklistItem) }
      : { type: 'list', isNumbered: ordered, items: items.map(readTitledText) },
  table: ({ header, rows }) => ({
    type: 'table',
    rows: [header, ...rows].map((cells) => cells.map(({ tokens }) => readPlainText(tokens))),
  }),
};

function parseBlock(token, resources) {
  assert(token.type in BLOCK_PARSERS, `unsupported ${token.type} block: ${token.raw}`);
  return BLOCK_PARSERS[token.type](token, resources);
}

/**
 * Returns `{ title, summary, blocks }`. `resources` has `getSupplication(id)` and
 * `getIllustrationId(fileName)`, which throw for an unknown argument.
 */
export function parseArticle(markdown, resources) {
  const [title, summary, ...blocks] = marked
    .lexer(markdown)
    .filter(({ type }) => type !== 'space')
    .map((token) => parseBlock(token, resources));
  assert(
    title?.type === 'heading' && summary?.type === 'paragraph' && blocks[0]?.type === 'heading',
    'article must start with a title, a summary paragraph and a section heading',
  );
  return { title: title.text, summary: summary.text, blocks };
}

/** The text that a block displays. A verse block has none, since its text is in quran.db. */
export function getBlockText({ title, text, arabic, transliteration, items = [], rows = [] }) {
  const parts = [title, text, transliteration, arabic, ...items.map(getBlockText), ...rows.flat()];
  return parts.filter(Boolean).join(' ');
}

export function countWords(blocks) {
  return blocks.flatMap((block) => getBlockText(block).match(/\S+/g) ?? []).length;
}
