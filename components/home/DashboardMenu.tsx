import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { HoldButton } from '../../controls/HoldButton';
import { MenuRow } from '../../controls/MenuRow';
import { Sheet } from '../../controls/Sheet';
import { TextField } from '../../controls/TextField';
import { titleRefusal } from '../../model/content';
import { LIMITS } from '../../model/limits';
import { messageOf } from '../../model/Refusal';
import type { Summary } from '../../services/shelf/types';
import type { useCreate } from './useCreate';

const COPY_MARK = ' (copy)';

interface Props {
  summary: Summary;
  create: ReturnType<typeof useCreate>;
  onClose: () => void;
}

function RenameForm({ summary, onClose }: Props) {
  const shelf = useShelf();
  const [title, setTitle] = useState(summary.title);
  const refusal = titleRefusal(title);
  const rename = useMutation({
    mutationFn: () =>
      shelf.update(summary.id, content => ({
        ...content,
        title: title.trim(),
      })),
    onSuccess: onClose,
  });
  return (
    <>
      <TextField
        label="Title"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={title}
        error={refusal ?? (rename.error ? messageOf(rename.error) : undefined)}
        onChangeText={setTitle}
        onSubmitEditing={() => refusal ?? rename.mutate()}
      />
      <Button
        label="Save"
        look="filled"
        disabled={Boolean(refusal)}
        busy={rename.isPending}
        onPress={() => rename.mutate()}
      />
    </>
  );
}

export function DashboardMenu(props: Props) {
  const { summary, create, onClose } = props;
  const { id, title, locked, damaged } = summary;
  const { notices } = useServices();
  const shelf = useShelf();
  const [renaming, setRenaming] = useState(false);

  const closeAnd = (job: () => Promise<void>) => () => {
    onClose();
    job().catch(notices.report);
  };
  const duplicate = closeAnd(async () => {
    const kept = title.slice(0, LIMITS.title - COPY_MARK.length);
    await create({ ...(await shelf.read(id)), title: kept + COPY_MARK });
  });
  const remove = closeAnd(async () => {
    await shelf.remove(id);
    const run = () => shelf.restore(id).catch(notices.report);
    notices.post({
      text: `Deleted “${title}”`,
      action: { label: 'Undo', run },
    });
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {renaming ? (
        <RenameForm {...props} />
      ) : (
        <>
          {locked ? <Callout tone="caution" text={locked} /> : null}
          <MenuRow
            icon="pencil"
            label="Rename"
            disabled={Boolean(locked) || damaged}
            onPress={() => setRenaming(true)}
          />
          <MenuRow
            icon="content-duplicate"
            label="Duplicate"
            disabled={damaged}
            onPress={duplicate}
          />
          <HoldButton
            label="Delete"
            question={`Delete this dashboard? You can restore it for ${LIMITS.deletedDays} days.`}
            onConfirm={remove}
          />
        </>
      )}
    </Sheet>
  );
}
