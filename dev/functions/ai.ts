import { chatModel, configuredModel } from '../../functions/ai/chatModel';
import type { AiParts } from '../../functions/ai/parts';
import type { Ports } from '../ports';
import { urlOf } from '../project';

/** The real adapter, pointed at the stand-in unless `AI_MODEL` is set. */
export const aiParts = (ports: Ports): AiParts => ({
  model: process.env.AI_MODEL
    ? configuredModel(process.env.AI_MODEL)
    : chatModel({ url: `${urlOf(ports.standIns)}/model`, model: 'stand-in' }),
});
