import { onDemand } from '../../controls/onDemand';
import type { Files } from '../../services/files';

export const files: Files = {
  download: async (...args) => (await import('./download')).download(...args),
  PdfView: onDemand(() => import('./PdfView')),
};
