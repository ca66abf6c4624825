import styled from 'styled-components/native';
import { Body, Detail } from '../../Elements';
import type { Widget } from '../../model/content';
import { isWidgetType, kindOf } from '../../widgets';
import { CardTitle, HeaderBar } from './CardHeader';
import { useBoard } from './context';
import { RemoveButton } from './RemoveButton';

export const nameOf = ({ type }: Widget) =>
  isWidgetType(type) ? kindOf(type).name : 'Unknown widget';

const Notice = styled.ScrollView.attrs({
  contentContainerStyle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 16,
  },
})``;

/** Stands for a widget that cannot be read or drawn. */
export function BrokenCard({ widget }: { widget: Widget }) {
  const { editable } = useBoard();
  return (
    <>
      <HeaderBar $gripped={editable}>
        <CardTitle>{nameOf(widget)}</CardTitle>
      </HeaderBar>
      <Notice>
        <Body $tone="caution" $centred>
          This widget can't be shown
        </Body>
        <Detail $centred>
          It is kept as it is. A newer Tonequilt may open it.
        </Detail>
        {editable && <RemoveButton id={widget.id} />}
      </Notice>
    </>
  );
}
