import { Button } from '../../../controls/Button';
import { Callout } from '../../../controls/Callout';
import { Choice } from '../../../controls/Choice';
import { FootBar } from '../../../controls/FootBar';
import { Column, Screen } from '../../../controls/Screen';
import { SwitchRow } from '../../../controls/SwitchRow';
import { Detail, Fill, Heading, Line, Stack } from '../../../Elements';
import { GAME_IDS, GAMES, type GameId } from '../../../model/games/catalogue';
import { SoundBanner } from '../../sound/SoundBanner';
import { pinned } from '../drawNeck';
import { Neck } from '../Neck';
import { useLock } from '../useLock';
import { GameToggle } from './GameToggle';
import { PracticeFields } from './PracticeFields';
import { Rules } from './Rules';
import type { Choices } from './useChoices';

const MODES = [
  { value: false, label: 'Standard round' },
  { value: true, label: 'Practice' },
];

interface Props {
  game: GameId;
  choices: Choices;
  onStart: () => void;
}

/** Before the clock starts: the rules, or what to practise. */
export function Lobby({ game, choices, onStart }: Props) {
  const { given, drill, practising, noClock, choose } = choices;
  const { locked } = useLock(game);
  const { name, summary } = GAMES[game];
  const modes = given ? (
    <Line role="radiogroup" aria-label="Game" $wrap>
      {GAME_IDS.map(id => (
        <GameToggle key={id} game={id} on={id === game} />
      ))}
    </Line>
  ) : (
    <Choice
      label="Round"
      options={MODES}
      value={practising}
      onChange={value => choose({ practising: value })}
    />
  );
  const practice = (
    <Stack $gap={16}>
      <Stack $gap={4}>
        {given && <Heading>{given.title}</Heading>}
        <Detail>{summary} Only these notes are asked.</Detail>
      </Stack>
      <Neck
        label="Notes to practise"
        drill={drill}
        pins={new Map(pinned(drill.places, 'note'))}
        height={given ? 420 : 200}
      />
      {!given && <PracticeFields choices={choices} />}
      <SwitchRow
        label="No clock"
        hint="Play until you choose to finish."
        on={noClock}
        onChange={on => choose({ noClock: on })}
      />
    </Stack>
  );
  return (
    <Screen title={given ? 'Practise this' : name}>
      <SoundBanner />
      <Column>
        {modes}
        {practising ? practice : <Rules game={game} />}
      </Column>
      <FootBar>
        {drill.places.length > 0 ? (
          <Button
            label="Start"
            icon={locked ? 'lock' : 'play'}
            look="filled"
            grow
            onPress={onStart}
          />
        ) : (
          <Fill>
            <Callout
              tone="caution"
              text="That leaves no notes to ask. Add a string or some frets."
            />
          </Fill>
        )}
      </FootBar>
    </Screen>
  );
}
