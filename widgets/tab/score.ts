import { parseTab } from '../../theory/tab';
import { tabPhrase } from '../../theory/tab/rhythm';
import type { Phrase } from '../../theory/phrase';
import type { Tab } from '../../theory/tab/types';
import type { TabConfig } from './config';

export interface Score extends Tab {
  readonly phrase: Phrase;
}

/** The phrase is worked out when it is first wanted: the settings list a tab's problems without it. */
function read({ text, tempo, loop }: TabConfig): Score {
  const tab = parseTab(text);
  let phrase: Phrase | undefined;
  return {
    blocks: tab.blocks,
    steps: tab.steps,
    get phrase() {
      return (phrase ??= tabPhrase(tab, tempo, loop));
    },
  };
}

// A long tab's score is large, so it lasts only as long as its config.
const scores = new WeakMap<TabConfig, Score>();

export function scoreOf(config: TabConfig) {
  const score = scores.get(config) ?? read(config);
  scores.set(config, score);
  return score;
}
