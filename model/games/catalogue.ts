export const ROUND_MS = 60_000;

export const GAMES = {
  'find-the-note': {
    name: 'Find the note',
    summary: 'You get a note. Tap every fret where it lives.',
    paid: false,
  },
  'name-the-fret': {
    name: 'Name the fret',
    summary: 'A fret lights up and sounds. Pick its name.',
    paid: true,
  },
};

export type GameId = keyof typeof GAMES;

export const GAME_IDS = Object.keys(GAMES) as GameId[];
