import { accounts } from './accounts';
import { dashboards } from './dashboards';
import { plans } from './plans';

export const AREAS = [accounts, dashboards, plans];
