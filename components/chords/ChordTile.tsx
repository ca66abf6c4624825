import { memo } from 'react';
import styled from 'styled-components/native';
import { Detail, Heading, Touch } from '../../Elements';
import { parseChord } from '../../theory/chords';
import { spoken, withSigns } from '../../theory/notes';
import {
  soundingSymbol,
  spokenShape,
  traitsOf,
  type Voicing,
} from '../../theory/voicings';
import { Painting } from '../painter/Painting';
import { PARTS } from './instruments';

export const TILE_MARGIN = 6;

/** The least width of a tile, and the height of its figure. */
export const TILE_SIZES = {
  guitar: { width: 150, height: 176 },
  piano: { width: 184, height: 184 },
};

const Frame = styled(Touch)<{ $chosen?: boolean }>`
  flex-grow: 1;
  margin: ${TILE_MARGIN}px;
  padding-bottom: 8px;
  border: 1px solid
    ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.rule)};
  border-radius: 4px;
  overflow: hidden;
`;

const Name = styled(Heading)<{ $chosen?: boolean }>`
  margin-bottom: 4px;
  padding: 8px 4px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.panel)};
`;

interface Props {
  voicing: Voicing;
  /** With its margins. */
  width: number;
  leftHanded: boolean;
  chosen?: boolean;
  onPress: (voicing: Voicing) => void;
}

export const ChordTile = memo(
  ({ voicing, width, leftHanded, chosen, onPress }: Props) => {
    const chord = parseChord(voicing.name)!;
    const symbol = soundingSymbol(chord, voicing) ?? chord.symbol;
    const traits = traitsOf(voicing).join(', ');
    const picture = PARTS[voicing.instrument].figure(
      { chord, voicing, labels: 'finger', leftHanded },
      {
        ...TILE_SIZES[voicing.instrument],
        width: width - 2 * (TILE_MARGIN + 1),
      },
    );
    return (
      <Frame
        role="button"
        aria-label={`${spoken(symbol)}, ${traits}, ${spokenShape(voicing)}`}
        testID="voicing"
        $chosen={chosen}
        onPress={() => onPress(voicing)}
      >
        <Name $centred $chosen={chosen} $tone={chosen ? 'onAccent' : 'ink'}>
          {withSigns(symbol)}
        </Name>
        <Painting picture={picture} />
        <Detail $centred>{traits}</Detail>
      </Frame>
    );
  },
);
