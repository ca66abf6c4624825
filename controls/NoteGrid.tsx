import { Fill, Line, Stack } from '../Elements';
import { spoken, withSigns } from '../theory/notes';
import { Button } from './Button';
import { Toggle } from './Toggle';

const ROW_STARTS = [0, 4, 8];

interface Props {
  label: string;
  /** Twelve note names, from C. */
  names: string[];
  /** The chosen pitch class. Without it the notes are plain buttons, as for an answer. */
  chosen?: number;
  onPick: (note: string) => void;
}

export function NoteGrid({ label, names, chosen, onPick }: Props) {
  const cell = (note: string) => {
    const named = { label: withSigns(note), 'aria-label': spoken(note) };
    const pick = () => onPick(note);
    return chosen === undefined ? (
      <Button {...named} onPress={pick} />
    ) : (
      <Toggle
        {...named}
        role="radio"
        on={note === names[chosen]}
        onChange={pick}
      />
    );
  };
  return (
    <Stack
      role={chosen === undefined ? 'group' : 'radiogroup'}
      aria-label={label}
    >
      {ROW_STARTS.map(start => (
        <Line key={start}>
          {names.slice(start, start + 4).map((note, column) => (
            <Fill key={column}>{cell(note)}</Fill>
          ))}
        </Line>
      ))}
    </Stack>
  );
}
