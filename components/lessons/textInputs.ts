import { onDemand } from '../../controls/onDemand';
import { ChartInput } from './ChartInput';

/** The inputs of text fields that are more than one plain line, by format. */
export const textInputs = {
  chart: ChartInput,
  tab: onDemand(() => import('./TabInput')),
  markdown: onDemand(() => import('./MarkdownInput')),
};
