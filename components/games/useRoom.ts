import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../drawing/types';

/** A view's size, with the `onLayout` that measures it. It is kept while the screen is hidden. */
export function useRoom() {
  const [room, setRoom] = useState<Size>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setRoom({ width: layout.width, height: layout.height });
  return [room, measure] as const;
}
