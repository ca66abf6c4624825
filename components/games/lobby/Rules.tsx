import { Icon, type IconName } from '../../../controls/Icon';
import { Body, Fill, Heading, Line, Stack } from '../../../Elements';
import { GAMES, ROUND_MS, type GameId } from '../../../model/games/catalogue';
import { Poster } from '../Poster';

const FINE_PRINT: Record<GameId, string> = {
  'find-the-note':
    'Open strings and fret 12 both count. Find them all to get a new note.',
  'name-the-fret':
    'You get one try at each fret. C♯ and D♭ are the same answer.',
};

export function Rules({ game }: { game: GameId }) {
  const rules: [IconName, string][] = [
    ['timer-outline', `${ROUND_MS / 1000} seconds, on the whole neck.`],
    [
      'check-circle',
      'A right answer wins a point, and a wrong one loses a point.',
    ],
    ['target', FINE_PRINT[game]],
    ['trophy', 'Only standard rounds count for your best score.'],
  ];
  return (
    <Stack $gap={16}>
      <Heading>{GAMES[game].summary}</Heading>
      <Poster game={game} height={210} />
      {rules.map(([icon, text]) => (
        <Line key={icon} $gap={16}>
          <Icon name={icon} tone="accent" />
          <Fill>
            <Body>{text}</Body>
          </Fill>
        </Line>
      ))}
    </Stack>
  );
}
