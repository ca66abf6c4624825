import { lights } from '../../drawing/lights';
import { glow } from '../../drawing/markers';
import { neck, NECK_MARGINS } from '../../drawing/neck';
import { circle } from '../../drawing/paths';
import { cached } from '../../theory/cached';
import { everyIn, midiAt, STRINGS, TUNINGS } from '../../theory/neck';
import { strike } from '../../theory/phrase';
import type { Action, Frame } from '../kind';
import type { Config } from './config';

/** The least that a fingertip needs, and the most that still looks like a guitar. */
const FRET_GAP = { min: 48, max: 120 };
const STRING_GAP = { min: 28, max: 64 };

/** All that shapes the bare instrument, so nothing of the key. */
type Setup = Pick<Config, 'frets' | 'strings' | 'tuning' | 'capo'> &
  Frame & { leftHanded: boolean };

/** A neck too long for a tall screen stands upright there, instead of scrolling. */
function fit({ frets, width, height, use }: Setup) {
  const { along, across } = NECK_MARGINS;
  const count = frets[1] - frets[0] + 1;
  const played = use === 'screen';
  const shortest = played ? along + count * FRET_GAP.min : 0;
  const upright = width < shortest && height >= shortest;
  const [roomAlong, roomAcross] = upright ? [height, width] : [width, height];
  const length = Math.max(
    shortest,
    Math.min(roomAlong, along + count * FRET_GAP.max),
  );
  const stringGap = Math.max(
    played ? STRING_GAP.min : STRING_GAP.min / 2,
    Math.min(
      (roomAcross - across) / STRINGS.length,
      (0.9 * length) / count,
      STRING_GAP.max,
    ),
  );
  const breadth = Math.floor(across + STRINGS.length * stringGap);
  return {
    upright,
    size: upright
      ? { width: breadth, height: length }
      : { width: length, height: breadth },
  };
}

function build(setup: Setup) {
  const { upright, size } = fit(setup);
  const bare = neck(
    { ...setup, strings: everyIn(setup.strings), upright },
    size,
  );
  const cells = bare.cells.map(cell => {
    // Behind a capo, a string sounds as if it were open.
    const stopped = { ...cell, fret: Math.max(cell.fret, setup.capo) };
    const midi = midiAt(stopped, TUNINGS[setup.tuning].notes);
    const actions: Action[] = [
      { type: 'play', phrase: strike('guitar', [midi]) },
    ];
    return { ...cell, midi, actions };
  });
  const overlay = lights(
    cells.filter(({ fret }) => fret >= setup.capo),
    ({ centre }) => glow(circle(centre.x, centre.y, bare.radius + 4)),
  );
  return { ...bare, size, cells, overlay };
}

const built = cached((setup: string) => build(JSON.parse(setup)));

/** The bare instrument and its sounds, built once for all keys. */
export const boardOf = (setup: Setup) => built(JSON.stringify(setup));

export type Board = ReturnType<typeof build>;
