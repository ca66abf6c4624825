import { memo, useEffect, useMemo } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { Side } from '../../controls/sheet/SidePanel';
import type { Size } from '../../drawing/types';
import type { Widget } from '../../model/content';
import { openWidget, type OpenWidget } from '../../model/openWidget';
import { BrokenCard } from './BrokenCard';
import { CardFace } from './CardFace';
import { CardSheet } from './CardSheet';
import type { LiveWidget, Panel } from './context';
import { FullScreen } from './FullScreen';
import { useLiveWidget } from './useLiveWidget';
import { useScene } from './useScene';

export interface CardProps extends Size {
  widget: Widget;
  grown?: number;
  onScreen: boolean;
  panel?: Panel;
  /** Where its sheet leaves it in view. */
  sheetSide?: Side;
}

type InScene = CardProps & Pick<LiveWidget, 'scene'>;

function ReadableCard(props: InScene & { open: OpenWidget }) {
  const { widget, open, scene, panel, sheetSide, ...face } = props;
  const live = useLiveWidget(widget, open, scene);
  return (
    <>
      <CardFace live={live} {...face} />
      {panel === 'sheet' && <CardSheet live={live} side={sheetSide} />}
      {panel === 'fullScreen' && <FullScreen live={live} />}
    </>
  );
}

/** Another key gets another try. */
function FailedCard(props: InScene & FallbackProps) {
  const { widget, scene, error, resetErrorBoundary } = props;
  useEffect(() => {
    const failedIn = scene.get();
    return scene.subscribe(
      () => scene.get() !== failedIn && resetErrorBoundary(),
    );
  }, [scene, resetErrorBoundary]);
  return <BrokenCard widget={widget} error={error} />;
}

/** All that is inside a card's border. A widget that fails takes down only this. */
export const WidgetCard = memo((props: CardProps) => {
  const { widget, width, height } = props;
  const { type, config } = widget;
  const open = useMemo(() => openWidget({ type, config }), [type, config]);
  const scene = useScene(widget, open?.kind.keyed);
  const failed = (failure: FallbackProps) => (
    <FailedCard {...props} {...failure} scene={scene} />
  );
  return open ? (
    <ErrorBoundary
      fallbackRender={failed}
      resetKeys={[open, scene, width, height]}
    >
      <ReadableCard {...props} open={open} scene={scene} />
    </ErrorBoundary>
  ) : (
    <BrokenCard widget={widget} />
  );
});
