import { useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Layer } from '../../controls/Layer';
import { Column, HeaderPanel } from '../../controls/Screen';
import { Sheet } from '../../controls/Sheet';
import { useWide } from '../../controls/useWide';
import { useCramped } from '../../controls/useWindow';
import { Fill, Headline, Line, Page } from '../../Elements';
import type { LocalFile } from '../../services/files';
import { FileActions } from './FileActions';
import { Proof } from './Proof';
import { useExport, type Order } from './useExport';

const PAUSE_MS = 600;

const Halves = styled(Fill)`
  flex-direction: row;
`;

const Aside = styled.View`
  width: 380px;
  border-left-width: 1px;
  border-color: ${({ theme }) => theme.rule};
`;

const Foot = styled(Line)<{ $bottom: number }>`
  padding: 8px 16px ${({ $bottom }) => 8 + $bottom}px;
  background-color: ${({ theme }) => theme.panel};
`;

/** Follows an order once it has stopped changing, so that a run of choices makes one file. */
function useSettled(order: Order, held: boolean) {
  const [settled, setSettled] = useState(order);
  useEffect(() => {
    if (!held) {
      const timer = setTimeout(() => setSettled(order), PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [order, held]);
  return settled;
}

interface Props {
  title: string;
  order: Order;
  onClose: () => void;
  /** The options. */
  children: ReactNode;
}

/** Makes a file at once and shows it, with its options beside it or in a sheet. */
export function Studio({ title, order, onClose, children }: Props) {
  const wide = useWide();
  const cramped = useCramped();
  const { bottom, left, right } = useSafeAreaInsets();
  const [opened, setOpened] = useState(false);
  const choosing = opened && !wide;
  const settled = useSettled(order, choosing);
  const query = useExport(settled);
  const [outcome, setOutcome] = useState<{ file?: LocalFile; text?: string }>(
    {},
  );
  const { kind } = order.options;
  const current = JSON.stringify(order) === JSON.stringify(settled);
  const file = current ? query.data?.file : undefined;
  const actions = (
    <FileActions
      file={file}
      printable={kind === 'pdf'}
      grow={!wide}
      onOutcome={text => setOutcome({ file, text })}
    />
  );
  return (
    <Layer label={title} onClose={onClose}>
      <Page style={{ paddingLeft: left, paddingRight: right }}>
        <HeaderPanel>
          <Line>
            <Button label="Back" icon="arrow-left" iconOnly onPress={onClose} />
            <Fill>
              <Headline role="heading" numberOfLines={1}>
                {title}
              </Headline>
            </Fill>
            {wide ? (
              actions
            ) : (
              <Button
                label="Options"
                icon={cramped ? 'tune-variant' : undefined}
                iconOnly={cramped}
                onPress={() => setOpened(true)}
              />
            )}
          </Line>
        </HeaderPanel>
        <Halves>
          <Proof
            query={query}
            kind={kind}
            outcome={outcome.file === file ? outcome.text : undefined}
          />
          {wide && (
            <Aside>
              <Column>{children}</Column>
            </Aside>
          )}
        </Halves>
        {!wide && (
          <Foot $bottom={bottom} $wrap>
            {actions}
          </Foot>
        )}
      </Page>
      {choosing && (
        <Sheet title="Options" onClose={() => setOpened(false)}>
          {children}
        </Sheet>
      )}
    </Layer>
  );
}
