import type { IconName } from '../../controls/Icon';
import { Toggle } from '../../controls/Toggle';
import { INSTRUMENT_LABELS } from '../../widgets/fields';

const ICONS: Record<string, IconName> = {
  guitar: 'guitar-acoustic',
  piano: 'piano',
};

interface Props {
  iconOnly?: boolean;
  isOn: (tag: string) => boolean;
  onChange: (tag: string, on: boolean) => void;
}

export const isInstrument = (tag: string) =>
  Object.hasOwn(INSTRUMENT_LABELS, tag);

export const InstrumentToggles = ({ iconOnly, isOn, onChange }: Props) =>
  Object.entries(INSTRUMENT_LABELS).map(([tag, label]) => (
    <Toggle
      key={tag}
      label={label}
      icon={iconOnly ? ICONS[tag] : undefined}
      iconOnly={iconOnly}
      on={isOn(tag)}
      onChange={on => onChange(tag, on)}
    />
  ));
