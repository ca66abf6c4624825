import { lazy } from 'react';
import type { Files } from '../../services/files';

export const files: Files = {
  download: async (...args) => (await import('./download')).download(...args),
  PdfView: lazy(() => import('./PdfView')),
};
