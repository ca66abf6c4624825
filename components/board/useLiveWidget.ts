import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { adding, useDispatch } from '../../contexts/draft';
import { usePicked, useServices } from '../../contexts/services';
import { useStable } from '../../controls/useStable';
import type { Widget } from '../../model/content';
import type { OpenWidget } from '../../model/openWidget';
import type { Run } from '../../reducers/draft';
import type { Phrase } from '../../theory/phrase';
import type { Action } from '../../widgets/kind';
import type { LiveWidget } from './context';

let tap: symbol | undefined;

/** The actions of one tap come together, and undo as one. */
function thisTap() {
  if (!tap) {
    tap = Symbol();
    queueMicrotask(() => (tap = undefined));
  }
  return tap;
}

/** Gives a widget its sound, and carries out its actions. */
export function useLiveWidget(
  widget: Widget,
  { kind, config }: OpenWidget,
  scene: LiveWidget['scene'],
): LiveWidget {
  const { id } = widget;
  const { sound } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showBoundary } = useErrorBoundary();
  const playing = usePicked(sound.sounding, ({ owner }) => owner === id);

  // The card's own phrase as it last sounded. A tap may start another, which is left to finish.
  const sounded = useRef<string>(undefined);
  function play(phrase: Phrase, from?: number) {
    sound.play(phrase, { owner: id, from });
    if (phrase.steps.length > 1 || phrase.loop) {
      const own = JSON.stringify(kind.phrase?.(config, scene.get()));
      sounded.current = JSON.stringify(phrase) === own ? own : undefined;
    }
  }
  const playingIn = usePicked(scene, now => playing && now);
  useEffect(() => {
    const phrase =
      playingIn && sounded.current && kind.phrase?.(config, playingIn);
    if (phrase && JSON.stringify(phrase) !== sounded.current) {
      sounded.current = JSON.stringify(phrase);
      sound.revise(phrase);
    }
  }, [playingIn, kind, config, sound]);

  const togglePlay = useStable(() => {
    try {
      const phrase = !playing && kind.phrase?.(config, scene.get());
      return phrase ? play(phrase) : sound.stop();
    } catch (error) {
      showBoundary(error);
    }
  });

  const act = useStable((action: Action, run: Run = thisTap()) => {
    switch (action.type) {
      case 'play':
        return play(action.phrase, action.from);
      case 'setKey':
      case 'configure':
        return dispatch({ ...action, id, run });
      case 'practise':
        return navigation.navigate('Game', {
          game: 'find-the-note',
          drill: JSON.stringify(action.drill),
        });
      case 'addWidgets': {
        const key = widget.followGlobal ? undefined : widget.key;
        return dispatch(adding(action.seeds.map(seed => ({ key, ...seed }))));
      }
    }
  });

  return {
    widget,
    kind,
    config,
    scene,
    playing,
    togglePlay: kind.phrase && togglePlay,
    act,
  };
}
