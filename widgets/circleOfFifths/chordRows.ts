import { numeralOf, originIn } from '../../theory/numerals';
import { MOST_CHORDS } from '../../theory/progression/read';
import { withBar, withoutChord } from '../../theory/progression/write';
import type { Scene } from '../kind';
import type { Config } from './config';
import { keyChords, playChord, progressionOf, retype, voice } from './music';
import { widthOf, type Group, type Tile } from './tiles';

const BARS_A_ROW = 4;
const SILENCE: Tile = { numeral: '', actions: [] };

/** As few equal groups as fit the width. */
function split(tiles: Tile[], width: number) {
  const most = Math.max(1, Math.floor(width / Math.max(...tiles.map(widthOf))));
  const count = Math.ceil(tiles.length / most);
  const each = Math.ceil(tiles.length / count);
  return Array.from({ length: count }, (_, n) =>
    tiles.slice(n * each, (n + 1) * each),
  );
}

/** The key's own chords. While editing, a tap also adds one to the progression. */
export function keyRows(
  config: Config,
  scene: Scene,
  width: number,
): Group[][] {
  const { text, chords: typed } = progressionOf(config, scene);
  const adds = config.editing && typed.length < MOST_CHORDS;
  const chords = keyChords(config, scene.key);
  const tiles = voice(config, chords).map((voicing, index): Tile => {
    const chord = chords[index];
    const play = playChord(config.instrument, voicing?.notes);
    return {
      chord,
      numeral: chord.numeral,
      prefix: adds ? 'Add' : undefined,
      actions: adds
        ? [play, retype(withBar(text, chord, scene.key), scene.key)]
        : [play],
    };
  });
  return split(tiles, width).map((row, _, [first]) =>
    row.map((tile, index) => ({
      tiles: [tile],
      from: index / first.length,
      share: 1 / first.length,
    })),
  );
}

function barsOf(config: Config, scene: Scene): Tile[][] {
  const { editing, instrument } = config;
  const { text, bars, chords } = progressionOf(config, scene);
  const voicings = voice(config, chords);
  let count = 0;

  function chordTile(index: number): Tile {
    const chord = chords[index];
    const next = chords.slice(index).find(it => it.symbol !== chord.symbol);
    const origin = originIn(chord, scene.key, next);
    return {
      chord,
      numeral: numeralOf(chord, scene.key, next),
      remark: origin === 'diatonic' ? undefined : origin,
      cue: String(index),
      actions: [playChord(instrument, voicings[index]?.notes)],
    };
  }

  return bars.map((bar, number) =>
    bar.map(entry => ({
      ...(entry.chord ? chordTile(count++) : SILENCE),
      prefix: `${editing ? 'Remove from bar' : 'Bar'} ${number + 1}`,
      ...(editing && {
        actions: [retype(withoutChord(text, bars, entry), scene.key)],
      }),
    })),
  );
}

/** The progression as on a lead sheet: four bars to a row, a crowded bar taking the room of several. */
export function progressionRows(config: Config, scene: Scene, width: number) {
  const rows: Group[][] = [];
  let used = 1;
  for (const bar of barsOf(config, scene).flatMap(it => split(it, width))) {
    const needed = (bar.length * Math.max(...bar.map(widthOf))) / width;
    const share = Math.min(1, Math.ceil(needed * BARS_A_ROW) / BARS_A_ROW);
    if (used + share > 1) {
      rows.push([]);
      used = 0;
    }
    rows[rows.length - 1].push({ tiles: bar, from: used, share });
    used += share;
  }
  return rows;
}
