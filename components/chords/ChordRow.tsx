import { View } from 'react-native';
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

/** From a tile's edge to the inside of its frame. */
const INSET = TILE_MARGIN + 1;

/** The least width of a tile, and the height of its figure. */
export const TILE_SIZES = {
  guitar: { width: 150, height: 176 },
  piano: { width: 184, height: 184 },
};

const Strip = styled.View`
  flex-direction: row;
`;

const Name = styled(Heading)<{ $chosen: boolean }>`
  flex: 1;
  min-width: 0;
  margin: ${INSET}px ${INSET}px 4px;
  padding: 8px 4px;
  border-radius: 3px 3px 0 0;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.panel)};
`;

const Traits = styled(Detail)`
  flex: 1;
  min-width: 0;
  margin: 0 ${INSET}px ${INSET + 8}px;
`;

const Frames = styled(Strip)`
  position: absolute;
  inset: 0;
`;

/** It lies over its tile, and dims that with a veil while pressed. */
const Frame = styled(Touch)<{ $chosen: boolean }>`
  flex: 1;
  margin: ${TILE_MARGIN}px;
  border: 1px solid
    ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.rule)};
  border-radius: 4px;
  &:active {
    background-color: ${({ theme }) => theme.page};
  }
`;

/** A long name may wrap before its bass or an alteration, and so need not part a sign from its note. */
const breakable = (name: string) => name.replace(/\/|(?<=\d)[♯♭]/g, '\u200B$&');

function describe(voicing: Voicing) {
  const chord = parseChord(voicing.name)!;
  const symbol = soundingSymbol(chord, voicing) ?? chord.symbol;
  return { voicing, chord, symbol, traits: traitsOf(voicing).join(', ') };
}

interface Props {
  voicings: Voicing[];
  /** Of one tile, with its margins. */
  width: number;
  leftHanded: boolean;
  chosenId?: string;
  onPress: (voicing: Voicing) => void;
}

/** Tiles side by side. Their figures are one picture, which takes no more views than one figure. */
export function ChordRow(props: Props) {
  const { voicings, width, leftHanded, chosenId, onPress } = props;
  const [{ instrument }] = voicings;
  const tiles = voicings.map(describe);
  const room = { ...TILE_SIZES[instrument], width: width - 2 * INSET };
  const picture = {
    width: width * tiles.length,
    height: room.height,
    traced: true,
    shapes: tiles.flatMap(
      ({ chord, voicing }, place) =>
        PARTS[instrument].figure(
          { chord, voicing, labels: 'finger', leftHanded },
          room,
          place * width + INSET,
        ).shapes,
    ),
  };
  return (
    <View style={{ width: picture.width }}>
      <Strip aria-hidden>
        {tiles.map(({ voicing, symbol }, place) => (
          <Name
            key={place}
            $centred
            $chosen={voicing.id === chosenId}
            $tone={voicing.id === chosenId ? 'onAccent' : 'ink'}
          >
            {breakable(withSigns(symbol))}
          </Name>
        ))}
      </Strip>
      <Painting picture={picture} />
      <Strip aria-hidden>
        {tiles.map(({ traits }, place) => (
          <Traits key={place} $centred>
            {traits}
          </Traits>
        ))}
      </Strip>
      <Frames>
        {tiles.map(({ voicing, symbol, traits }, place) => (
          <Frame
            key={place}
            role="button"
            aria-label={`${spoken(symbol)}, ${traits}, ${spokenShape(voicing)}`}
            testID="voicing"
            $chosen={voicing.id === chosenId}
            onPress={() => onPress(voicing)}
          />
        ))}
      </Frames>
    </View>
  );
}
