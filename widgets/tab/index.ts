import { fieldsOf } from '../fields';
import type { Field, WidgetKind } from '../kind';
import { TEMPO_RANGE } from '../schemas';
import { schema, TAB_LIMIT, type TabConfig } from './config';
import { drawTab } from './draw';
import { scoreOf } from './score';

function problemsOf(config: TabConfig): Field<TabConfig>[] {
  const lines = scoreOf(config).blocks.flatMap(block =>
    block.kind === 'problem' ? block.message : [],
  );
  return lines.length
    ? [{ kind: 'problems', label: 'Lines to check', lines }]
    : [];
}

export const tab: WidgetKind<TabConfig> = {
  name: 'Guitar tab',
  summary: 'Paste a riff, then hear it at your own speed',
  help: 'Each line is a string, with the thinnest on top, and each number a fret. h is a hammer-on, p a pull-off, / and \\ slides, b a bend, r its release, ~ vibrato and x a muted string. Tab has no note lengths, so rhythm is taken from the spacing.',
  keyed: false,
  instrument: 'guitar',
  size: { w: 8, h: 7, minW: 3, minH: 5 },
  schema,
  heading: ({ text, tempo, loop }) => ({
    title: 'Guitar tab',
    detail: text ? `${tempo} BPM${loop ? ', looped' : ''}` : undefined,
  }),
  fields: config => [
    {
      kind: 'text',
      format: 'tab',
      label: 'Tab',
      hint: 'Rhythm is taken from the spacing: the usual gap between notes is half a beat.',
      placeholder: 'Type or paste tab',
      limit: TAB_LIMIT,
      value: config.text,
      patch: text => ({ text }),
    },
    ...problemsOf(config),
    fieldsOf(config).number('tempo', 'Tempo', TEMPO_RANGE),
    fieldsOf(config).toggle('loop', 'Loop'),
  ],
  draw: (config, _scene, frame) => drawTab(config, frame),
  phrase: config => scoreOf(config).phrase,
  isSilent: config => scoreOf(config).steps.length === 0,
};
