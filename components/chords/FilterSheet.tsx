import type { PropsWithChildren } from 'react';
import { useViewpoint } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';
import { NoteGrid } from '../../controls/NoteGrid';
import { Select } from '../../controls/Select';
import { Sheet } from '../../controls/Sheet';
import { QUALITIES } from '../../theory/chords';
import { everyIn } from '../../theory/neck';
import { pitchClass, plainName, withSigns } from '../../theory/notes';
import type { Instrument } from '../../theory/types';
import { FORMS, type Filters } from '../../theory/voicings/library';
import { capitalised } from '../../widgets/fields';

const ANY = 'any';

const anyOr = <Value extends string>(values: Value[]) => [
  { value: undefined, label: 'Any' },
  ...[...new Set(values)].map(value => ({ value, label: capitalised(value) })),
];

export interface FilterProps {
  instrument: Instrument;
  filters: Filters;
  onChange: (change: Filters) => void;
}

export function FilterSheet(
  props: FilterProps & PropsWithChildren<{ onClose: () => void }>,
) {
  const { instrument, filters, onChange, onClose } = props;
  const { accidentals } = useViewpoint();
  const qualities = QUALITIES.filter(
    ({ family }) => family === (filters.family ?? family),
  ).map(({ symbol, name }) => ({
    value: symbol,
    label: capitalised(name) + (symbol && ` (${withSigns(symbol)})`),
  }));
  const noteFilter = (name: 'root' | 'topNote', label: string) => (
    <Labelled
      label={label}
      hint={
        filters[name] === undefined ? undefined : 'Tap it again for any note.'
      }
    >
      <NoteGrid
        label={label}
        names={everyIn([0, 11]).map(pitch => plainName(pitch, accidentals))}
        chosen={filters[name] ?? -1}
        onPick={note => {
          const pitch = pitchClass(note);
          onChange({ [name]: pitch === filters[name] ? undefined : pitch });
        }}
      />
    </Labelled>
  );
  return (
    <Sheet title="More filters" low onClose={onClose}>
      {props.children}
      {noteFilter('root', 'Root')}
      <Labelled label="Family">
        <Choice
          label="Family"
          options={anyOr(QUALITIES.map(({ family }) => family))}
          value={filters.family}
          onChange={family => onChange({ family, quality: undefined })}
        />
      </Labelled>
      <Labelled label="Quality">
        <Select
          label="Quality"
          options={[{ value: ANY, label: 'Any' }, ...qualities]}
          value={filters.quality ?? ANY}
          onChange={quality =>
            onChange({ quality: quality === ANY ? undefined : quality })
          }
        />
      </Labelled>
      <Labelled label="Voicing">
        <Choice
          label="Voicing"
          options={anyOr(FORMS[instrument])}
          value={filters.form}
          onChange={form => onChange({ form })}
        />
      </Labelled>
      {noteFilter('topNote', 'Top note')}
      <Button label="Show chords" look="filled" onPress={onClose} />
    </Sheet>
  );
}
