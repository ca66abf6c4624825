import { PIN_LOOKS } from '../../../drawing/pins';
import { Body, Detail, Fill, Line, Stack } from '../../../Elements';
import {
  levelOf,
  tallyOf,
  type Knowledge,
} from '../../../model/games/knowledge';
import { everyIn, midiAt, STRINGS } from '../../../theory/neck';
import { plainName } from '../../../theory/notes';
import { positionOf } from '../../../theory/places';
import { Strip } from '../Strip';

export function StringStrips({ knowledge }: { knowledge: Knowledge }) {
  return everyIn([1, STRINGS.length]).map(string => {
    const tally = tallyOf(
      knowledge,
      [...knowledge.keys()].filter(
        place => positionOf(place).string === string,
      ),
    );
    const { right, asked } = tally;
    const share = asked && right / asked;
    return (
      <Stack key={string} accessible $gap={4}>
        <Line>
          <Fill>
            <Body>
              String {string} ·{' '}
              {plainName(midiAt({ string, fret: 0 }), 'sharps')}
            </Body>
          </Fill>
          <Detail>
            {asked > 0 ? `${right} of ${asked} right` : 'Not asked'}
          </Detail>
        </Line>
        <Strip
          share={share}
          tone={PIN_LOOKS[levelOf(tally)].stroke}
          height={8}
        />
      </Stack>
    );
  });
}
