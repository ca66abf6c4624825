import { useLayoutEffect, useRef, useState } from 'react';
import { DraftProvider, useDraft } from '../../contexts/draft';
import { useWatch } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Empty } from '../../controls/States';
import { Page } from '../../Elements';
import type { Content } from '../../model/content';
import type { Editing } from '../../services/shelf/types';
import { Board } from '../board/Board';
import { SoundBanner } from '../sound/SoundBanner';
import { LeaveQuestion } from './LeaveQuestion';
import { Toolbar } from './Toolbar';
import { WidgetPicker } from './WidgetPicker';

/** Hands on every edit, undo and redo. A draft that has just begun is none of those. */
function Autosave({ editing, base }: { editing: Editing; base: Content }) {
  const { content, future } = useDraft();
  const edited = content !== base || future.length > 0;
  const seen = useRef(content);
  useLayoutEffect(() => {
    if (edited && content !== seen.current) {
      editing.change(content);
    }
    seen.current = content;
  }, [editing, edited, content]);
  return null;
}

export function Editor({ id, editing }: { id: string; editing: Editing }) {
  const base = useWatch(editing.base);
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  return (
    <DraftProvider base={base}>
      <Autosave editing={editing} base={base} />
      <Page>
        <Toolbar id={id} editing={editing} onAdd={pick} />
        <SoundBanner />
        <Board
          editable
          empty={
            <Empty
              icon="view-dashboard"
              title="Nothing here yet"
              text="Start with a fretboard, a keyboard or the circle of fifths. They all follow the key above, and play when you tap them."
            >
              <Button label="Choose a widget" icon="plus" onPress={pick} />
            </Empty>
          }
        />
      </Page>
      {picking && <WidgetPicker onClose={() => setPicking(false)} />}
      <LeaveQuestion />
    </DraftProvider>
  );
}
