import type { aiCalls } from '../../model/calls/ai';
import type { Area } from '../area';

export const ai: Area<typeof aiCalls> = { calls: {} };
