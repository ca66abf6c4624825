import { useEffect, useMemo, useState } from 'react';
import { usePicked, useServices } from '../../../contexts/services';
import { Button } from '../../../controls/Button';
import { FootBar } from '../../../controls/FootBar';
import { Column, Screen } from '../../../controls/Screen';
import { useCramped } from '../../../controls/useWindow';
import { Fill, Heading, Line, Stack } from '../../../Elements';
import { GAMES } from '../../../model/games/catalogue';
import { resultOf, type Round } from '../../../reducers/round';
import { melody } from '../../../theory/phrase';
import { midiIn } from '../../../widgets/drill';
import { SoundBanner } from '../../sound/SoundBanner';
import { Legend } from '../Legend';
import { Neck } from '../Neck';
import { Outcome } from './Outcome';
import { answerPins, missPins } from './pins';

/** A tap that was meant for the last question must not start the next round. */
const SETTLE_MS = 700;
const SECONDS_A_MISS = 0.7;

export interface Onward {
  onAgain: () => void;
  onChange: () => void;
}

export function Review({
  round,
  onAgain,
  onChange,
}: Onward & { round: Round }) {
  const { id, game, drill, answers } = round;
  const { sound } = useServices();
  const playing = usePicked(sound.sounding, ({ owner }) => owner === id);
  const misses = useMemo(() => missPins(round), [round]);
  const missed = misses.size > 0;

  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      sound.stop();
    };
  }, [sound]);

  function hear() {
    const notes = new Set(
      [...misses.keys()].map(place => midiIn(drill, place)),
    );
    const rising = [...notes].sort((a, b) => a - b);
    sound.play(melody('guitar', rising, SECONDS_A_MISS), { owner: id });
  }

  return (
    <Screen title={GAMES[game].name}>
      <SoundBanner />
      <Column width={1040}>
        <Outcome result={resultOf(round)} />
        <Stack>
          <Line>
            <Fill>
              <Heading role="heading" aria-level={2}>
                {missed ? 'Your misses' : 'No misses'}
              </Heading>
              <Legend looks={[...new Set(misses.values())]} />
            </Fill>
            {missed && (
              <Button
                label={playing ? 'Stop' : 'Hear them'}
                icon={playing ? 'stop' : 'volume-high'}
                onPress={playing ? sound.stop : hear}
              />
            )}
          </Line>
          <Neck
            label="This round on the neck"
            drill={drill}
            pins={missed ? misses : new Map(answerPins(answers))}
            height={500}
          />
        </Stack>
      </Column>
      <FootBar>
        <Button
          label="Options"
          icon="tune-variant"
          iconOnly={useCramped()}
          disabled={!settled}
          onPress={onChange}
        />
        <Button
          label="Play again"
          icon="refresh"
          look="filled"
          grow
          disabled={!settled}
          onPress={onAgain}
        />
      </FootBar>
    </Screen>
  );
}
