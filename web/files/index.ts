import { onDemand } from '../../controls/onDemand';
import type { Files } from '../../services/files';

/** Android's browsers have no viewer, and those of iOS show only the first page in a frame. */
const framesPdfs = () =>
  navigator.pdfViewerEnabled && !matchMedia('(pointer: coarse)').matches;

export const files: Files = {
  download: async (...args) => (await import('./download')).download(...args),
  PdfView: onDemand(() =>
    framesPdfs() ? import('./PdfFrame') : import('./PdfPages'),
  ),
};
