import { Line, Stack } from '../../Elements';
import { Thumbnail } from '../painter/Thumbnail';

const WIDTH = 480;
const HALF = (WIDTH - 8) / 2;

const inG = (type: string) => ({
  type,
  config: {},
  key: { root: 'G', scale: 'major' },
});

/** A few widgets, to show a newcomer what the app makes. */
export const Showcase = () => (
  <Stack>
    <Thumbnail cover={inG('fretboard')} width={WIDTH} height={200} />
    <Line>
      <Thumbnail cover={inG('circleOfFifths')} width={HALF} height={HALF} />
      <Thumbnail cover={inG('guitarChord')} width={HALF} height={HALF} />
    </Line>
    <Thumbnail cover={inG('piano')} width={WIDTH} height={150} />
  </Stack>
);
