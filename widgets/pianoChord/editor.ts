import { keyboard, whiteKeysIn } from '../../drawing/keyboard';
import type { Label, Spot } from '../../drawing/types';
import type { Span } from '../../theory/neck';
import {
  MIDDLE_C,
  mod12,
  octaveOf,
  plainName,
  spoken,
} from '../../theory/notes';
import { strike } from '../../theory/phrase';
import type { PianoVoicing } from '../../theory/voicings';
import { MOST_NOTES } from '../../theory/voicings/piano';
import { markOf, type Parts } from '../chordDiagram/parts';
import type { Action } from '../kind';

const [LOWEST, HIGHEST] = [MIDDLE_C - 24, MIDDLE_C + 24];
const KEY_WIDTH = 38;
const FOOT = 24;

function nameOf(midi: number) {
  const note = plainName(midi, 'sharps');
  return note + octaveOf(note, midi);
}

/** Four octaves, which scroll. */
export const keysEditor: Parts<PianoVoicing>['editor'] = {
  hint: `Tap up to ${MOST_NOTES} keys. Tap one again to let it go.`,
  height: 190,
  draw(subject, room, reshape) {
    const { notes } = subject.voicing;
    const range: Span = [
      Math.min(LOWEST, ...notes),
      Math.max(HIGHEST, ...notes),
    ];
    const width = Math.max(room.width, whiteKeysIn(range).length * KEY_WIDTH);
    const board = keyboard(range, {
      x: 0,
      y: 0,
      width,
      height: room.height - FOOT,
    });
    const octaves = board.keys
      .filter(({ midi }) => mod12(midi) === 0)
      .map(({ midi, centre }): Label => ({
        x: centre.x,
        y: room.height - FOOT / 2,
        text: nameOf(midi),
        size: 14,
        fill: 'inkMuted',
      }));
    const spots = board.keys.map(({ midi, area }): Spot<Action> => {
      const selected = notes.includes(midi);
      const next = selected
        ? notes.filter(note => note !== midi)
        : [...notes, midi].sort((a, b) => a - b);
      const actions: Action[] = selected
        ? []
        : [{ type: 'play', phrase: strike('piano', [midi]) }];
      if (next.length <= MOST_NOTES) {
        actions.push({ type: 'configure', patch: reshape({ notes: next }) });
      }
      return { ...area, name: spoken(nameOf(midi)), selected, actions };
    });
    const markerOn = (midi: number) =>
      notes.includes(midi)
        ? board.mark(midi, ...markOf(subject, midi, ''))
        : [];
    return {
      width,
      height: room.height,
      shapes: [...board.shapes, ...octaves, ...notes.flatMap(markerOn)],
      spots,
      overlay: board.overlayUnder(markerOn),
      focusX: board.keyAt(MIDDLE_C + 5).centre.x,
    };
  },
};
