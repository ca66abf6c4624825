import type { ExportParts } from '../../functions/exports/parts';
import type { Ports } from '../ports';

export const exportParts = (_ports: Ports): ExportParts => ({});
