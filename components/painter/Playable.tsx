import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { usePicked, useWatch } from '../../contexts/services';
import { useStable } from '../../controls/useStable';
import { spotAt } from '../../drawing/spots';
import type { Point } from '../../drawing/types';
import { useSizeOf, type LiveDrawing } from './liveDrawing';
import { Overlay } from './Overlay';
import { Painting } from './Painting';
import { Spots } from './Spots';
import { useTouches } from './useTouches';

/** Playing on from a place waits for the finger to lift, or scrolling would start it. */
const isStrike = (action: { type: string }) =>
  action.type === 'play' && !('from' in action);

interface Props<Action> {
  drawing: LiveDrawing<Action>;
  /** The name under which this drawing's sequences are played, so that it gets their cues. */
  owner?: string;
  /** An action of type `play` comes as the finger lands, unless a swipe may follow. */
  onAction: (action: Action) => void;
}

function Layers<Action>({ drawing, owner, onAction }: Props<Action>) {
  const now = useWatch(drawing);
  const { label, width, height, breaks, spots, overlay } = now;
  const activate = useStable((index: number) =>
    spots[index]?.actions.forEach(action => onAction(action)),
  );
  return (
    <>
      <Painting picture={now} />
      {overlay && <Overlay {...{ width, height, breaks, overlay, owner }} />}
      <Spots label={label} spots={spots} onActivate={activate} />
    </>
  );
}

/** A drawing that answers fingers, mouse, keyboard and screen reader, and lights up with the sound. */
export function Playable<Action extends { type: string }>(
  props: Props<Action>,
) {
  const { drawing, onAction } = props;
  const size = useSizeOf(drawing);
  const swipes = usePicked(drawing, ({ swipe }) => Boolean(swipe));

  const act = (point: Point, landing: boolean) =>
    spotAt(drawing.get().spots, point)
      ?.actions.filter(action => (!swipes && isStrike(action)) === landing)
      .forEach(action => onAction(action));
  const touches = useTouches({
    onLand: point => act(point, true),
    onTap: point => act(point, false),
    onSwipe: way =>
      drawing.get().swipe?.[way].forEach(action => onAction(action)),
  });

  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector
        gesture={touches}
        touchAction={swipes ? 'pan-y' : 'manipulation'}
      >
        <View style={size} collapsable={false}>
          <Layers {...props} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
