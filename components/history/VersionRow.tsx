import dayjs from 'dayjs';
import { useMemo } from 'react';
import styled from 'styled-components/native';
import { counted } from '../../controls/words';
import { Body, Detail, Fill, Touch } from '../../Elements';
import { outlineOf } from '../../model/entry';
import type { Version } from '../../model/records';
import { Thumbnail } from '../painter/Thumbnail';

const KINDS: Record<Version['kind'], string> = {
  saved: 'Saved by you',
  automatic: 'Saved automatically',
  restored: 'Restored',
  conflict: 'Conflict copy',
};

const Frame = styled(Touch)<{ $chosen: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 12px 16px 12px 12px;
  border-left-width: 4px;
  border-left-color: ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.page)};
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.rule};
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.panel : theme.page)};
`;

export const nameOf = ({ number }: Version) => `Version ${number}`;

interface Props {
  version: Version;
  chosen: boolean;
  onPress: () => void;
}

export function VersionRow({ version, chosen, onPress }: Props) {
  const { snapshot, kind, createdAt } = version;
  const { cover, widgetCount } = useMemo(() => outlineOf(snapshot), [snapshot]);
  const time = dayjs(createdAt);
  const year = time.isSame(dayjs(), 'year') ? '' : ' YYYY';
  return (
    <Frame
      role="button"
      aria-expanded={chosen}
      $chosen={chosen}
      onPress={onPress}
    >
      <Thumbnail cover={cover} width={80} height={60} />
      <Fill>
        <Body $bold>{nameOf(version)}</Body>
        <Detail>
          {time.format(`D MMM${year}, HH:mm`)} ·{' '}
          {counted(widgetCount, 'widget')}
        </Detail>
        <Detail $tone={kind === 'conflict' ? 'caution' : undefined}>
          {KINDS[kind]}
        </Detail>
      </Fill>
    </Frame>
  );
}
