import { useState } from 'react';
import { View } from 'react-native';
import { Callout } from '../../controls/Callout';
import { MenuRow } from '../../controls/MenuRow';
import { Sheet } from '../../controls/Sheet';
import type { Side } from '../../controls/sheet/SidePanel';
import { CardSettings } from './CardSettings';
import { useBoard, type LiveWidget } from './context';

/** A card's settings, where they can be changed, and all that its header may have no room for. */
export function CardSheet({ live, side }: { live: LiveWidget; side?: Side }) {
  const { widget, kind, config, scene, act } = live;
  const { editable, openPanel } = useBoard();
  const [helping, setHelping] = useState(false);
  const close = () => openPanel(widget.id);
  return (
    <Sheet title={kind.name} low side={side} onClose={close}>
      {editable && <CardSettings live={live} />}
      <View>
        {kind.commands?.(config, scene).map(({ label, value }) => (
          <MenuRow
            key={label}
            icon="music-note"
            label={label}
            onPress={() => {
              close();
              value.forEach(action => act(action));
            }}
          />
        ))}
        <MenuRow
          icon="fullscreen"
          label="Full screen"
          onPress={() => openPanel(widget.id, 'fullScreen')}
        />
        <MenuRow
          icon="information-outline"
          label="About this widget"
          trailingIcon={helping ? 'chevron-up' : 'chevron-down'}
          onPress={() => setHelping(!helping)}
        />
        {helping && <Callout text={kind.help} />}
      </View>
    </Sheet>
  );
}
