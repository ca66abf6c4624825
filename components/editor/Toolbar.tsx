import { useMemo, useState } from 'react';
import styled from 'styled-components/native';
import { useDispatch, useDraft } from '../../contexts/draft';
import { useAccount, usePlan } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { BackButton, HeaderPanel } from '../../controls/Screen';
import { useWindow } from '../../controls/useWindow';
import { textWidth } from '../../drawing/measure';
import { Line } from '../../Elements';
import { allows } from '../../model/plans';
import type { Editing } from '../../services/shelf/types';
import { KeyButton } from '../fields/KeyButton';
import { CloudButton } from '../sync/CloudButton';
import { MoreMenu } from './MoreMenu';
import { TitleField } from './TitleField';
import { useTools } from './useTools';

/** The widths, at the usual text size, from which the toolbar has room for more. */
const ONE_LINE = 720;
const LABELS = 960;
const TOOLS_IN_VIEW = 1280;

/** The width of Back and the labelled cloud. A guest's label is the longer. */
const BESIDE_TITLE = { member: 200, guest: 272 };

/** With large text, the buttons go to a line of their own. */
const Halves = styled.View<{ $abreast: boolean }>`
  flex-direction: ${({ $abreast }) => ($abreast ? 'row' : 'column')};
  flex-wrap: ${({ $abreast }) => ($abreast ? 'wrap' : 'nowrap')};
  gap: 8px;
`;

const NamingLine = styled(Line)<{ $abreast: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $abreast }) => ($abreast ? '16rem' : 'auto')};
`;

/** The cloud is labelled when the whole title still fits beside it. */
function Naming({ editing, abreast }: { editing: Editing; abreast: boolean }) {
  const { title } = useDraft().content;
  const [room, setRoom] = useState(0);
  const needed =
    textWidth(title, 24) + BESIDE_TITLE[useAccount() ? 'member' : 'guest'];
  const { fontScale } = useWindow();
  const labelled = abreast && room >= needed * fontScale;
  return useMemo(
    () => (
      <NamingLine
        $abreast={abreast}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <BackButton />
        <TitleField grow={!abreast} />
        <CloudButton editing={editing} labelled={labelled} />
      </NamingLine>
    ),
    [editing, abreast, labelled],
  );
}

function StepButton({ type }: { type: 'undo' | 'redo' }) {
  const { past, future } = useDraft();
  const dispatch = useDispatch();
  const disabled = (type === 'undo' ? past : future).length === 0;
  return useMemo(
    () => (
      <Button
        label={type === 'undo' ? 'Undo' : 'Redo'}
        icon={type}
        iconOnly
        disabled={disabled}
        onPress={() => dispatch({ type })}
      />
    ),
    [type, disabled, dispatch],
  );
}

interface Props {
  id: string;
  editing: Editing;
  onAdd: () => void;
}

export function Toolbar({ id, editing, onAdd }: Props) {
  const { width, fontScale } = useWindow();
  const fits = (least: number) => width >= least * fontScale;
  const oneLine = fits(ONE_LINE);
  const { tools, start, sheet } = useTools(id, editing);
  const plan = usePlan();
  const inView = tools.filter(({ bar }) => bar && fits(TOOLS_IN_VIEW));
  const inMenu = tools.filter(tool => !inView.includes(tool));
  return (
    <HeaderPanel>
      <Halves $abreast={oneLine}>
        <Naming editing={editing} abreast={oneLine} />
        <Line>
          <KeyButton grow={!oneLine} />
          <StepButton type="undo" />
          {oneLine && <StepButton type="redo" />}
          {inView.map(tool => (
            <Button
              key={tool.label}
              label={tool.label}
              icon={tool.icon}
              iconOnly={tool.bar === 'icon'}
              locked={tool.feature && !allows(plan, tool.feature)}
              onPress={() => start(tool)}
            />
          ))}
          {(inMenu.length > 0 || !oneLine) && (
            <MoreMenu tools={inMenu} withRedo={!oneLine} onStart={start} />
          )}
          <Button
            label="Add widget"
            icon="plus"
            iconOnly={!fits(LABELS)}
            look="filled"
            onPress={onAdd}
          />
        </Line>
      </Halves>
      {sheet}
    </HeaderPanel>
  );
}
