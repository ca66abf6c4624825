import { accounts } from './accounts';
import { ai } from './ai';
import { community } from './community';
import { dashboards } from './dashboards';
import { exporting } from './exports';
import { plans } from './plans';

export const AREAS = [accounts, ai, community, dashboards, exporting, plans];
