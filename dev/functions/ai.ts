import type { AiParts } from '../../functions/ai/parts';
import type { Ports } from '../ports';

export const aiParts = (_ports: Ports): AiParts => ({});
