import { Line } from '../Elements';
import type { Option } from '../widgets/kind';
import { Toggle } from './Toggle';

export interface ChoiceProps<Value> {
  /** Its name. `Labelled` shows one. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Line role="radiogroup" aria-label={label} $wrap>
      {options.map(option => (
        <Toggle
          key={option.label}
          role="radio"
          grow
          label={option.label}
          on={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Line>
  );
}
