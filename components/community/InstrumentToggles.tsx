import { Toggle } from '../../controls/Toggle';
import { INSTRUMENT_LABELS } from '../../widgets/fields';

interface Props {
  isOn: (tag: string) => boolean;
  onChange: (tag: string, on: boolean) => void;
}

export const isInstrument = (tag: string) =>
  Object.hasOwn(INSTRUMENT_LABELS, tag);

export const InstrumentToggles = ({ isOn, onChange }: Props) =>
  Object.entries(INSTRUMENT_LABELS).map(([tag, label]) => (
    <Toggle
      key={tag}
      label={label}
      on={isOn(tag)}
      onChange={on => onChange(tag, on)}
    />
  ));
