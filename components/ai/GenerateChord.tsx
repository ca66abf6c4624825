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
import { useBuilder } from './useBuilder';

interface Props {
  inKey: Key;
  onAdd: (seeds: Seed[]) => void;
  /** The Picker would cover Plans. */
  onClose: () => void;
}

function AddingForm({ inKey, onAdd }: Omit<Props, 'onClose'>) {
  const { edit } = useBuilder('chord');
  function add(symbol: string) {
    edit({ prompt: '' });
    onAdd(
      usualVoicings(symbol).map(({ instrument }) =>
        chordSeed(instrument, symbol, inKey),
      ),
    );
  }
  return <ChordForm onChord={add} />;
}

/** The Widget Picker's row that unfolds into a chord job. */
export function GenerateChord({ onClose, ...adding }: Props) {
  const navigation = useNavigation();
  const allowed = allows(usePlan(), 'ai');
  const [open, setOpen] = useState(false);

  function toPlans() {
    onClose();
    navigation.navigate('Plans', { feature: 'ai' });
  }

  return open && allowed ? (
    <AddingForm {...adding} />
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
