import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useDraft } from '../../contexts/draft';
import { usePlan } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { MenuRow } from '../../controls/MenuRow';
import { Sheet } from '../../controls/Sheet';
import { allows } from '../../model/plans';
import type { Tool } from './tool';

interface Props {
  tools: Tool[];
  withRedo?: boolean;
  onStart: (tool: Tool) => void;
}

function Menu({
  tools,
  withRedo,
  onStart,
  onClose,
}: Props & { onClose: () => void }) {
  const { future } = useDraft();
  const dispatch = useDispatch();
  const plan = usePlan();
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title="More" onClose={onClose}>
      <View>
        {withRedo && (
          <MenuRow
            icon="redo"
            label="Redo"
            disabled={future.length === 0}
            onPress={closing(() => dispatch({ type: 'redo' }))}
          />
        )}
        {tools.map(tool => (
          <MenuRow
            key={tool.label}
            icon={tool.icon}
            label={tool.label}
            trailingIcon={
              tool.feature && !allows(plan, tool.feature) ? 'lock' : undefined
            }
            onPress={closing(() => onStart(tool))}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Whatever the toolbar has no room for. */
export function MoreMenu(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label="More"
        icon="dots-horizontal"
        iconOnly
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
