import type { Bend, Step } from '../../theory/phrase';
import type { Instrument } from '../../theory/types';
import { reached } from './bends';
import { RING, sampleOf, type Sample } from './samples';
import type { Output, Voice } from './types';

export const VOICES = 6;
/** Seconds for which a note that rings out counts as just struck. */
export const GLOW = 1;

interface Note {
  midi: number;
  bend?: Bend;
  sample: Sample;
  voice: Voice;
  /** The sequence that it belongs to, if any. */
  part?: object;
  /** When its step begins, which is before `start` in a strum. */
  beat: number;
  start: number;
  litUntil: number;
  /** When it ends if no other note takes its voice. */
  due: number;
  end: number;
}

/** The notes that are sounding or scheduled, and which of them give way to which. */
export function createVoices(output: Output) {
  let notes: Note[] = [];

  function endAt(note: Note, time: number) {
    if (note.end !== time) {
      note.end = time;
      note.voice.endAt(time);
    }
  }

  // Worked out afresh each time, since a tap lands before notes that are already scheduled.
  function share() {
    const now = output.now();
    notes = notes.filter(note => Math.max(note.end, note.litUntil) > now);
    notes.sort((a, b) => a.start - b.start);
    const live = notes.filter(note => note.end > now);
    const cuts = new Map<Note, number>();
    let held: Note[] = [];
    for (const note of live) {
      held = held.filter(other => other.due > note.start && !cuts.has(other));
      const ousted =
        held.find(other => other.sample === note.sample) ?? held.at(-VOICES);
      if (ousted) {
        cuts.set(ousted, note.start);
      }
      held.push(note);
    }
    live.forEach(note => endAt(note, cuts.get(note) ?? note.due));
  }

  return {
    strike(instrument: Instrument, step: Step, beat: number, part?: object) {
      const { spread = 0, length } = step;
      step.notes.forEach((midi, index) => {
        const sample = sampleOf(instrument, midi);
        const bend = step.bends?.[index];
        const start = beat + index * spread;
        const damped = beat + (length ?? Infinity);
        if (sample && start < damped) {
          notes.push({
            midi,
            bend,
            sample,
            voice: output.start(sample, start, bend),
            part,
            beat,
            start,
            litUntil: length ? damped : start + GLOW,
            due: Math.min(damped, start + RING),
            end: Infinity,
          });
        }
      });
      share();
    },
    /** Ends the chosen notes now, whether or not they have begun. */
    damp(chosen: (note: Note) => boolean) {
      const now = output.now();
      notes
        .filter(chosen)
        .forEach(note => endAt(note, Math.min(note.end, now)));
      notes = notes.filter(note => !chosen(note));
      share();
    },
    /** Has a sequence's notes give way by then, so that an old key never rings into a new one. */
    limit(part: object, time: number) {
      for (const note of notes.filter(each => each.part === part)) {
        note.due = Math.min(note.due, time);
        note.litUntil = Math.min(note.litUntil, time);
      }
      share();
    },
    litAt: (time: number) =>
      notes
        .filter(note => note.start <= time && time < note.litUntil)
        .map(note => note.midi + reached(note.bend, time - note.start)),
    anyLitAfter: (time: number) => notes.some(note => note.litUntil > time),
    samples: () =>
      notes.filter(note => note.end > output.now()).map(note => note.sample),
  };
}
