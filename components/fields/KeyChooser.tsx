import { useViewpoint } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Labelled } from '../../controls/Labelled';
import { NoteGrid } from '../../controls/NoteGrid';
import { useStable } from '../../controls/useStable';
import { Stack } from '../../Elements';
import {
  fifthsOf,
  keyName,
  keySignature,
  noteAtFifths,
  rootsFor,
} from '../../theory/keys';
import { pitchClass } from '../../theory/notes';
import type { Key } from '../../theory/types';
import { ScaleChooser } from './ScaleChooser';

/** The same key from the other side of the circle, if a signature can write it: G♭ major for F♯ major. */
function respelled({ root, scale }: Key): Key | undefined {
  const { fifths } = keySignature(root, scale);
  return Math.abs(fifths) >= 5
    ? { root: noteAtFifths(fifthsOf(root) - 12 * Math.sign(fifths)), scale }
    : undefined;
}

interface Props {
  value: Key;
  onChange: (key: Key) => void;
}

export function KeyChooser({ value, onChange }: Props) {
  const { accidentals } = useViewpoint();
  const pitch = pitchClass(value.root);
  const names = rootsFor(value.scale, accidentals).map((name, index) =>
    index === pitch ? value.root : name,
  );
  const twin = respelled(value);
  const setScale = useStable((scale: string) =>
    onChange({ root: rootsFor(scale, accidentals)[pitch], scale }),
  );
  return (
    <Stack $gap={16}>
      <Labelled label="Key note">
        <NoteGrid
          label="Key note"
          names={names}
          chosen={pitch}
          onPick={root => onChange({ root, scale: value.scale })}
        />
      </Labelled>
      <ScaleChooser value={value.scale} onChange={setScale} />
      {twin && (
        <Button
          icon="swap-horizontal"
          label={`Write it as ${keyName(twin)}`}
          onPress={() => onChange(twin)}
        />
      )}
    </Stack>
  );
}
