import { useViewpoint } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Empty } from '../../controls/States';
import { Line } from '../../Elements';
import { chordRefusal, nearestChords } from '../../theory/chords';
import { withSigns } from '../../theory/notes';
import { tooTight } from '../../theory/voicings/library';
import { filterNames } from './filterNames';
import type { FilterProps } from './FilterSheet';

export function Unreadable({
  text,
  onPick,
}: {
  text: string;
  onPick: (symbol: string) => void;
}) {
  return (
    <Empty icon="magnify" title="No such chord" text={chordRefusal(text)}>
      <Line $wrap>
        {nearestChords(text).map(symbol => (
          <Button
            key={symbol}
            label={withSigns(symbol)}
            onPress={() => onPick(symbol)}
          />
        ))}
      </Line>
    </Empty>
  );
}

export const OutOfReach = () => (
  <Empty
    icon="music"
    title="Too many notes to hold"
    text="Try the chord without its bass or one of its added notes."
  />
);

/** Says which filter to loosen. */
export function FilteredOut({
  instrument,
  symbols,
  filters,
  onChange,
}: FilterProps & { symbols: string[] }) {
  const names = filterNames(filters, useViewpoint().accidentals);
  const tight = tooTight(instrument, symbols, filters);
  if (tight.length === 0) {
    return <OutOfReach />;
  }
  return (
    <Empty
      icon="filter-variant"
      title="No chord fits these filters"
      text={`Try it without ${tight.map(name => `“${names[name]}”`).join(' or ')}.`}
    >
      <Line $wrap>
        {tight.map(name => (
          <Button
            key={name}
            grow
            label={`Turn off ${names[name]}`}
            onPress={() => onChange({ [name]: undefined })}
          />
        ))}
      </Line>
    </Empty>
  );
}
