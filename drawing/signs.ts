/** Platforms disagree on how to count characters past U+FFFF, so our font repeats these two lower down. */
export const NARROW_SIGNS: Partial<Record<string, string>> = {
  '𝄪': '\uE263',
  '𝄫': '\uE264',
};
