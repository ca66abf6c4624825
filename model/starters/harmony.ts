import { C_MAJOR, G_MAJOR, notes, type Starter } from './starter';

export const firstScale: Starter = {
  title: 'First piano scale',
  summary: 'C major, with the fingers of each hand',
  key: C_MAJOR,
  lead: {
    type: 'piano',
    caption: 'Right hand',
    w: 6,
    config: { labels: 'finger', hand: 'right', octaves: 1 },
  },
  rest: () => [
    {
      type: 'piano',
      caption: 'Left hand',
      w: 6,
      config: { labels: 'finger', hand: 'left', octaves: 1, register: 3 },
    },
    notes('Practice', 4, 9, [
      'The thumb is **1** and the little finger **5**. Every C lies just left of two black keys.',
      '',
      '1. Right hand: pass the thumb under, with a level wrist.',
      '2. Left hand: cross over the thumb.',
      '3. Come down on the same fingers.',
      '4. Join the hands once each is even.',
    ]),
    { type: 'scaleWheel' },
    { type: 'keySignature' },
  ],
};

export const twoFiveOne: Starter = {
  title: 'ii-V-I',
  summary: 'The cadence at the heart of jazz',
  key: C_MAJOR,
  lead: {
    type: 'circleOfFifths',
    config: {
      chords: 'sevenths',
      progression: 'ii7 V7 Imaj7 %',
      typedIn: C_MAJOR,
      tempo: 100,
      loop: true,
      voicing: 'smooth',
    },
  },
  rest: diagrams => [
    notes('Why it works', 2, 8, [
      'Each root falls a fifth.',
      '',
      "Each chord's **7th** falls a half step to the next one's **3rd**.",
      '',
      'Loop it, and sing that line.',
    ]),
    ...diagrams('guitar', 'Dm7 G7 Cmaj7', 2),
    {
      type: 'fretboard',
      config: {
        show: 'both',
        chord: 'G7',
        chosenIn: C_MAJOR,
        labels: 'degree',
      },
    },
    ...diagrams('piano', 'Dm7 G7 Cmaj7', 4),
  ],
};

export const modes: Starter = {
  title: 'The modes',
  summary: 'Seven colours on one root, from bright to dark',
  key: { root: 'D', scale: 'dorian' },
  lead: { type: 'modeTable', h: 10 },
  rest: () => [
    notes('Hearing a mode', 4, 10, [
      'Each row lowers one note of the row above. The marked note gives a mode its colour.',
      '',
      '- Major: **Lydian** (♯4), **Ionian** and **Mixolydian** (♭7).',
      '- Minor: **Dorian** (♮6), **Aeolian** and **Phrygian** (♭2).',
      '- **Locrian** (♭5) never comes to rest.',
      '',
      'Choose another mode with the key button, and watch which notes move.',
    ]),
    { type: 'scaleWheel', h: 10 },
    { type: 'fretboard', w: 7, config: { labels: 'degree' } },
    { type: 'piano', w: 5, h: 8, config: { labels: 'degree' } },
  ],
};

export const keysAndFifths: Starter = {
  title: 'Keys and fifths',
  summary: 'Signatures, relative minors and neighbouring keys',
  key: G_MAJOR,
  lead: {
    type: 'circleOfFifths',
    config: { progression: 'I IV V I', typedIn: G_MAJOR },
  },
  rest: () => [
    { type: 'keySignature' },
    notes('Around the circle', 4, 9, [
      'Tap a key, and everything follows it.',
      '',
      '- A step clockwise is up a fifth: one more sharp, or one flat fewer.',
      '- Sharps come as **F C G D A E B**, and flats the other way.',
      '- The minor key inside has the same signature.',
      "- A key's neighbours are its **IV** and **V**.",
    ]),
    { type: 'piano' },
  ],
};
