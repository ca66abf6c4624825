import { Button } from '../../../controls/Button';
import { Screen } from '../../../controls/Screen';
import { Empty } from '../../../controls/States';
import { Line } from '../../../Elements';
import { GAMES } from '../../../model/games/catalogue';
import type { Terms } from '../../../reducers/round';
import { FindTheNote } from './FindTheNote';
import { NameTheFret } from './NameTheFret';
import { Review, type Onward } from './Review';
import { useRound } from './useRound';

const STAGES = { 'find-the-note': FindTheNote, 'name-the-fret': NameTheFret };

/** One round, from its first question to its review. A pause hides the question. */
export function Play({ terms, ...onward }: Onward & { terms: Terms }) {
  const { round, send } = useRound(terms);
  const Playing = STAGES[terms.game];
  switch (round.phase) {
    case 'playing':
      return <Playing round={round} send={send} />;
    case 'over':
      return <Review round={round} {...onward} />;
    case 'paused':
      return (
        <Screen title={GAMES[terms.game].name}>
          <Empty icon="pause" title="Paused" text="The round waits for you.">
            <Line $wrap>
              <Button label="Finish" onPress={() => send({ type: 'finish' })} />
              <Button
                label="Resume"
                icon="play"
                look="filled"
                onPress={() => send({ type: 'resume' })}
              />
            </Line>
          </Empty>
        </Screen>
      );
  }
}
