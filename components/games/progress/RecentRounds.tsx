import { line, rect } from '../../../drawing/paths';
import type { Picture, Shape } from '../../../drawing/types';
import { Fill } from '../../../Elements';
import type { GameResult } from '../../../model/games/results';
import { spanOf } from '../../../theory/neck';
import { Painting } from '../../painter/Painting';
import { useRoom } from '../useRoom';
import { scoreText } from '../words';

const BARS = 10;
const HEIGHT = 60;
const HEADROOM = 16;

/** A bar for each round, hollow if it was practice. */
function chartOf(rounds: GameResult[], width: number): Picture {
  const [low, high] = spanOf([0, 1, ...rounds.map(({ score }) => score)]);
  const yOf = (score: number) =>
    HEADROOM + ((high - score) / (high - low)) * (HEIGHT - HEADROOM - 1);
  const step = width / BARS;
  const bars = rounds.flatMap(({ score, standard }, index): Shape[] => {
    const x = (index + 0.5) * step;
    const [y, foot] = spanOf([yOf(score), yOf(0)]);
    return [
      {
        d: rect({ x: x - step * 0.3, y, width: step * 0.6, height: foot - y }),
        fill: standard ? 'accent' : undefined,
        stroke: 'accent',
      },
      { text: scoreText(score), x, y: y - 9, size: 12, fill: 'inkMuted' },
    ];
  });
  const axis: Shape = { d: line(0, yOf(0), width, yOf(0)), stroke: 'rule' };
  return { width, height: HEIGHT, shapes: [axis, ...bars] };
}

export function RecentRounds({ rounds }: { rounds: GameResult[] }) {
  const [room, measure] = useRoom();
  const recent = rounds.slice(-BARS);
  const scores = recent.map(
    ({ score, standard }) =>
      scoreText(score) + (standard ? '' : ' in practice'),
  );
  return (
    <Fill
      accessible
      role="img"
      aria-label={`Recent rounds: ${scores.join(', ')}`}
      onLayout={measure}
    >
      {room && <Painting picture={chartOf(recent, room.width)} />}
    </Fill>
  );
}
