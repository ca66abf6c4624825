import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Line } from '../Elements';
import { Button } from './Button';
import { Callout } from './Callout';

const HOLD_MS = 700;

const { sweep } = StyleSheet.create({
  sweep: {
    ...StyleSheet.absoluteFill,
    opacity: 0.35,
    borderRadius: 4,
    transformOrigin: 'left',
  },
});

interface Props {
  /** The verb: "Delete". */
  label: string;
  /** Asked after a short press, which is also the route by keyboard and screen reader. */
  question: string;
  onConfirm: () => void;
}

export function HoldButton({ label, question, onConfirm }: Props) {
  const theme = useTheme();
  const [held] = useState(() => new Animated.Value(0));
  const [asking, setAsking] = useState(false);
  const sweepTo = (toValue: number) =>
    Animated.timing(held, {
      toValue,
      duration: toValue * HOLD_MS,
      useNativeDriver: false,
    }).start();

  if (asking) {
    return (
      <Callout tone="danger" text={question}>
        <Line>
          <Button grow label="Keep" onPress={() => setAsking(false)} />
          <Button grow look="danger" label={label} onPress={onConfirm} />
        </Line>
      </Callout>
    );
  }
  return (
    <View>
      <Animated.View
        style={[
          sweep,
          { backgroundColor: theme.danger, transform: [{ scaleX: held }] },
        ]}
      />
      <Button
        look="danger"
        icon="delete"
        label={`Hold to ${label.toLowerCase()}`}
        delayLongPress={HOLD_MS}
        onPressIn={() => sweepTo(1)}
        onPressOut={() => sweepTo(0)}
        onPress={() => setAsking(true)}
        onLongPress={onConfirm}
      />
    </View>
  );
}
