import type { communityCalls } from '../../model/calls/community';
import type { Area } from '../area';

export const community: Area<typeof communityCalls> = { calls: {} };
