import { useMemo, useState } from 'react';
import { drillFor, WHOLE_NECK } from '../../../model/games/practice';
import type { Drill } from '../../../widgets/drill';

/** What the next round is to be. A widget's drill takes the place of strings, frets and notes. */
export function useChoices(given?: Drill) {
  const [chosen, setChosen] = useState({
    ...WHOLE_NECK,
    practising: Boolean(given),
    noClock: false,
  });
  const drill = useMemo(
    () => given ?? drillFor(chosen.practising ? chosen : WHOLE_NECK),
    [given, chosen],
  );
  return {
    ...chosen,
    given,
    drill,
    timed: !(chosen.practising && chosen.noClock),
    choose: (change: Partial<typeof chosen>) =>
      setChosen(old => ({ ...old, ...change })),
  };
}

export type Choices = ReturnType<typeof useChoices>;
