import { memo } from 'react';
import { useViewpoint } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Toggle } from '../../controls/Toggle';
import { Detail, Line } from '../../Elements';
import { filterNames } from './filterNames';
import type { FilterProps } from './FilterSheet';

const STARTING_STRINGS = [6, 5, 4];
const IN_SHEET = ['root', 'family', 'quality', 'form', 'topNote'] as const;

/** The everyday filters, and a way out of each of the others that is on. */
export const FilterBar = memo((props: FilterProps) => {
  const { instrument, filters, onChange } = props;
  const names = filterNames(filters, useViewpoint().accidentals);
  const toggle = (name: 'open' | 'triads') => (
    <Toggle
      label={names[name]}
      on={Boolean(filters[name])}
      onChange={on => onChange({ [name]: on || undefined })}
    />
  );
  return (
    <Line $wrap>
      <Line $gap={4}>
        {instrument === 'guitar' && toggle('open')}
        {toggle('triads')}
      </Line>
      {instrument === 'guitar' && (
        <Line role="group" aria-label="Starting string" $gap={4}>
          <Detail>String</Detail>
          {STARTING_STRINGS.map(string => (
            <Toggle
              key={string}
              label={String(string)}
              aria-label={`Starting string ${string}`}
              on={filters.startingString === string}
              onChange={on =>
                onChange({ startingString: on ? string : undefined })
              }
            />
          ))}
        </Line>
      )}
      {IN_SHEET.filter(name => filters[name] !== undefined).map(name => (
        <Button
          key={name}
          label={names[name]}
          aria-label={`Remove filter: ${names[name]}`}
          trailingIcon="close"
          look="filled"
          onPress={() => onChange({ [name]: undefined })}
        />
      ))}
    </Line>
  );
});
