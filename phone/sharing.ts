import type { Sharing } from '../services/sharing';

export const sharing: Sharing = {};
