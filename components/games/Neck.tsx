import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { useViewpoint } from '../../contexts/session';
import { watchable } from '../../services/watchable';
import { strike } from '../../theory/phrase';
import type { Place } from '../../theory/places';
import { midiIn, type Drill } from '../../widgets/drill';
import { Playable } from '../painter/Playable';
import { drawNeck, type NeckTouch, type Pins } from './drawNeck';
import { useRoom } from './useRoom';

/** Under very large text the neck overflows its room rather than vanishing. */
const LEAST_HEIGHT = 120;

const Room = styled.View<{ $fills: boolean }>`
  ${({ $fills }) => ($fills ? 'flex: 1;' : '')}
  min-height: ${LEAST_HEIGHT}px;
  align-items: center;
  justify-content: center;
`;

interface Props {
  label: string;
  drill: Drill;
  pins: Pins;
  /** The most that it may take of a page that scrolls. Without it, it fills its parent. */
  height?: number;
  /** The places whose sounds are loaded first. */
  likely?: Place[];
  onTouch?: (place: Place) => void;
}

/** A neck that never scrolls, on which every place sounds. */
export const Neck = memo((props: Props) => {
  const { label, drill, pins, height, likely = drill.places, onTouch } = props;
  const { sound } = useServices();
  const viewpoint = useViewpoint();
  const focused = useIsFocused();
  const [room, measure] = useRoom();
  const drawing = useMemo(
    () =>
      room &&
      watchable({
        label,
        ...(height
          ? drawNeck(drill, pins, viewpoint, { ...room, height })
          : drawNeck(drill, pins, viewpoint, room, 'play')),
      }),
    [label, drill, pins, viewpoint, room, height],
  );

  useEffect(() => {
    if (focused) {
      const notes = [...likely, ...drill.places].map(at => midiIn(drill, at));
      return sound.prepare('guitar', [...new Set(notes)]);
    }
  }, [sound, drill, likely, focused]);

  function touch({ place }: NeckTouch) {
    sound.play(strike('guitar', [midiIn(drill, place)]));
    onTouch?.(place);
  }

  return (
    <Room $fills={!height} onLayout={measure} testID="neck">
      {drawing && <Playable drawing={drawing} onAction={touch} />}
    </Room>
  );
});
