import { useEffect } from 'react';
import { useServices, useWatch } from '../../contexts/services';
import type { Drawing } from '../../drawing/types';
import type { Watchable } from '../../services/watchable';
import type { Action } from '../../widgets/kind';

/** A new drawing is shown first, and a run of them loads nothing in between. */
const SETTLE_MS = 120;
const OPENING_STEPS = 4;

/** Loads the notes that a drawing on screen can play. A phone has room for few, so the marked ones come first. */
export function ReadyNotes(props: { drawing: Watchable<Drawing<Action>> }) {
  const { spots } = useWatch(props.drawing);
  const { sound } = useServices();
  useEffect(() => {
    let release: (() => void) | undefined;
    const timer = setTimeout(() => {
      const phrases = [...spots.filter(spot => spot.marked), ...spots]
        .flatMap(({ actions }) => actions)
        .flatMap(action => (action.type === 'play' ? action.phrase : []));
      const notes = [...new Set(phrases)]
        .flatMap(({ steps }) => steps.slice(0, OPENING_STEPS))
        .flatMap(step => step.notes);
      if (notes.length > 0) {
        release = sound.prepare(phrases[0].instrument, [...new Set(notes)]);
      }
    }, SETTLE_MS);
    return () => {
      clearTimeout(timer);
      release?.();
    };
  }, [spots, sound]);
  return null;
}
