import type { Row } from '../home/DashboardRow';

/** The lessons whose links this account has opened, for Home. */
export const useSharedRows = (): Row[] => [];
