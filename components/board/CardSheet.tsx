import { useState } from 'react';
import { useWatch } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import type { Side } from '../../controls/sheet/SidePanel';
import { Line } from '../../Elements';
import { CardSettings } from './CardSettings';
import { useBoard, type LiveWidget } from './context';

/** A card's settings, where they can be changed, and all that its header may have no room for. */
export function CardSheet({ live, side }: { live: LiveWidget; side?: Side }) {
  const { widget, kind, config, act } = live;
  const scene = useWatch(live.scene);
  const { editable, openPanel } = useBoard();
  const [helping, setHelping] = useState(!editable);
  const close = () => openPanel(widget.id);
  const actions = (
    <Line $gap={0}>
      <Button
        label="About this widget"
        icon={helping ? 'information-off-outline' : 'information-outline'}
        iconOnly
        look="bare"
        aria-expanded={helping}
        onPress={() => setHelping(!helping)}
      />
      <Button
        label="Full screen"
        icon="fullscreen"
        iconOnly
        look="bare"
        onPress={() => openPanel(widget.id, 'fullScreen')}
      />
    </Line>
  );
  const commands = kind.commands?.(config, scene).map(({ label, value }) => (
    <Button
      key={label}
      label={label}
      onPress={() => {
        close();
        value.forEach(action => act(action));
      }}
    />
  ));
  return (
    <Sheet title={kind.name} low side={side} actions={actions} onClose={close}>
      {helping && <Callout text={kind.help} />}
      {editable ? <CardSettings live={live} commands={commands} /> : commands}
    </Sheet>
  );
}
