import { useDeferredValue } from 'react';
import { Button } from '../../controls/Button';
import { Sheet } from '../../controls/Sheet';
import { Failure, NameField } from '../account/fields';
import { useForm } from '../account/useForm';
import { useRename } from '../account/useRename';

interface Props {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: Props) {
  const form = useForm({ displayName });
  const save = useRename(form, onClose);
  // The field takes the focus only once the sheet has noted where to give it back.
  const opened = useDeferredValue(true, false);
  return (
    <Sheet title="Your name" onClose={onClose}>
      <NameField
        key={String(opened)}
        autoFocus={opened}
        selectTextOnFocus
        enterKeyHint="done"
        {...form.field('displayName')}
        onSubmitEditing={save.onPress}
      />
      <Failure text={form.failure} />
      <Button look="filled" {...save} />
    </Sheet>
  );
}
