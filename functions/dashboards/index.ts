import type { dashboardCalls } from '../../model/calls/dashboards';
import type { Area } from '../area';

export const dashboards: Area<typeof dashboardCalls> = { calls: {} };
