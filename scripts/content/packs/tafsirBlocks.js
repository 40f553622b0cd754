import { compile } from 'html-to-text';

// A control character marks a heading in the plain text, since no tafsir contains one.
const HEADING_MARK = '\u0001';
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4'];

function formatHeading(element, walkChildren, builder) {
  builder.openBlock();
  walkChildren(element.children, builder);
  builder.closeBlock({ blockTransform: (text) => HEADING_MARK + text });
}

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  formatters: { formatHeading },
  selectors: [
    ...HEADING_TAGS.map((selector) => ({ selector, format: 'formatHeading' })),
    { selector: 'a', format: 'inline' },
  ],
});

/** Converts HTML or plain text to a list of `{ type: "heading" | "paragraph", text }`. */
export function parseTafsirBlocks(html) {
  return convertHtml(html)
    .split('\n')
    .map((line) => ({
      type: line.startsWith(HEADING_MARK) ? 'heading' : 'paragraph',
      text: line.replace(HEADING_MARK, '').trim(),
    }))
    .filter(({ text }) => text !== '');
}
