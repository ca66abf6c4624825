import { randomUUID } from 'node:crypto';
import { usualVoicings, type Wish } from '../../model/ai';
import { parseChord } from '../../theory/chords';
import type { Chord } from '../../theory/types';
import { ask } from './ask';
import { inNamedKey } from './key';
import { layOut } from './layOut';
import type { Model } from './parts';
import { BRIEF, CHORD } from './tasks';

/** With its article, "a B7" would be read as A♭7. */
const AROUND_A_NAME = /^([Aa]n?|[Tt]he)\s+(?=[A-G])|\s+chord$/g;

export async function dashboardFor(model: Model, wish: Wish) {
  const brief = await ask(model, BRIEF, wish);
  return (
    brief && { content: layOut(inNamedKey(brief, wish.prompt), randomUUID) }
  );
}

export const namedChord = (prompt: string) =>
  parseChord(prompt.replace(AROUND_A_NAME, ''));

/** Null unless at least one instrument can hold the chord. */
export const playable = (chord: Chord | null) =>
  chord && usualVoicings(chord.symbol).length > 0
    ? { chord: chord.symbol }
    : null;

export const chordFor = async (model: Model, prompt: string) =>
  playable(parseChord((await ask(model, CHORD, { prompt })) ?? ''));
