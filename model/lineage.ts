import * as z from 'zod/mini';

const WRITERS_KEPT = 100;

/**
 * The edits that went into a copy, the newest first. An edit's id is
 * `writer.serial`. A writer makes one unbroken run of edits, so its latest
 * stands for them all.
 */
export const lineageSchema = z
  .array(z.string().check(z.maxLength(64)))
  .check(z.minLength(1), z.maxLength(WRITERS_KEPT));

interface Copy {
  lineage: string[];
}

const partsOf = (editId: string) => {
  const [writer, serial] = editId.split('.');
  return { writer, serial: Number(serial) };
};

const serialOf = (lineage: string[], writer: string) =>
  lineage.map(partsOf).find(edit => edit.writer === writer)?.serial ?? 0;

/** `extended(['b.1', 'a.4'], 'a')` is `['a.5', 'b.1']`. */
export const extended = (lineage: string[], writer: string) =>
  [
    `${writer}.${serialOf(lineage, writer) + 1}`,
    ...lineage.filter(editId => partsOf(editId).writer !== writer),
  ].slice(0, WRITERS_KEPT);

export const editIdOf = ({ lineage }: Copy) => lineage[0];

/** Whether a copy is the other one, or was made from it. */
export function descends(copy: Copy, from: Copy) {
  const { writer, serial } = partsOf(editIdOf(from));
  return serialOf(copy.lineage, writer) >= serial;
}
