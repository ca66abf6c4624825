import { memo, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useGlobalKey } from '../../contexts/draft';
import type { Side } from '../../controls/sheet/SidePanel';
import type { Size } from '../../drawing/types';
import { BLANK, keyOf, type Widget } from '../../model/content';
import { openWidget, type OpenWidget } from '../../model/openWidget';
import type { Key } from '../../theory/types';
import { BrokenCard } from './BrokenCard';
import { CardFace } from './CardFace';
import { CardSheet } from './CardSheet';
import type { Panel } from './context';
import { FullScreen } from './FullScreen';
import { useLiveWidget } from './useLiveWidget';

export interface CardProps extends Size {
  widget: Widget;
  grown: number;
  onScreen: boolean;
  panel?: Panel;
  /** Where its sheet leaves it in view. */
  sheetSide?: Side;
}

function ReadableCard(props: CardProps & { open: OpenWidget; inKey: Key }) {
  const { widget, open, inKey, panel, sheetSide, ...face } = props;
  // A widget without a key is not drawn again for a new one.
  const live = useLiveWidget(widget, open, open.kind.keyed ? inKey : BLANK.key);
  return (
    <>
      <CardFace live={live} {...face} />
      {panel === 'sheet' && <CardSheet live={live} side={sheetSide} />}
      {panel === 'fullScreen' && <FullScreen live={live} />}
    </>
  );
}

/** All that is inside a card's border. A widget that fails takes down only this. */
export const WidgetCard = memo((props: CardProps) => {
  const { widget, width, height } = props;
  const inKey = keyOf(widget, useGlobalKey());
  const { type, config } = widget;
  const open = useMemo(() => openWidget({ type, config }), [type, config]);
  const broken = ({ error }: { error?: unknown }) => (
    <BrokenCard widget={widget} error={error} />
  );
  return open ? (
    <ErrorBoundary
      fallbackRender={broken}
      resetKeys={[open, inKey, width, height]}
    >
      <ReadableCard {...props} open={open} inKey={inKey} />
    </ErrorBoundary>
  ) : (
    broken({})
  );
});
