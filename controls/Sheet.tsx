import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill, Heading, Line } from '../Elements';
import { Button } from './Button';
import { Layer } from './Layer';
import { onDemand } from './onDemand';
import { SidePanel, type Side } from './sheet/SidePanel';
import { useWide } from './useWide';

const BottomPanel = onDemand(() => import('./sheet/BottomPanel'), {
  waiting: null,
  likely: true,
});

const Scrim = styled.View<{ $clear?: boolean }>`
  position: absolute;
  inset: 0;
  background-color: ${({ $clear }) => ($clear ? 'transparent' : '#00000099')};
`;

const Header = styled(Line)`
  padding: 0 4px 0 16px;
`;

interface Props {
  title: string;
  /** Leaves what is behind it in view, for settings that show their effect. */
  low?: boolean;
  /** Where it stands on a wide screen. */
  side?: Side;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Open while mounted: a bottom sheet on a phone, and a side panel on a wide screen. */
export function Sheet({ title, side = 'right', actions, ...panel }: Props) {
  const wide = useWide();
  const header = (
    <Header $gap={0}>
      <Fill>
        <Heading role="heading" aria-level={2} numberOfLines={actions ? 1 : 2}>
          {title}
        </Heading>
      </Fill>
      {actions && <Line $gap={0}>{actions}</Line>}
      <Button
        label="Close"
        icon="close"
        iconOnly
        look="bare"
        onPress={panel.onClose}
      />
    </Header>
  );
  return (
    <Layer label={title} onClose={panel.onClose}>
      <Scrim
        aria-hidden
        $clear={panel.low}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Or the browser would follow this touch with a click on what lies beneath.
          event.preventDefault();
          panel.onClose();
        }}
      />
      {wide ? (
        <SidePanel header={header} side={side} {...panel} />
      ) : (
        <BottomPanel header={header} {...panel} />
      )}
    </Layer>
  );
}
