import { useState } from 'react';
import { useViewpoint } from '../../contexts/session';
import { useSummaries } from '../../contexts/shelf';
import { useKeptForm } from '../../contexts/unapplied';
import { Button } from '../../controls/Button';
import { Labelled } from '../../controls/Labelled';
import { SwitchRow } from '../../controls/SwitchRow';
import {
  FORMS,
  paperFor,
  PAPERS,
  type WorksheetOptions,
} from '../../model/exports';
import { keyName } from '../../theory/keys';
import type { ToolSheetProps } from '../editor/tool';
import { KeyChooser } from '../fields/KeyChooser';
import { OneOf } from './OneOf';
import { Studio } from './Studio';
import { Treatments } from './Treatments';

export default function Worksheet({
  id,
  content: open,
  onClose,
}: ToolSheetProps) {
  const [options, change] = useKeptForm<WorksheetOptions>('worksheet', {
    ...useViewpoint(),
    kind: 'pdf',
    form: 'handout',
    paper: paperFor(Intl.DateTimeFormat().resolvedOptions().locale),
    withLink: true,
    treatments: [],
  });
  const [key, setKey] = useState(open.key);
  const [choosingKey, setChoosingKey] = useState(false);
  const content = { ...open, key };
  const shared = useSummaries()?.some(
    one => one.id === id && one.visibility !== 'private',
  );
  return (
    <Studio
      title="Worksheet"
      order={{ id, content, options }}
      onClose={onClose}
    >
      <OneOf
        label="Print as"
        labels={FORMS}
        value={options.form}
        // The lesson holds the answers, so questions start without its QR code.
        onChange={form => change({ form, withLink: form === 'handout' })}
      />
      <OneOf
        label="Paper"
        labels={PAPERS}
        value={options.paper}
        onChange={paper => change({ paper })}
      />
      <Labelled
        label="Key"
        hint="For this print only. Tab, text and widgets with their own key stay as they are."
      >
        <Button
          label={keyName(key)}
          aria-label={`Print in ${keyName(key)}`}
          aria-expanded={choosingKey}
          icon="music-clef-treble"
          trailingIcon={choosingKey ? 'chevron-up' : 'chevron-down'}
          onPress={() => setChoosingKey(!choosingKey)}
        />
        {choosingKey && <KeyChooser value={key} onChange={setKey} />}
      </Labelled>
      <SwitchRow
        label="Left-handed"
        hint="Mirrors fretboards and chord boxes"
        on={options.leftHanded}
        onChange={leftHanded => change({ leftHanded })}
      />
      {shared && (
        <SwitchRow
          label="QR code to the lesson"
          hint="Whoever scans it sees the whole dashboard, answers included"
          on={options.withLink}
          onChange={withLink => change({ withLink })}
        />
      )}
      <Treatments
        content={content}
        options={options}
        onChange={treatments => change({ treatments })}
      />
    </Studio>
  );
}
