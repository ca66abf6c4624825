import { onDemand } from '../../controls/onDemand';

/** The inputs of text fields that are more than one plain line, by format. */
export const textInputs = {
  tab: onDemand(() => import('./TabInput')),
  markdown: onDemand(() => import('./MarkdownInput')),
};
