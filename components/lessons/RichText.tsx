import { memo } from 'react';
import styled from 'styled-components/native';
import { Body, Detail, Heading, Headline, Stack } from '../../Elements';
import { readMarkdown, type Passage } from '../../widgets/text/markdown';
import { MONOSPACE } from './monospace';
import { Spans } from './Spans';

const TITLES = [Headline, Heading];
/** The screen's title and the card's come first. */
const HEADING_LEVEL = 3;

const Item = styled.View`
  flex-direction: row;
  gap: 4px;
`;

const Marker = styled(Body)`
  min-width: 22px;
`;

const ItemText = styled(Stack)`
  flex: 1;
`;

const Quote = styled(Stack)`
  padding-left: 16px;
  border-left-width: 2px;
  border-color: ${({ theme }) => theme.accent};
`;

const Code = styled(Detail)`
  font-family: ${MONOSPACE};
`;

const Rule = styled.View`
  height: 1px;
  margin: 4px 0;
  background-color: ${({ theme }) => theme.line};
`;

function Block({ passage }: { passage: Passage }) {
  switch (passage.kind) {
    case 'paragraph':
      return (
        <Body>
          <Spans spans={passage.spans} />
        </Body>
      );
    case 'code':
      return (
        <Code $tone="ink">
          <Spans spans={passage.spans} />
        </Code>
      );
    case 'heading': {
      const Title = TITLES[passage.level - 1] ?? Body;
      return (
        <Title role="heading" aria-level={HEADING_LEVEL} $bold>
          <Spans spans={passage.spans} />
        </Title>
      );
    }
    case 'list':
      return (
        <Stack role="list" $gap={4}>
          {passage.items.map(({ marker, passages }, index) => (
            <Item key={index} role="listitem">
              <Marker $tone="inkMuted">{marker}</Marker>
              <ItemText $gap={4}>{blocksOf(passages)}</ItemText>
            </Item>
          ))}
        </Stack>
      );
    case 'quote':
      return <Quote>{blocksOf(passage.passages)}</Quote>;
    case 'rule':
      return <Rule />;
  }
}

/** A key changes one passage, and the others are not drawn again. */
const SteadyBlock = memo(
  Block,
  (before, now) => JSON.stringify(before) === JSON.stringify(now),
);

function blocksOf(passages: Passage[]) {
  return passages.map((passage, index) => (
    <SteadyBlock key={index} passage={passage} />
  ));
}

export const RichText = memo(({ markdown }: { markdown: string }) => (
  <Stack>{blocksOf(readMarkdown(markdown))}</Stack>
));
