import type { AiParts } from './parts';

export const aiSecrets = [];

export const aiParts = (): AiParts => ({});
