import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import styled from 'styled-components/native';
import { useViewpoint } from '../../contexts/session';
import { Icon } from '../../controls/Icon';
import type { Size } from '../../drawing/types';
import { Card } from '../../Elements';
import { openWidget, type Cover } from '../../model/content';
import { Painting } from './Painting';

/** A thumbnail is a card of this width, scaled down. */
const DRAWN_WIDTH = 360;

const Frame = styled(Card)`
  align-items: center;
  justify-content: center;
`;

const blank = <Icon name="view-dashboard" tone="line" size={32} />;

interface Props extends Size {
  cover?: Cover;
}

function Miniature({ cover, width, height }: Props) {
  const viewpoint = useViewpoint();
  const open = cover && openWidget(cover);
  if (!open) {
    return blank;
  }
  const picture = open.kind.draw(
    open.config,
    { ...viewpoint, key: cover.key },
    {
      width: DRAWN_WIDTH,
      height: (DRAWN_WIDTH * height) / width,
      use: 'thumbnail',
    },
  );
  return (
    <Painting
      picture={picture}
      within={{ width: width - 4, height: height - 4 }}
    />
  );
}

export const Thumbnail = memo(({ cover, ...size }: Props) => (
  <Frame aria-hidden style={size}>
    <ErrorBoundary fallback={blank} resetKeys={[cover]}>
      <Miniature cover={cover} {...size} />
    </ErrorBoundary>
  </Frame>
));
