import { pin, type PinLook } from '../../drawing/pins';
import { Detail, Line } from '../../Elements';
import { Painting } from '../painter/Painting';
import { PIN_WORDS } from './words';

const sampleOf = (look: PinLook) => ({
  width: 24,
  height: 26,
  shapes: pin({ x: 11, y: 13 }, 8, look),
});

export function Legend({ looks }: { looks: PinLook[] }) {
  return (
    <Line aria-hidden $wrap>
      {looks.map(look => (
        <Line key={look} $gap={2}>
          <Painting picture={sampleOf(look)} />
          <Detail>{PIN_WORDS[look]}</Detail>
        </Line>
      ))}
    </Line>
  );
}
