import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import styled from 'styled-components/native';
import { useShelf } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { useWide } from '../../controls/useWide';
import { Body, Detail, Fill, Stack } from '../../Elements';
import type { Content } from '../../model/content';
import type { Version } from '../../model/records';
import { messageOf } from '../../model/Refusal';
import { contentOf } from '../../model/snapshot';
import type { Summary } from '../../services/shelf/types';
import { Preview } from '../board/Preview';
import { effectsOf } from './effects';
import { nameOf } from './VersionRow';

const Offer = styled.View<{ $wide: boolean }>`
  flex-direction: ${({ $wide }) => ($wide ? 'row' : 'column')};
  align-items: ${({ $wide }) => ($wide ? 'center' : 'stretch')};
  justify-content: space-between;
  gap: 16px;
`;

const Effects = styled(Body)`
  flex-shrink: 1;
`;

const Sides = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Frame = styled(Fill)<{ $offered?: boolean }>`
  border: 1px solid
    ${({ theme, $offered }) => ($offered ? theme.accent : theme.rule)};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.page};
  overflow: hidden;
`;

const Label = styled.View`
  padding: 8px;
`;

function Side(props: { name: string; content: Content; offered?: boolean }) {
  const { name, content, offered } = props;
  const [width, setWidth] = useState(0);
  return (
    <Frame role="group" tabIndex={0} aria-label={name} $offered={offered}>
      <Label onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Body $bold $tone={offered ? 'accent' : 'ink'}>
          {name}
        </Body>
        <Detail numberOfLines={1}>{content.title}</Detail>
        {content.widgets.length === 0 && <Detail>No widgets</Detail>}
      </Label>
      {width > 0 && <Preview content={content} width={width} />}
    </Frame>
  );
}

const sentenceOf = (effects: string[]) =>
  `Restoring ${effects.join(', ').replace(/, ([^,]+)$/, ' and $1')}. What you have now stays in History.`;

interface Props {
  summary: Summary;
  version: Version;
  current: Content;
  onRestored: () => void;
}

function SideBySide({ summary, version, current, onRestored }: Props) {
  const { history } = useShelf();
  const wide = useWide();
  const content = useMemo(() => contentOf(version.snapshot), [version]);
  const effects = effectsOf(content, current);
  const restore = useMutation({
    mutationFn: () => history.restore(summary.id, version.number),
    onSuccess: onRestored,
  });
  return (
    <Stack $gap={16}>
      <Offer $wide={wide}>
        <Effects>
          {effects.length > 0
            ? sentenceOf(effects)
            : 'This version is the same as what you have now.'}
        </Effects>
        <Button
          label="Restore"
          icon="restore"
          look="filled"
          disabled={effects.length === 0 || Boolean(summary.locked)}
          busy={restore.isPending}
          onPress={() => restore.mutate()}
        />
      </Offer>
      {summary.locked ? <Callout tone="caution" text={summary.locked} /> : null}
      {restore.error && (
        <Callout tone="danger" text={messageOf(restore.error)} />
      )}
      <Sides>
        <Side offered name={nameOf(version)} content={content} />
        <Side name="Now" content={current} />
      </Sides>
    </Stack>
  );
}

const Unreadable = ({ error }: FallbackProps) => (
  <Callout tone="danger" text={messageOf(error)} />
);

/** A version beside the dashboard as it is now, and the offer to restore it. */
export const Comparison = (props: Props) => (
  <ErrorBoundary key={props.version.number} FallbackComponent={Unreadable}>
    <SideBySide {...props} />
  </ErrorBoundary>
);
