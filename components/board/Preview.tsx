import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useViewpoint } from '../../contexts/session';
import { counted } from '../../controls/words';
import type { Size } from '../../drawing/types';
import { Card } from '../../Elements';
import { keyOf, type Content, type Widget } from '../../model/content';
import { boxOf, heightOf, show, viewOf } from '../../model/gridView';
import { openWidget } from '../../model/openWidget';
import type { Key } from '../../theory/types';
import { drawStill } from '../../widgets/stills';
import { Painting } from '../painter/Painting';
import { BrokenCard } from './BrokenCard';
import { CardTitle, HEADER_HEIGHT, HeaderBar } from './CardHeader';
import { BORDER } from './DrawingWindow';

/** A preview is a board of twice its width, at half size. */
const SCALE = 0.5;

const Shrunk = styled.View`
  position: absolute;
  transform: scale(${SCALE});
  transform-origin: 0 0;
`;

const Placed = styled(Card)`
  position: absolute;
`;

function Still({
  widget,
  inKey,
  width,
  height,
}: Size & { widget: Widget; inKey: Key }) {
  const scene = { ...useViewpoint(), key: inKey };
  const open = openWidget(widget);
  if (!open) {
    return <BrokenCard widget={widget} />;
  }
  const { kind, config } = open;
  const room = {
    width: width - 2 * BORDER,
    height: Math.max(1, height - 2 * BORDER - HEADER_HEIGHT),
  };
  const { title } = kind.heading(config, scene);
  const picture = drawStill(kind, config, scene, { ...room, use: 'still' });
  return (
    <>
      <HeaderBar $gripped={false}>
        <CardTitle>
          {[title, widget.caption].filter(Boolean).join(' · ')}
        </CardTitle>
      </HeaderBar>
      <Painting
        picture={picture}
        within={{ ...room, height: Math.min(room.height, picture.height) }}
      />
    </>
  );
}

interface Props {
  content: Content;
  width: number;
}

/** A whole dashboard, small and still. It is as tall as it needs to be. */
export const Preview = memo(({ content, width }: Props) => {
  const view = viewOf(width / SCALE);
  const shown = show(content.widgets, view);
  const height = heightOf(shown, view);
  return (
    <View
      accessible
      role="img"
      aria-label={`${content.title}, ${counted(shown.length, 'widget')}`}
      style={{ width, height: height * SCALE }}
    >
      <Shrunk style={{ width: width / SCALE, height }}>
        {shown.map(widget => {
          const { x, y, ...size } = boxOf(widget, view);
          return (
            <Placed key={widget.id} style={{ left: x, top: y, ...size }}>
              <ErrorBoundary
                fallback={<BrokenCard widget={widget} />}
                resetKeys={[content]}
              >
                <Still
                  widget={widget}
                  inKey={keyOf(widget, content.key)}
                  {...size}
                />
              </ErrorBoundary>
            </Placed>
          );
        })}
      </Shrunk>
    </View>
  );
});
