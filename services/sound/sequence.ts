import type { Phrase } from '../../theory/phrase';
import { lay, stepOf, timeOf } from './timeline';
import type { createVoices } from './voices';

/** The output has this many seconds in hand, for when the main thread is busy. */
const LOOKAHEAD = 1.5;
/** A step that is later than this is left out, so that a long stall ends in no burst. */
const TOO_LATE = 0.1;

/** A phrase of several steps as it plays, from step `from` at time `begin`. */
export function createSequence(
  voices: ReturnType<typeof createVoices>,
  phrase: Phrase,
  from: number,
  begin: number,
) {
  let line = lay(phrase, begin, from);
  let heard = from;
  let scheduled = from;

  const sequence = {
    /** Schedules what is coming, and gives the step that is being heard, or none after the end. */
    advance(now: number) {
      for (; timeOf(line, scheduled) < now + LOOKAHEAD; scheduled++) {
        const step = stepOf(line, scheduled);
        const beat = timeOf(line, scheduled);
        if (!step) {
          break;
        }
        if (beat > now - TOO_LATE) {
          voices.strike(line.phrase.instrument, step, beat, sequence);
        }
      }
      while (stepOf(line, heard) && timeOf(line, heard + 1) <= now) {
        heard++;
      }
      return stepOf(line, heard);
    },
    /** The step that is being heard plays out. Those after it are the new phrase's. */
    revise(revised: Phrase, now: number) {
      if (sequence.advance(now)) {
        const [beat, next] = [timeOf(line, heard), timeOf(line, heard + 1)];
        const place = heard % line.phrase.steps.length;
        heard = Math.min(place, revised.steps.length - 1);
        scheduled = heard + 1;
        line = lay(revised, now, heard, (now - beat) / (next - beat));
        voices.damp(note => note.part === sequence && note.beat > now);
        voices.limit(sequence, timeOf(line, scheduled));
      }
    },
    end: () => voices.damp(note => note.part === sequence),
  };
  return sequence;
}
