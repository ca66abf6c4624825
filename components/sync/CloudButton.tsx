import { useState } from 'react';
import styled from 'styled-components/native';
import { useWatch } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { useShelf, useSummaries } from '../../contexts/shelf';
import { Icon } from '../../controls/Icon';
import { Detail, Touch, TOUCH_SIZE } from '../../Elements';
import type { Editing, SaveState } from '../../services/shelf/types';
import { watchable } from '../../services/watchable';
import { CloudSheet } from './CloudSheet';
import { statusOf } from './status';

const NO_EDITOR = watchable<SaveState>({ status: 'saved' });

const Frame = styled(Touch)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${TOUCH_SIZE}px;
  padding: 0 12px;
`;

interface Props {
  editing?: Editing;
  labelled?: boolean;
}

/** The state of saving and syncing. It unfolds problems and their fixes. */
export function CloudButton({ editing, labelled }: Props) {
  const [open, setOpen] = useState(false);
  const status = statusOf({
    guest: !useAccount(),
    saving: useWatch(editing?.saving ?? NO_EDITOR),
    sync: useWatch(useShelf().syncState),
    summaries: useSummaries() ?? [],
  });
  return (
    <>
      <Frame
        role="button"
        aria-label={status.word}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      >
        <Icon name={status.icon} tone={status.tone} />
        {labelled && <Detail>{status.word}</Detail>}
      </Frame>
      {open && (
        <CloudSheet
          status={status}
          editing={editing}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
