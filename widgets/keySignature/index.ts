import { keyName } from '../../theory/keys';
import { melody, upAndDown } from '../../theory/phrase';
import { writeScale } from '../../theory/staff';
import { fieldsOf } from '../fields';
import type { WidgetKind } from '../kind';
import { schema, type Config } from './config';
import { drawSignature } from './draw';

export const keySignature: WidgetKind<Config> = {
  name: 'Key signature',
  summary: 'A key’s sharps or flats on the staff',
  help: 'A signature names the notes that are sharp or flat throughout a key. Sharps always come in the order F C G D A E B, and flats in the reverse. Each major key shares its signature with a relative minor, and a mode uses its parent major’s. Tap a note to hear it.',
  keyed: true,
  size: { w: 4, h: 9, minW: 2, minH: 7 },
  schema,
  heading: (_, { key }) => ({ title: 'Key signature', detail: keyName(key) }),
  fields: config => [
    fieldsOf(config).choice('clefs', 'Staves', {
      both: 'Both',
      treble: 'Treble',
      bass: 'Bass',
    }),
    fieldsOf(config).toggle('showScale', 'Write out the scale'),
  ],
  draw: drawSignature,
  phrase({ clefs }, { key }) {
    const notes = writeScale(key, clefs === 'bass' ? 'bass' : 'treble');
    return melody('piano', upAndDown(notes.map(({ midi }) => midi)));
  },
  task: ({ showScale }, { key }) =>
    `Write the key signature${showScale ? ' and scale' : ''} of ${keyName(key)}`,
};
