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
  return (
    <Sheet title="Your name" onClose={onClose}>
      <NameField
        autoFocus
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
