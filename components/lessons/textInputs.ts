import { lazy } from 'react';

/** The inputs of text fields that are more than one plain line, by format. */
export const textInputs = {
  tab: lazy(async () => ({ default: (await import('./TabInput')).TabInput })),
  markdown: lazy(async () => ({
    default: (await import('./MarkdownInput')).MarkdownInput,
  })),
};
