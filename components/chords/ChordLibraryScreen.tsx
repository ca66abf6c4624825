import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Screen } from '../../controls/Screen';
import { SearchField } from '../../controls/SearchField';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { useCramped, useWindow } from '../../controls/useWindow';
import { Line } from '../../Elements';
import type { Instrument } from '../../theory/types';
import type { Filters } from '../../theory/voicings/library';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { INSTRUMENTS } from './instruments';
import { Results } from './Results';

const FULL_TITLE_WIDTH = 340;

function Library() {
  const navigation = useNavigation();
  const wide = useWide();
  const cramped = useCramped();
  const { width, fontScale } = useWindow();
  const [instrument, setInstrument] = useState<Instrument>('guitar');
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [refining, setRefining] = useState(false);

  const onChange = useStable((change: Filters) =>
    setFilters(now => ({ ...now, ...change })),
  );
  const filtering = { instrument, filters, onChange };
  function switchTo(other: Instrument) {
    if (other !== instrument) {
      setInstrument(other);
      onChange({ open: undefined, startingString: undefined, form: undefined });
    }
  }

  const compact = {
    iconOnly: !wide,
    look: wide ? 'outlined' : 'bare',
    tone: 'ink',
  } as const;
  const actions = (
    <Line $gap={wide ? 8 : 0}>
      <Button
        label="Name this shape"
        icon="gesture-tap"
        {...compact}
        onPress={() => navigation.navigate('NameShape', { instrument })}
      />
      <Button
        label="More filters"
        icon="filter-variant"
        {...compact}
        onPress={() => setRefining(true)}
      />
    </Line>
  );
  const instruments = (
    <Choice
      label="Instrument"
      options={INSTRUMENTS}
      value={instrument}
      onChange={switchTo}
    />
  );
  const everyday = <FilterBar {...filtering} />;
  const panel = (
    <>
      <Line>
        <SearchField
          label="Search chords"
          placeholder="Am7, F#m…"
          value={search}
          onChange={setSearch}
        />
        {!cramped && instruments}
      </Line>
      {cramped ? instruments : everyday}
    </>
  );
  return (
    <Screen
      tab
      title={width / fontScale < FULL_TITLE_WIDTH ? 'Chords' : 'Chord Library'}
      actions={actions}
      filters={panel}
    >
      <Results {...filtering} search={search} onSearch={setSearch} />
      {refining && (
        <FilterSheet {...filtering} onClose={() => setRefining(false)}>
          {cramped && everyday}
        </FilterSheet>
      )}
    </Screen>
  );
}

/** Made ready behind Home, it is drawn in slices that give way to a tap. */
export default function ChordLibraryScreen() {
  return useDeferredValue(true, useNavigation().isFocused()) && <Library />;
}
