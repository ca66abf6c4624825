import type { ExportParts } from './parts';

export const exportParts = (): ExportParts => ({});
