import { STANDARD_TUNING, STRINGS } from '../neck';
import { endingsOver } from './endings';
import { attachProse, readProse } from './prose';
import { linesOf } from './rows';
import { sectionsOf } from './sections';
import { adjust, type Setup } from './setup';
import { readStave } from './stave';
import type { Block, Line, Problem, Row, Tab } from './types';

function problem(lines: Line[], cause: string): Problem {
  const [first, last] = [lines[0].number, lines[lines.length - 1].number];
  const place = first === last ? `Line ${first}` : `Lines ${first} to ${last}`;
  return {
    kind: 'problem',
    message: `${place}: ${cause}`,
    lines: lines.map(({ text }) => text),
  };
}

/** Rows that make no stave are a problem if they were meant as one, and otherwise text. */
function unplaced(rows: Row[]): Block[] {
  const meant = rows.some(
    ({ body }) => /--|[–—]/.test(body) && /[\d|]/.test(body),
  );
  const cause =
    rows.length === STRINGS.length
      ? 'these string names make no guitar tuning.'
      : `a stave needs 6 strings, and this one has ${rows.length}.`;
  return meant ? [problem(rows, cause)] : rows.map(row => readProse(row.text));
}

function blocksOf(rows: Row[], before: Line[], setup: Setup): Block[] {
  const reading = readStave(rows, setup);
  if (!reading) {
    return unplaced(rows);
  }
  const { names, margin, bars, remark, faults } = reading;
  const endings = endingsOver(reading, before);
  return [
    {
      kind: 'stave',
      names,
      margin,
      bars,
      endings,
      above: [],
      below: [],
      remark,
    },
    ...faults.map(({ row, cause }) => problem([rows[row]], cause)),
  ];
}

export const stavesOf = (blocks: Block[]) =>
  blocks.filter(block => block.kind === 'stave');

/** Reads text tab as people write it. What is no stave comes back as text, or as a problem with its cause. */
export function parseTab(text: string): Tab {
  const sections = sectionsOf(linesOf(text));
  // A capo or tuning holds from its line on, but a footnote holds from the start.
  let setup = sections
    .slice(sections.findLastIndex(Array.isArray) + 1)
    .flat()
    .reduce<Setup>((last, line) => adjust(last, line.text), {
      tuning: STANDARD_TUNING,
      capo: 0,
    });
  const sinceStave: Line[] = [];
  const blocks = attachProse(
    sections.flatMap(section => {
      if (Array.isArray(section)) {
        return blocksOf(section, sinceStave.splice(0), setup);
      }
      sinceStave.push(section);
      setup = adjust(setup, section.text);
      return readProse(section.text);
    }),
  );
  const steps = stavesOf(blocks).flatMap(({ bars }) =>
    bars.flatMap(bar => bar.steps),
  );
  return { blocks, steps };
}
