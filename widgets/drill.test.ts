import { drillSchema, midiIn, nameIn } from './drill';
import { fretboard } from './fretboard';

function drillOf(config, root, scale) {
  const scene = {
    key: { root, scale },
    accidentals: 'sharps',
    leftHanded: false,
  };
  const [command] = fretboard.commands(fretboard.schema.parse(config), scene);
  return command && drillSchema.parse(command.value[0].drill);
}

const notesOf = drill =>
  drill.places.map(place => nameIn(drill, midiIn(drill, place), 'sharps'));

test('a box is drilled on its own frets', () => {
  expect(drillOf({ pattern: 'box' }, 'A', 'minor')).toMatchObject({
    frets: [5, 8],
    places: [105, 108, 205, 208, 305, 307, 405, 407, 505, 507, 605, 608],
  });
});

test("a drill keeps the widget's window, tuning, capo and spelling", () => {
  const config = { strings: [6, 6], frets: [0, 8], tuning: 'dropD', capo: 2 };
  const drill = drillOf(config, 'F', 'major');
  expect(drill).toMatchObject({
    frets: [2, 8],
    places: [602, 603, 605, 607, 608],
  });
  expect(notesOf(drill)).toEqual(['E', 'F', 'G', 'A', 'Bb']);
  expect(notesOf(drillOf({}, 'G#', 'harmonic minor'))).toContain('F##');
});

test('an empty fretboard offers no practice', () => {
  expect(drillOf({ show: 'dots' }, 'C', 'major')).toBeUndefined();
});

test.each([[[]], [[703]], [[513]], [[503, 503]]])(
  'a link to places %j is refused',
  places => {
    const drill = { ...drillOf({}, 'C', 'major'), places };
    expect(drillSchema.safeParse(drill).success).toBe(false);
  },
);
