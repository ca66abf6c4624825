import { CAGED_SHAPES } from '../../theory/caged';
import { C_MAJOR, G_MAJOR, notes, riff, type Starter } from './starter';

export const firstChords: Starter = {
  title: 'First guitar chords',
  summary: 'Four open chords that play hundreds of songs',
  key: G_MAJOR,
  lead: { type: 'guitarChord' },
  rest: diagrams => [
    ...diagrams('guitar', 'Em C D', 2),
    {
      type: 'circleOfFifths',
      h: 17,
      config: {
        progression: 'I vi IV V',
        typedIn: G_MAJOR,
        tempo: 70,
        loop: true,
        instrument: 'guitar',
      },
    },
    notes('Reading a diagram', 4, 9, [
      '- Upright lines are strings, and lines across are frets. The thick bar is the nut, by the tuning pegs.',
      '- Numbers are fingers: **1** is the index, **4** the little finger.',
      '- A ring is an open string. Leave out a string with a cross.',
      '- Squares are the **root**, the note that names the chord.',
    ]),
    notes('Practice', 4, 9, [
      '1. Press just behind the fret, with your fingertips.',
      '2. Pick one string at a time until each rings. Tap the diagram to compare.',
      '3. Change between two chords for a minute, and count the changes.',
      '4. Play the progression in the circle, and strum once on each chord.',
    ]),
  ],
};

export const caged: Starter = {
  title: 'CAGED',
  summary: 'One chord in five shapes, along the whole neck',
  key: C_MAJOR,
  lead: { type: 'fretboard', w: 12, config: { show: 'chord' } },
  rest: () => [
    notes('Five shapes, one chord', 6, 8, [
      'The open chords [C] [A] [G] [E] and [D] can each move up the neck. They always link in that order.',
      '',
      "1. Find a shape's roots, which are the squares.",
      '2. Play its chord, then the scale around it.',
      '3. Move to the next shape by a root that they share.',
    ]),
    ...CAGED_SHAPES.map(shape => ({
      type: 'fretboard',
      w: 6,
      config: { show: 'both', pattern: 'caged', shape, labels: 'degree' },
    })),
  ],
};

export const minorPentatonic: Starter = {
  title: 'The minor pentatonic',
  summary: 'The first scale to solo with, and a lick',
  key: { root: 'A', scale: 'minor pentatonic' },
  lead: { type: 'fretboard', config: { pattern: 'box', box: 1 } },
  rest: () => [
    notes('Five notes', 4, 8, [
      'It is the minor scale without its 2nd and 6th: **1, ♭3, 4, 5, ♭7**.',
      '',
      '1. Play box 1 up and down, one finger to a fret.',
      '2. Learn the lick, and end your own phrases on a square.',
      '3. Slide up into box 2, and back.',
    ]),
    riff('A first lick in A', 12, 80, [
      'e|-8--5--------------------|-------------------------|',
      'B|-------8--5--------------|-------------------------|',
      'G|-------------7--5-----5--|-7b9---5-----------------|',
      'D|-------------------7-----|----------7--5--7--------|',
      'A|-------------------------|-------------------------|',
      'E|-------------------------|-------------------------|',
    ]),
    { type: 'fretboard', config: { pattern: 'box', box: 2, labels: 'degree' } },
    { type: 'scaleWheel', h: 8, config: { instrument: 'guitar' } },
  ],
};

const A_BLUES = { root: 'A', scale: 'blues' };

export const blues: Starter = {
  title: '12-bar blues',
  summary: 'Three chords, a riff and a scale to solo with',
  key: A_BLUES,
  lead: {
    type: 'fretboard',
    h: 10,
    config: { pattern: 'box', box: 1, labels: 'degree' },
  },
  rest: diagrams => [
    {
      type: 'circleOfFifths',
      h: 18,
      config: {
        chords: 'sevenths',
        progression: 'I7 I7 I7 I7 IV7 IV7 I7 I7 V7 IV7 I7 V7',
        typedIn: A_BLUES,
        tempo: 92,
        loop: true,
        instrument: 'guitar',
      },
    },
    ...diagrams('guitar', 'A7 D7 E7', 2),
    notes('The form', 2, 8, [
      'Four bars of **I**.',
      '',
      'Two of **IV**, two of **I**.',
      '',
      'Then **V**, **IV**, **I**, and **V** to turn around.',
      '',
      'Loop it and solo. Pass through the **♭5**; rest on the root.',
    ]),
    riff('A boogie riff in A, on the I and IV chords', 12, 92, [
      'e|-----------------|-----------------|',
      'B|-----------------|-----------------|',
      'G|-----------------|-2-2-4-4-2-2-4-4-|',
      'D|-2-2-4-4-2-2-4-4-|-0-0-0-0-0-0-0-0-|',
      'A|-0-0-0-0-0-0-0-0-|-----------------|',
      'E|-----------------|-----------------|',
    ]),
  ],
};
