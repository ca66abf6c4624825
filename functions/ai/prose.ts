const MARKUP = /<\/?\w+>|[\p{C}[\]<>*_`~|\\]|^[\s#+•-]*(\d+[.)] )?/gu;
const LINK = /:\/\/|[\p{L}\d]\.\p{L}{2}|@|&#?\w+;/u;
const FRETS =
  /\b(frets?|capo)(\b|\d)|\d(st|nd|rd|th)[ -]position|string\D{0,6}\d|([x\d][ ,.-]?){6}|--\d/i;

/** A model's words as one line of plain text. Nothing if they are too long, or hold a link or a place on the neck. */
export function plain(words: string, longest: number) {
  const line = words.replace(/\s+/g, ' ').replace(MARKUP, '').trim();
  return line.length > longest || LINK.test(line) || FRETS.test(line)
    ? ''
    : line;
}
