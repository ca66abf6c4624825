import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useRef } from 'react';
import { useServices } from '../../../contexts/services';
import { useShelf } from '../../../contexts/shelf';
import { useStable } from '../../../controls/useStable';
import {
  resultOf,
  roundReducer,
  startRound,
  type Move,
  type Terms,
} from '../../../reducers/round';

const moment = () => ({ at: performance.now(), luck: Math.random() });

/** Runs a round's clock, pauses it out of sight, and saves it once, however it ends. */
export function useRound(terms: Terms) {
  const { foreground, notices } = useServices();
  const { results } = useShelf();
  const navigation = useNavigation();
  const [round, dispatch] = useReducer(roundReducer, terms, given =>
    startRound(given, moment()),
  );
  const send = useCallback(
    (move: Move) => dispatch({ ...move, ...moment() }),
    [],
  );

  useEffect(() => {
    if (round.timed && round.phase === 'playing') {
      const untilNextSecond = 1000 - (round.elapsed % 1000);
      const timer = setTimeout(() => send({ type: 'tick' }), untilNextSecond);
      return () => clearTimeout(timer);
    }
  }, [round, send]);

  useEffect(() => {
    const pause = () => send({ type: 'pause' });
    const stops = [
      foreground.subscribe(() => foreground.get() || pause()),
      navigation.addListener('blur', pause),
    ];
    return () => stops.forEach(stop => stop());
  }, [foreground, navigation, send]);

  const saved = useRef(false);
  const save = useStable(() => {
    const result = resultOf(round);
    if (!saved.current && (result.standard || round.answers.length > 0)) {
      saved.current = true;
      results.add(result).catch(error => {
        saved.current = false;
        notices.report(error);
      });
    }
  });
  const over = round.phase === 'over';
  // As the round ends, and as the player leaves it.
  useEffect(() => save, [over, save]);

  return { round, send };
}

export type LiveRound = ReturnType<typeof useRound>;
