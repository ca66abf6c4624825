import { useState } from 'react';
import { useCall } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';
import { Sheet } from '../../controls/Sheet';
import { TextField } from '../../controls/TextField';
import {
  complaintSchema,
  REASONS,
  type Complaint,
  type Source,
} from '../../model/community/records';
import { Failure } from './Failure';

interface Props {
  source: Source;
  /** It stays mounted, so that closing it loses nothing typed. */
  open: boolean;
  onClose: () => void;
}

export function ReportSheet({ source, open, onClose }: Props) {
  const { notices } = useServices();
  const [reason, setReason] = useState<Complaint['reason']>();
  const [note, setNote] = useState('');
  const { error } = complaintSchema.shape.note.safeParse(note);
  const report = useCall('report', {
    onSuccess() {
      onClose();
      notices.post({ text: 'Report sent. Thank you.' });
    },
  });
  if (!open) {
    return null;
  }
  return (
    <Sheet title="Report this dashboard" onClose={onClose}>
      <Labelled label="What is wrong?">
        <Choice
          label="What is wrong?"
          options={REASONS.map(value => ({ value, label: value }))}
          value={reason}
          onChange={setReason}
        />
      </Labelled>
      <TextField
        label="Details (optional)"
        hint="The author is not told who reported it."
        multiline
        numberOfLines={3}
        value={note}
        error={error?.issues[0].message}
        onChangeText={setNote}
      />
      <Failure error={report.error} />
      <Button
        label="Send report"
        icon="flag"
        look="filled"
        disabled={!reason || Boolean(error)}
        busy={report.isPending}
        onPress={() => reason && report.mutate({ source, reason, note })}
      />
    </Sheet>
  );
}
