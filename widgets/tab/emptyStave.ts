/** As wide as a small phone's field shows without scrolling. */
export const EMPTY_STAVE = [...'eBGDAE']
  .map(name => `${name}|${'-'.repeat(25)}|`)
  .join('\n');

/** The text with an empty stave after it, a blank line apart. */
export function withEmptyStave(text: string) {
  const [ending] = /\n{0,2}$/.exec(text) ?? [''];
  return `${text}${text && '\n\n'.slice(ending.length)}${EMPTY_STAVE}\n`;
}
