import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useStable } from '../../controls/useStable';
import { spotAt } from '../../drawing/spots';
import type { Drawing, Point } from '../../drawing/types';
import { Overlay } from './Overlay';
import { Painting } from './Painting';
import { Spots } from './Spots';
import { useTouches } from './useTouches';

/** Playing on from a place waits for the finger to lift, or scrolling would start it. */
const isStrike = (action: { type: string }) =>
  action.type === 'play' && !('from' in action);

interface Props<Action> {
  label: string;
  drawing: Drawing<Action>;
  /** The name under which this drawing's sequences are played, so that it gets their cues. */
  owner?: string;
  /** An action of type `play` comes as the finger lands, unless a swipe may follow. */
  onAction: (action: Action) => void;
}

/** A drawing that answers fingers, mouse, keyboard and screen reader, and lights up with the sound. */
export function Playable<Action extends { type: string }>(
  props: Props<Action>,
) {
  const { label, drawing, owner, onAction } = props;
  const { width, height, spots, overlay, swipe } = drawing;
  const size = { width, height };

  const act = (point: Point, landing: boolean) =>
    spotAt(spots, point)
      ?.actions.filter(action => (!swipe && isStrike(action)) === landing)
      .forEach(action => onAction(action));
  const touches = useTouches({
    onLand: point => act(point, true),
    onTap: point => act(point, false),
    onSwipe: way => swipe?.[way].forEach(action => onAction(action)),
  });

  const activate = useStable((index: number) =>
    spots[index]?.actions.forEach(action => onAction(action)),
  );

  return (
    <GestureHandlerRootView style={size}>
      <GestureDetector
        gesture={touches}
        touchAction={swipe ? 'pan-y' : 'manipulation'}
      >
        <View style={size} collapsable={false}>
          <Painting picture={drawing} />
          {overlay && (
            <Overlay
              {...size}
              breaks={drawing.breaks}
              overlay={overlay}
              owner={owner}
            />
          )}
          <Spots label={label} spots={spots} onActivate={activate} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
