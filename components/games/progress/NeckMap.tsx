import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { Choice } from '../../../controls/Choice';
import { useWide } from '../../../controls/useWide';
import { whenText } from '../../../controls/words';
import { Detail, Heading, Line, Stack } from '../../../Elements';
import {
  DAY_MS,
  learn,
  levelOf,
  tallyOf,
} from '../../../model/games/knowledge';
import { drillFor, WHOLE_NECK } from '../../../model/games/practice';
import type { GameResult } from '../../../model/games/results';
import type { Place } from '../../../theory/places';
import { Legend } from '../Legend';
import { Neck } from '../Neck';
import { placeName } from '../words';
import { StringStrips } from './StringStrips';

const PERIODS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: Infinity, label: 'All time' },
];

const Spread = styled(Line)`
  justify-content: space-between;
`;

function mapOf(results: GameResult[], days: number) {
  const since = Date.now() - days * DAY_MS;
  const knowledge = learn(results.filter(({ playedAt }) => playedAt > since));
  const drill = drillFor(WHOLE_NECK);
  const pins = new Map(
    drill.places.map(
      place => [place, levelOf(tallyOf(knowledge, [place]))] as const,
    ),
  );
  return { knowledge, drill, pins };
}

/** How well each position and each string is known. */
export function NeckMap({ results }: { results: GameResult[] }) {
  const wide = useWide();
  const [days, setDays] = useState(Infinity);
  const [chosen, setChosen] = useState<Place>();
  const { knowledge, drill, pins } = useMemo(
    () => mapOf(results, days),
    [results, days],
  );

  function caption() {
    if (!chosen) {
      return knowledge.size > 0
        ? 'Tap a note to hear it and see your record.'
        : 'Play a round, and this map starts to fill in.';
    }
    const grasp = knowledge.get(chosen);
    const record = grasp
      ? `${grasp.right} of ${grasp.asked} right, ${whenText(grasp.seenAt)}`
      : 'not asked';
    return `${placeName(chosen)}: ${record}`;
  }

  return (
    <Stack $gap={16}>
      <Spread $wrap>
        <Heading role="heading" aria-level={2}>
          Your map of the neck
        </Heading>
        {results.length > 0 && (
          <Choice
            label="Period"
            options={PERIODS}
            value={days}
            onChange={setDays}
          />
        )}
      </Spread>
      <Spread $wrap>
        <Legend looks={['known', 'shaky', 'weak', 'unseen']} />
        <Detail aria-live="polite" $tone={chosen ? 'ink' : undefined}>
          {caption()}
        </Detail>
      </Spread>
      <Neck
        label="Map of the neck"
        {...{ drill, pins }}
        height={wide ? 330 : 560}
        onTouch={setChosen}
      />
      {knowledge.size > 0 && <StringStrips knowledge={knowledge} />}
    </Stack>
  );
}
