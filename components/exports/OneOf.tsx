import { Choice, type ChoiceProps } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';

interface Props<Value extends string> extends Omit<
  ChoiceProps<Value>,
  'options'
> {
  labels: Partial<Record<Value, string>>;
}

/** A choice under its name. */
export function OneOf<Value extends string>({
  labels,
  ...choice
}: Props<Value>) {
  const options = Object.entries(labels).map(([value, label]) => ({
    value: value as Value,
    label: String(label),
  }));
  return (
    <Labelled label={choice.label}>
      <Choice {...choice} options={options} />
    </Labelled>
  );
}
