import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useServices } from '../../contexts/services';
import { useShelf, useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { MenuRow } from '../../controls/MenuRow';
import { Sheet } from '../../controls/Sheet';
import { counted } from '../../controls/words';
import { Stack } from '../../Elements';
import { BLANK, type Content } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import type { Summary } from '../../services/shelf/types';
import { withSigns } from '../../theory/notes';
import type { Voicing } from '../../theory/voicings';
import { chordSeed } from '../../widgets/chordSeed';
import { ORDERS } from '../home/arrange';
import { useCreate } from '../home/useCreate';

function Destinations({
  voicings,
  onClose,
}: {
  voicings: Voicing[];
  onClose: () => void;
}) {
  const { notices } = useServices();
  const navigation = useNavigation();
  const shelf = useShelf();
  const create = useCreate();
  const own =
    useSummaries()?.filter(one => !one.deletedAt && !one.damaged) ?? [];
  const name = withSigns(voicings[0].name);

  function withChord(content: Content) {
    const seeds = voicings.map(one =>
      chordSeed(one.instrument, one.name, content.key, one),
    );
    return { ...content, widgets: placeSeeds(content.widgets, seeds, newId) };
  }
  function addTo({ id, title }: Summary) {
    onClose();
    const action = {
      label: 'Open',
      run: () => navigation.navigate('Editor', { id }),
    };
    shelf
      .update(id, withChord)
      .then(
        () => notices.post({ text: `Added ${name} to “${title}”`, action }),
        notices.report,
      );
  }

  return (
    <Sheet title={`Add ${name} to`} onClose={onClose}>
      <Stack>
        <MenuRow
          icon="plus"
          label="A new dashboard"
          trailingIcon={shelf.hasRoom() ? undefined : 'lock'}
          onPress={() => {
            onClose();
            create(withChord(BLANK));
          }}
        />
        {own.sort(ORDERS['Last edited']).map(summary => (
          <MenuRow
            key={summary.id}
            icon="view-dashboard"
            label={summary.title}
            detail={
              summary.locked
                ? 'Read-only'
                : counted(summary.widgetCount, 'widget')
            }
            disabled={Boolean(summary.locked)}
            onPress={() => addTo(summary)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** Adds a widget for each voicing of one chord. Disabled while there is none. */
export function AddToDashboard({ voicings }: { voicings: Voicing[] }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        label="Add to dashboard"
        icon="plus"
        look="filled"
        grow
        disabled={voicings.length === 0}
        onPress={() => setChoosing(true)}
      />
      {choosing && voicings.length > 0 && (
        <Destinations voicings={voicings} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
