import { parseTab } from '../../theory/tab';
import { tabPhrase } from '../../theory/tab/rhythm';
import type { Phrase } from '../../theory/phrase';
import type { Tab } from '../../theory/tab/types';
import type { TabConfig } from './config';

export interface Score extends Tab {
  phrase: Phrase;
}

// A long tab's score is large, so it lasts only as long as its config.
const scores = new WeakMap<TabConfig, Score>();

export function scoreOf(config: TabConfig) {
  let score = scores.get(config);
  if (!score) {
    const tab = parseTab(config.text);
    score = { ...tab, phrase: tabPhrase(tab, config.tempo, config.loop) };
    scores.set(config, score);
  }
  return score;
}
