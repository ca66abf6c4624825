import type { Phrase } from '../../theory/phrase';
import type { Instrument } from '../../theory/types';
import { watchable, type Watchable } from '../watchable';
import { withoutGlides } from './bends';
import { sampleOf, type Sample } from './samples';
import { createSequence } from './sequence';
import { createStock } from './stock';
import type { Output, Sound, Sounding } from './types';
import { createVoices } from './voices';

const TICK_MS = 20;

const samplesOf = (instrument: Instrument, notes: readonly number[]) =>
  notes.flatMap(note => sampleOf(instrument, note) ?? []);

/** A phrase's samples, in the order in which they are first needed. */
function samplesFrom({ instrument, steps }: Phrase, from = 0) {
  const inTurn = [...steps.slice(from), ...steps.slice(0, from)];
  return samplesOf(instrument, [
    ...new Set(inTurn.flatMap(step => step.notes)),
  ]);
}

/** The sequence that was last asked for. It begins when its samples are in. */
interface Request {
  from: number;
  samples: Sample[];
  owner?: string;
}

export function createSound(
  output: Output,
  foreground: Watchable<boolean>,
): Sound {
  const voices = createVoices(output);
  const stock = createStock(output, () => [
    ...voices.samples(),
    ...(request?.samples ?? []),
  ]);
  const sounding = watchable<Sounding>({ notes: [] });
  const silence = watchable(output.silence.get());
  let request: Request | undefined;
  let sequence: ReturnType<typeof createSequence> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stops = 0;
  let volume = 1;

  function tick() {
    clearTimeout(timer);
    const now = output.now();
    const step = sequence?.advance(now);
    if (sequence && !step) {
      request = sequence = undefined;
    }
    const notes = [...new Set(voices.litAt(now))];
    const heard = { notes, owner: request?.owner, cue: step?.cue };
    if (sequence || voices.anyLitAfter(now)) {
      timer = setTimeout(tick, TICK_MS);
    }
    stock.refresh();
    if (JSON.stringify(heard) !== JSON.stringify(sounding.get())) {
      sounding.set(heard);
    }
  }

  function endSequence() {
    sequence?.end();
    request = sequence = undefined;
  }

  function ask(phrase: Phrase, step: number, owner?: string) {
    const from = Math.min(Math.max(step, 0), phrase.steps.length - 1);
    const wanted = { from, owner, samples: samplesFrom(phrase, from) };
    request = wanted;
    stock.fetch(wanted.samples, able => {
      if (request !== wanted) {
        return;
      }
      if (!able) {
        endSequence();
      } else if (sequence) {
        sequence.revise(phrase, output.now());
      } else {
        sequence = createSequence(voices, phrase, from, output.now());
      }
      tick();
    });
    tick();
  }

  function strike(phrase: Phrase) {
    const stopsBefore = stops;
    stock.fetch(samplesFrom(phrase), able => {
      if (able && stops === stopsBefore) {
        voices.strike(phrase.instrument, phrase.steps[0], output.now());
        tick();
      }
    });
  }

  function stop() {
    stops++;
    endSequence();
    voices.damp(() => true);
    stock.restock();
    tick();
  }

  const playable = (phrase: Phrase) =>
    output.glides ? phrase : withoutGlides(phrase);

  const explain = () =>
    silence.set(volume === 0 ? 'volume' : output.silence.get());
  output.silence.subscribe(explain);
  foreground.subscribe(() => foreground.get() || stop());

  return {
    play(phrase, { owner, from = 0 } = {}) {
      if (phrase.steps.length === 1 && !phrase.loop) {
        strike(playable(phrase));
      } else {
        endSequence();
        ask(playable(phrase), from, owner);
      }
    },
    revise: phrase =>
      request && ask(playable(phrase), request.from, request.owner),
    stop,
    prepare: (instrument, notes) => stock.prepare(samplesOf(instrument, notes)),
    setVolume(level) {
      volume = level;
      // Loudness follows a slider more evenly by its square.
      output.setGain(level ** 2);
      explain();
    },
    sounding,
    silence,
  };
}
