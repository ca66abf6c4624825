import { parser, RuleType } from 'markdown-to-jsx/html';
import { spansOf, type Node, type Span } from './spans';

export type Passage =
  | { kind: 'paragraph' | 'code'; spans: Span[] }
  | { kind: 'heading'; level: number; spans: Span[] }
  | { kind: 'list'; items: { marker: string; passages: Passage[] }[] }
  | { kind: 'quote'; passages: Passage[] }
  | { kind: 'rule' };

/** Deeper lists and quotes are no longer indented. */
const DEEPEST = 4;
/** `[Am]: sad` is a chord and a remark here, where Markdown would hide it as a link's definition. */
const DEFINITION = /^([-*+>\d. ]*\[[^\]\n]*\]):/gm;

function blockOf(node: Node, depth: number): Passage[] | undefined {
  const inline = (nodes: Node[]) => nodes.flatMap(child => spansOf(child));
  const nested = (nodes: Node[]) => passagesOf(nodes, depth + 1);
  switch (node.type) {
    case RuleType.paragraph:
      return [{ kind: 'paragraph', spans: inline(node.children) }];
    case RuleType.heading:
      return [
        { kind: 'heading', level: node.level, spans: inline(node.children) },
      ];
    case RuleType.codeBlock:
      return [{ kind: 'code', spans: [{ text: node.text }] }];
    case RuleType.breakThematic:
      return [{ kind: 'rule' }];
    case RuleType.blockQuote: {
      const passages = nested(node.children);
      return depth < DEEPEST ? [{ kind: 'quote', passages }] : passages;
    }
    case RuleType.orderedList:
    case RuleType.unorderedList: {
      const items = node.items.map((item, index) => ({
        marker:
          node.type === RuleType.orderedList
            ? `${(node.start ?? 1) + index}.`
            : '•',
        passages: nested(item),
      }));
      return depth < DEEPEST
        ? [{ kind: 'list', items }]
        : items.flatMap(item => item.passages);
    }
    case RuleType.table:
      return [node.header, ...node.cells].map(row => ({
        kind: 'paragraph',
        spans: row.flatMap(cell => [{ text: ' | ' }, ...inline(cell)]).slice(1),
      }));
    default:
      return undefined;
  }
}

/** A list item's text comes without a paragraph around it, and gets one. */
function passagesOf(nodes: Node[], depth: number): Passage[] {
  let loose: Span[] | undefined;
  return nodes.flatMap((node): Passage[] => {
    const block = blockOf(node, depth);
    if (block) {
      loose = undefined;
      return block;
    }
    if (loose) {
      loose.push(...spansOf(node));
      return [];
    }
    loose = spansOf(node);
    return [{ kind: 'paragraph', spans: loose }];
  });
}

/** Markdown as the few things that the screen and the printed page both show. HTML stays text. */
export const readMarkdown = (text: string) =>
  passagesOf(
    parser(text.replace(DEFINITION, '$1\\:'), {
      breaks: true,
      disableFrontmatter: true,
      disableParsingRawHTML: true,
      enforceAtxHeadings: true,
      forceBlock: true,
    }),
    0,
  );
