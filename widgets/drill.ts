import * as z from 'zod/mini';
import { midiAt, STRINGS, TUNINGS, within } from '../theory/neck';
import { mod12, pitchClass, plainName } from '../theory/notes';
import { positionOf, type Place } from '../theory/places';
import type { Accidentals } from '../theory/types';
import { schema as fretboardSchema } from './fretboard/config';

const { frets, tuning, capo } = fretboardSchema.shape;

export const drillSchema = z
  .object({
    title: z.string().check(z.maxLength(200)),
    frets,
    tuning,
    capo,
    /** What is asked for. */
    places: z.array(z.int()).check(z.minLength(1)),
    /** The spellings that a key or chord decides. */
    notes: z.array(z.string().check(z.regex(/^[A-G](#{0,4}|b{0,4})$/))),
  })
  .check(
    z.refine(drill =>
      drill.places.every((place, index) => {
        const { string, fret } = positionOf(place);
        const drawn = STRINGS.includes(string) && within(drill.frets, fret);
        return drawn && drill.places.indexOf(place) === index;
      }),
    ),
  );

/** The part of a neck that a game is played on. */
export type Drill = z.infer<typeof drillSchema>;

export const midiIn = (drill: Drill, place: Place) =>
  midiAt(positionOf(place), TUNINGS[drill.tuning].notes);

export const pitchIn = (drill: Drill, place: Place) =>
  mod12(midiIn(drill, place));

export const nameIn = (drill: Drill, pitch: number, accidentals: Accidentals) =>
  drill.notes.find(note => pitchClass(note) === mod12(pitch)) ??
  plainName(pitch, accidentals);
