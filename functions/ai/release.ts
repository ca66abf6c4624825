import { defineSecret } from 'firebase-functions/params';
import { configuredModel } from './chatModel';
import type { AiParts } from './parts';

const settings = defineSecret('AI_MODEL');

export const aiSecrets = [settings];

export const aiParts = (): AiParts => ({
  model: configuredModel(settings.value()),
});
