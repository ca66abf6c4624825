import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePlan } from '../../contexts/session';
import { MenuRow } from '../../controls/MenuRow';
import { usualVoicings } from '../../model/ai';
import { allows } from '../../model/plans';
import type { Key } from '../../theory/types';
import { chordSeed } from '../../widgets/chordSeed';
import type { Seed } from '../../widgets/kind';
import { ChordForm } from './ChordForm';

interface Props {
  inKey: Key;
  onAdd: (seeds: Seed[]) => void;
  /** The Picker would cover Plans. */
  onClose: () => void;
}

/** The Widget Picker's row that unfolds into a chord job. */
export function GenerateChord({ inKey, onAdd, onClose }: Props) {
  const navigation = useNavigation();
  const allowed = allows(usePlan(), 'ai');
  const [open, setOpen] = useState(false);

  function toPlans() {
    onClose();
    navigation.navigate('Plans', { feature: 'ai' });
  }
  const add = (symbol: string) =>
    onAdd(
      usualVoicings(symbol).map(({ instrument }) =>
        chordSeed(instrument, symbol, inKey),
      ),
    );

  return open && allowed ? (
    <ChordForm onChord={add} />
  ) : (
    <MenuRow
      icon="creation"
      label="Generate chord diagram"
      detail="Guitar and piano, from a name or description"
      trailingIcon={allowed ? 'chevron-down' : 'lock'}
      onPress={allowed ? () => setOpen(true) : toPlans}
    />
  );
}
