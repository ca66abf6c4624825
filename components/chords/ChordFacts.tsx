import styled from 'styled-components/native';
import { Labelled } from '../../controls/Labelled';
import { marker } from '../../drawing/markers';
import { Body, Detail, Line } from '../../Elements';
import { toneIn } from '../../theory/chords';
import { fullName, homeKeys } from '../../theory/chords/about';
import { keyName } from '../../theory/keys';
import { pitchClass, spoken, withSigns } from '../../theory/notes';
import { numeralOf } from '../../theory/numerals';
import type { Chord } from '../../theory/types';
import { Painting } from '../painter/Painting';

const DOT = { width: 40, height: 40 };

const Note = styled.View`
  align-items: center;
`;

const Tag = styled(Line)`
  padding: 4px 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

export function ChordFacts({ chord }: { chord: Chord }) {
  const bass = toneIn(chord, pitchClass(chord.bass));
  const tones = chord.tones.includes(bass)
    ? chord.tones
    : [{ ...bass, degree: '' }, ...chord.tones];
  const keys = homeKeys(chord);
  return (
    <>
      <Labelled label={fullName(chord)}>
        <Line $wrap>
          {tones.map(({ note, degree, role }) => (
            <Note
              key={degree}
              accessible
              role="img"
              aria-label={`${spoken(note)}, ${spoken(degree) || 'bass'}`}
            >
              <Painting
                picture={{
                  ...DOT,
                  shapes: marker({ x: 20, y: 20 }, 18, role, withSigns(note)),
                }}
              />
              <Detail>{withSigns(degree) || 'bass'}</Detail>
            </Note>
          ))}
        </Line>
      </Labelled>
      <Labelled
        label="Keys it belongs to"
        hint={
          keys.length > 0
            ? undefined
            : 'No major or minor key has all its notes.'
        }
      >
        <Line $wrap>
          {keys.map(key => (
            <Tag key={keyName(key)}>
              <Body $bold>{withSigns(numeralOf(chord, key))}</Body>
              <Body>in {keyName(key)}</Body>
            </Tag>
          ))}
        </Line>
      </Labelled>
    </>
  );
}
