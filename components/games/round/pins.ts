import {
  ranOut,
  unfoundIn,
  type Answer,
  type Round,
} from '../../../reducers/round';
import { pinned, type Pins } from '../drawNeck';

export const answerPins = (answers: Answer[]) =>
  answers.flatMap(({ place, verdict }) =>
    pinned([place], verdict === 'right' ? 'right' : 'wrong'),
  );

/** Wrong answers, the places they were aimed at, and what was still to find when time ran out. */
export function missPins(round: Round): Pins {
  const wrong = round.answers.filter(({ verdict }) => verdict === 'wrong');
  return new Map([
    ...pinned(ranOut(round) ? unfoundIn(round) : [], 'missed'),
    ...pinned(
      wrong.flatMap(({ tests }) => tests ?? []),
      'missed',
    ),
    ...answerPins(wrong),
  ]);
}
