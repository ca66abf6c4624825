import { RuleType, type MarkdownToJSX } from 'markdown-to-jsx/html';
import { parseChord } from '../../theory/chords';

export type Node = MarkdownToJSX.ASTNode;

/** A stretch of text in one style. */
export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  /** Always https. */
  link?: string;
  /** The symbol of the chord that it plays. */
  chord?: string;
}

type Style = Omit<Span, 'text'>;

const HTTPS = /^https:\/\/[^\s/][^\s"<>]*$/i;
const STYLES: Partial<Record<string, Style>> = {
  strong: { bold: true },
  em: { italic: true },
};
/** Formats that we do not offer keep their marks. */
const MARKS: Partial<Record<string, string>> = { del: '~~', mark: '==' };

const withChords = (text: string, style: Style): Span[] =>
  text.split(/(\[[A-H][^[\]]*\])/).flatMap((part, index) => {
    const name = part.slice(1, -1);
    const chord = index % 2 === 1 && !style.link && parseChord(name);
    if (chord) {
      return { ...style, text: name, chord: chord.symbol };
    }
    return part ? { ...style, text: part } : [];
  });

/** Any other link than an https one is shown as it was typed. */
function linked(inner: Span[], target: string, style: Style): Span[] {
  const words = inner.map(span => span.text).join('');
  if (HTTPS.test(target)) {
    return (words ? inner : [{ text: target }]).map(span => ({
      ...span,
      chord: undefined,
      link: target,
    }));
  }
  return withChords(
    words && target.endsWith(words) ? words : `[${words}](${target})`,
    style,
  );
}

export function spansOf(node: Node, style: Style = {}): Span[] {
  const within = (nodes: Node[], inner = style) =>
    nodes.flatMap(child => spansOf(child, inner));
  switch (node.type) {
    case RuleType.text:
      return withChords(node.text, style);
    case RuleType.textFormatted: {
      const marks = withChords(MARKS[node.tag] ?? '', style);
      return [
        ...marks,
        ...within(node.children, { ...style, ...STYLES[node.tag] }),
        ...marks,
      ];
    }
    case RuleType.link:
      return linked(within(node.children), node.target ?? '', style);
    case RuleType.image:
      return linked(
        [{ ...style, text: node.alt ?? '' }],
        node.target ?? '',
        style,
      );
    case RuleType.breakLine:
      return [{ text: '\n' }];
    case RuleType.gfmTask:
      return [{ text: node.completed ? '[x]' : '[ ]' }];
    case RuleType.footnoteReference:
      return [{ ...style, text: `[^${node.text}]` }];
    default:
      return 'text' in node && node.text ? [{ ...style, text: node.text }] : [];
  }
}
