import styled from 'styled-components/native';
import { Body, Detail } from '../../Elements';
import type { Widget } from '../../model/content';
import { Refusal } from '../../model/Refusal';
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

interface Props {
  widget: Widget;
  /** A `Refusal` is no fault of the widget's, and says what to do. */
  error?: unknown;
}

/** Stands for a widget that cannot be read or drawn. */
export function BrokenCard({ widget, error }: Props) {
  const { editable } = useBoard();
  const advice = error instanceof Refusal && error.message;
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
          {advice || 'It is kept as it is. A newer Tonequilt may open it.'}
        </Detail>
        {editable && !advice && <RemoveButton id={widget.id} />}
      </Notice>
    </>
  );
}
