/** Text with a selection in it. */
export interface Edit {
  text: string;
  start: number;
  end: number;
}

export type Format = (edit: Edit) => Edit;

const LINE_MARK = /^(?:#{1,6}|[-*+]|\d+\.) /;

/** Puts marks around the selection, or a sample to type over. Marks that are there already come off. */
const surround =
  (open: string, close: string, sample: string): Format =>
  ({ text, start, end }) => {
    // Markdown ignores marks that face a space.
    const chosen = text.slice(start, end);
    const from = end - chosen.trimStart().length;
    const to = from + chosen.trim().length;
    const [before, after] = [text.slice(0, from), text.slice(to)];
    const halfOfBold = open === '*' && /(?:^|[^*])\*\*$/.test(before);
    const marked =
      before.endsWith(open) && after.startsWith(close) && !halfOfBold;
    const head = marked ? before.slice(0, -open.length) : before + open;
    const inner = chosen.trim() || (marked ? '' : sample);
    const tail = marked ? after.slice(close.length) : close + after;
    return {
      text: head + inner + tail,
      start: head.length,
      end: head.length + inner.length,
    };
  };

/** Begins each selected line with a mark, or takes it off if all have it. */
const prefix =
  (markOf: (index: number) => string): Format =>
  ({ text, start, end }) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const to = `${text}\n`.indexOf('\n', Math.max(start, end - 1));
    const lines = text.slice(from, to).split('\n');
    const marked = lines.every((line, index) => line.startsWith(markOf(index)));
    const head =
      text.slice(0, from) +
      lines
        .map(
          (line, index) =>
            (marked ? '' : markOf(index)) + line.replace(LINE_MARK, ''),
        )
        .join('\n');
    return {
      text: head + text.slice(to),
      start: head.length,
      end: head.length,
    };
  };

/** Leaves the address selected, so that a pasted one takes its place. */
function link({ text, start, end }: Edit): Edit {
  const chosen = text.slice(start, end);
  const address = chosen.startsWith('https://') ? chosen : 'https://';
  const head = `${text.slice(0, start)}[${chosen || 'link'}](`;
  return {
    text: `${head}${address})${text.slice(end)}`,
    start: head.length,
    end: head.length + address.length,
  };
}

/** What the toolbar's buttons do to the Markdown. */
export const FORMATS = {
  heading: prefix(() => '## '),
  bold: surround('**', '**', 'bold'),
  italic: surround('*', '*', 'italic'),
  bullets: prefix(() => '- '),
  numbers: prefix(index => `${index + 1}. `),
  link,
  chord: surround('[', ']', 'Am7'),
};
