import { memo } from 'react';
import { Fill, Line, Stack } from '../Elements';
import { spoken, withSigns } from '../theory/notes';
import { Button } from './Button';
import { Toggle } from './Toggle';
import { useStable } from './useStable';

const ROW_STARTS = [0, 4, 8];

interface CellProps {
  note: string;
  on?: boolean;
  onPick: (note: string) => void;
}

const Cell = memo(({ note, on, onPick }: CellProps) => {
  const named = { label: withSigns(note), 'aria-label': spoken(note) };
  const pick = () => onPick(note);
  return (
    <Fill>
      {on === undefined ? (
        <Button {...named} onPress={pick} />
      ) : (
        <Toggle {...named} role="radio" on={on} onChange={pick} />
      )}
    </Fill>
  );
});

interface Props {
  label: string;
  /** Twelve note names, from C. */
  names: string[];
  /** The chosen pitch class. Without it the notes are plain buttons, as for an answer. */
  chosen?: number;
  onPick: (note: string) => void;
}

export function NoteGrid({ label, names, chosen, onPick }: Props) {
  const pick = useStable(onPick);
  return (
    <Stack
      role={chosen === undefined ? 'group' : 'radiogroup'}
      aria-label={label}
    >
      {ROW_STARTS.map(start => (
        <Line key={start}>
          {names.slice(start, start + 4).map((note, column) => (
            <Cell
              key={column}
              note={note}
              on={chosen === undefined ? undefined : note === names[chosen]}
              onPick={pick}
            />
          ))}
        </Line>
      ))}
    </Stack>
  );
}
