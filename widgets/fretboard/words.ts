import type { CagedShape, Triad } from '../../theory/caged';
import { keyName } from '../../theory/keys';
import { TUNINGS, type Span } from '../../theory/neck';
import { withSigns } from '../../theory/notes';
import type { Range } from '../fields';
import type { Scene } from '../kind';
import { chartOf, subjectOf } from './chart';
import { FRET_RANGE, STRING_RANGE, type Config } from './config';

/** After the open chord that it comes from: `E`, `Am`. */
export const shapeName = (shape: CagedShape, { quality }: Triad) =>
  quality === 'minor' ? `${shape}m` : shape;

/** `frets 5–8`, or nothing for the whole range. */
function spanName(noun: string, [from, to]: Span, { min, max }: Range) {
  const name = from === to ? `${noun} ${from}` : `${noun}s ${from}–${to}`;
  return (from > min || to < max) && name;
}

/** What is shown, and where. */
function describe(config: Config, scene: Scene) {
  const { pattern, key, chord, triad } = subjectOf(config, scene);
  const symbol = withSigns(chord?.symbol ?? '');
  const titles = {
    scale: keyName(key),
    chord: `${symbol} chord`,
    both: `${symbol} over ${keyName(key)}`,
    dots: `Notes in ${keyName(key)}`,
  };
  const details = [
    pattern === 'caged' && `${shapeName(config.shape, triad)} shape`,
    pattern === 'box' && `box ${config.box}`,
    pattern !== 'neck' && chartOf(config, scene).partial && 'partial',
    config.tuning !== 'standard' && TUNINGS[config.tuning].name,
    config.capo > 0 && `capo ${config.capo}`,
    spanName('fret', config.frets, FRET_RANGE),
    spanName('string', config.strings, STRING_RANGE),
  ];
  return {
    title: titles[config.show],
    detail: details.filter(Boolean).join(' · '),
  };
}

export function heading(config: Config, scene: Scene) {
  const { title, detail } = describe(config, scene);
  return { title, detail: detail || 'whole neck' };
}

export function task(config: Config, scene: Scene) {
  const { title, detail } = describe(config, scene);
  const what = config.own
    ? 'Name the marked notes'
    : `Mark the notes of ${config.show === 'chord' ? 'the ' : ''}${config.show === 'dots' ? 'your choice' : title}`;
  return detail ? `${what} (${detail})` : what;
}

export const reverseTask = (config: Config, scene: Scene) =>
  config.own || config.show === 'dots' || config.labels === 'none'
    ? undefined
    : `Name the marked ${config.labels}s (${describe(config, scene).title})`;
