import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { neighbour } from '../../drawing/spots';
import type { Box, Spot } from '../../drawing/types';
import { onKeys } from '../../controls/keys';

const ACTIVATE = [{ name: 'activate' }];

const { placed } = StyleSheet.create({
  placed: { position: 'absolute', cursor: 'pointer', outlineOffset: -2 },
});

interface TargetProps extends Box {
  index: number;
  name: string;
  selected?: boolean;
  isStop: boolean;
  onActivate: (index: number) => void;
  onFocus: (index: number) => void;
  onView: (index: number, view: View | null) => void;
}

const Target = memo((props: TargetProps) => {
  const { index, x, y, width, height, onActivate, onView } = props;
  // A pointer's click has a count, and the surface has already answered it.
  const clicks: object = {
    onClick: (click: { detail?: number }) => !click.detail && onActivate(index),
    'aria-pressed': props.selected,
  };
  return (
    <View
      ref={useCallback(
        (view: View | null) => onView(index, view),
        [onView, index],
      )}
      accessible
      role="button"
      aria-label={props.name}
      accessibilityState={{ selected: props.selected }}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onActivate(index)}
      tabIndex={props.isStop ? 0 : -1}
      onFocus={() => props.onFocus(index)}
      style={[placed, { left: x, top: y, width, height }]}
      {...clicks}
    />
  );
});

interface Props {
  label: string;
  spots: Spot<unknown>[];
  onActivate: (index: number) => void;
}

/** A drawing's spots for keyboards and screen readers: one tab stop, and arrows from there. */
export const Spots = memo(({ label, spots, onActivate }: Props) => {
  const views = useRef<(View | null)[]>([]);
  const [focused, setFocused] = useState(0);
  const stop = Math.min(focused, spots.length - 1);
  const keepView = useCallback((index: number, view: View | null) => {
    views.current[index] = view;
  }, []);
  const move = (x: number, y: number) => () =>
    views.current[neighbour(spots, stop, { x, y })]?.focus();
  return (
    <View
      role="group"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      {...onKeys({
        ArrowLeft: move(-1, 0),
        ArrowRight: move(1, 0),
        ArrowUp: move(0, -1),
        ArrowDown: move(0, 1),
      })}
    >
      {spots.map(({ name, selected, x, y, width, height }, index) => (
        <Target
          key={index}
          {...{ index, name, selected, x, y, width, height, onActivate }}
          isStop={index === stop}
          onFocus={setFocused}
          onView={keepView}
        />
      ))}
    </View>
  );
});
