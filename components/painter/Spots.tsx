import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { neighbour } from '../../drawing/spots';
import type { Box, Spot } from '../../drawing/types';
import { onKeys } from '../../controls/keys';
import { useNamedViews } from './useNamedViews';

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
  views: (View | null)[];
}

const Target = memo((props: TargetProps) => {
  const { index, x, y, width, height, onActivate, views } = props;
  // A pointer's click has a count, and the surface has already answered it.
  const clicks: object = {
    onClick: (click: { detail?: number }) => !click.detail && onActivate(index),
    'aria-pressed': props.selected,
  };
  return (
    <View
      ref={useCallback(
        (view: View | null) => {
          views[index] = view;
        },
        [views, index],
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
  const { rendered, views } = useNamedViews(spots);
  const [focused, setFocused] = useState(0);
  const stop = Math.min(focused, rendered.length - 1);
  const move = (x: number, y: number) => () =>
    views[neighbour(rendered, stop, { x, y })]?.focus();
  const targets = useMemo(
    () => (
      <>
        {rendered.map(({ name, selected, x, y, width, height }, index) => (
          <Target
            key={index}
            {...{
              index,
              name,
              selected,
              x,
              y,
              width,
              height,
              views,
              onActivate,
            }}
            isStop={index === stop}
            onFocus={setFocused}
          />
        ))}
      </>
    ),
    [rendered, stop, views, onActivate],
  );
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
      {targets}
    </View>
  );
});
