import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, Fill, Line, TOUCH_SIZE } from '../Elements';
import { Button } from './Button';

/** With fewer stops than this, the two buttons are quicker than a slider. */
const SLIDER_STOPS = 10;

const { track } = StyleSheet.create({ track: { height: TOUCH_SIZE } });

const Figure = styled(Body)`
  min-width: ${TOUCH_SIZE}px;
`;

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange: (value: number) => void;
}

/** A whole number between two bounds, with its label. */
export function Range(props: Props) {
  const { label, value, min, max, step = 1, unit, onChange } = props;
  const theme = useTheme();
  const nudge = (by: number) =>
    onChange(Math.min(max, Math.max(min, value + by)));
  return (
    <View>
      <Line>
        <Fill>
          <Body $bold>{label}</Body>
        </Fill>
        <Button
          label={`${label}: less`}
          icon="minus"
          iconOnly
          disabled={value <= min}
          onPress={() => nudge(-step)}
        />
        <Figure $centred aria-live="polite">
          {value}
          {unit}
        </Figure>
        <Button
          label={`${label}: more`}
          icon="plus"
          iconOnly
          disabled={value >= max}
          onPress={() => nudge(step)}
        />
      </Line>
      {(max - min) / step >= SLIDER_STOPS && (
        <Slider
          aria-label={label}
          accessibilityLabel={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          style={track}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          thumbTintColor={theme.accent}
          minimumTrackTintColor={theme.accent}
          maximumTrackTintColor={theme.line}
        />
      )}
    </View>
  );
}
