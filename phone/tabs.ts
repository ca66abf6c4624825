import type { Tabs } from '../services/tabs';

export const createTabs = (): Tabs => ({});
