import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDispatch } from '../../contexts/draft';
import { useStable } from '../../controls/useStable';
import { ROW, type Pull, type View } from '../../model/gridView';

/**
 * The drag under way. The pointer moves only shared values. React hears of it
 * when it begins, when it reaches another cell, and when it ends.
 */
export function useDrag(view: View) {
  const dispatch = useDispatch();
  const [pull, setPull] = useState<Pull>();
  /** How far the pointer has come, and its height in the window. */
  const pointer = useSharedValue({ x: 0, y: 0, windowY: 0 });
  /** How far the page has scrolled meanwhile. */
  const scrolled = useSharedValue(0);

  /** Takes the pull in pixels. */
  const drop = useStable(({ x, y, ...held }: Pull) => {
    const cells = { x: Math.round(x / view.column), y: Math.round(y / ROW) };
    setPull(undefined);
    dispatch({ type: 'pull', view, pull: { ...held, ...cells } });
  });
  const drag = useMemo(
    () => ({
      pointer,
      scrolled,
      begin: (held: Pull) => setPull(held),
      reach: (x: number, y: number) =>
        setPull(held => held && { ...held, x, y }),
      drop,
    }),
    [pointer, scrolled, drop],
  );
  return { pull, drag };
}

export type Drag = ReturnType<typeof useDrag>['drag'];
