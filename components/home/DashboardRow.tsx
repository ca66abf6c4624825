import { memo } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { useCramped } from '../../controls/useWindow';
import { Detail, Fill, Heading, Line, Touch } from '../../Elements';
import type { Cover } from '../../model/content';
import { Thumbnail } from '../painter/Thumbnail';

const Frame = styled(Line)`
  flex-grow: 1;
  gap: 0;
  padding-right: 4px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.rule};
`;

const Opener = styled(Touch)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 12px 12px 12px 16px;
`;

export interface Row {
  id: string;
  title: string;
  cover?: Cover;
  /** Worked out only for the rows on screen. */
  detail: () => string;
  warning?: string;
  onOpen: () => void;
  onMenu?: () => void;
}

/** A dashboard in any list: thumbnail, title and a line of detail. */
export const DashboardRow = memo((props: Row) => {
  const { title, cover, detail, warning, onOpen, onMenu } = props;
  const cramped = useCramped();
  return (
    <Frame>
      <Opener role="button" onPress={onOpen} onLongPress={onMenu}>
        {!cramped && <Thumbnail cover={cover} width={96} height={72} />}
        <Fill>
          <Heading numberOfLines={2}>{title}</Heading>
          <Detail>{detail()}</Detail>
          {warning ? <Detail $tone="caution">{warning}</Detail> : null}
        </Fill>
      </Opener>
      {onMenu && (
        <Button
          label={`Options for ${title}`}
          icon="dots-vertical"
          iconOnly
          look="bare"
          onPress={onMenu}
        />
      )}
    </Frame>
  );
});
