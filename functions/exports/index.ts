import type { exportCalls } from '../../model/calls/exports';
import type { Area } from '../area';

export const exporting: Area<typeof exportCalls> = { calls: {} };
