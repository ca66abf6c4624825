import { useMemo } from 'react';
import styled from 'styled-components/native';
import { adding, useDispatch, useDraft } from '../../contexts/draft';
import { Sheet } from '../../controls/Sheet';
import { useCramped } from '../../controls/useWindow';
import { Body, Detail, Fill, Stack, Touch } from '../../Elements';
import { kindOf, WIDGET_TYPES } from '../../widgets';
import type { Seed } from '../../widgets/kind';
import { GenerateChord } from '../ai/GenerateChord';
import { Thumbnail } from '../painter/Thumbnail';

const Row = styled(Touch)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
`;

export function WidgetPicker({ onClose }: { onClose: () => void }) {
  const { key } = useDraft().content;
  const dispatch = useDispatch();
  const cramped = useCramped();
  const covers = useMemo(
    () => WIDGET_TYPES.map(type => ({ type, config: {}, key })),
    [key],
  );
  function add(seeds: Seed[]) {
    dispatch(adding(seeds));
    onClose();
  }
  return (
    <Sheet title="Add a widget" onClose={onClose}>
      <Stack>
        <GenerateChord inKey={key} onAdd={add} onClose={onClose} />
        {covers.map(cover => {
          const { name, summary } = kindOf(cover.type);
          return (
            <Row
              key={cover.type}
              role="button"
              aria-label={name}
              accessibilityHint={summary}
              onPress={() => add([{ type: cover.type }])}
            >
              {!cramped && <Thumbnail cover={cover} width={112} height={80} />}
              <Fill>
                <Body $bold>{name}</Body>
                <Detail>{summary}</Detail>
              </Fill>
            </Row>
          );
        })}
      </Stack>
    </Sheet>
  );
}
