import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { onDemand } from '../../controls/onDemand';
import type { Size } from '../../drawing/types';
import { Card } from '../../Elements';
import type { Cover } from '../../model/content';

const Miniature = onDemand(() => import('./Miniature'), { waiting: null });

const Frame = styled(Card)`
  align-items: center;
  justify-content: center;
`;

const blank = <Icon name="view-dashboard" tone="line" size={32} />;

interface Props extends Size {
  cover?: Cover;
}

/** Its frame is there at once, and is filled when the widgets' code has come. */
export const Thumbnail = memo(({ cover, ...size }: Props) => (
  <Frame aria-hidden style={size}>
    <ErrorBoundary fallback={blank} resetKeys={[cover]}>
      {cover ? <Miniature cover={cover} blank={blank} {...size} /> : blank}
    </ErrorBoundary>
  </Frame>
));
