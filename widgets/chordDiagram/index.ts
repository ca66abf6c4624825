import { withSigns } from '../../theory/notes';
import { numeralOf } from '../../theory/numerals';
import { strike } from '../../theory/phrase';
import { soundingSymbol, traitsOf } from '../../theory/voicings';
import type { WidgetKind } from '../kind';
import { shownBy, type ChordConfig } from './config';
import { drawDiagram } from './draw';
import { diagramFields } from './fields';
import type { Parts } from './parts';

/** All that the guitar chord and piano chord widgets share. */
export const chordDiagram = (
  parts: Parts,
): Omit<
  WidgetKind<ChordConfig>,
  'name' | 'summary' | 'help' | 'size' | 'schema'
> => ({
  keyed: true,
  instrument: parts.instrument,
  heading(config, { key }) {
    const { chord, voicing } = shownBy(parts.instrument, config, key);
    const symbol = voicing ? soundingSymbol(chord, voicing) : chord.symbol;
    return symbol
      ? { title: withSigns(symbol), detail: withSigns(numeralOf(chord, key)) }
      : { title: 'Own shape' };
  },
  fields: (config, scene) => diagramFields(parts, config, scene),
  draw: (config, scene, frame) => drawDiagram(parts, config, scene, frame),
  phrase(config, { key }) {
    const { voicing } = shownBy(parts.instrument, config, key);
    return strike(parts.instrument, voicing?.notes ?? [], config.stroke);
  },
  task: () => 'Name this chord',
  reverseTask(config, { key }) {
    const { chord, voicing } = shownBy(parts.instrument, config, key);
    const symbol = voicing && soundingSymbol(chord, voicing);
    return (
      symbol &&
      `Mark the ${withSigns(symbol)} chord (${traitsOf(voicing).join(', ')})`
    );
  },
});
