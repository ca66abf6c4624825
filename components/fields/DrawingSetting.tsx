import { useState } from 'react';
import { Card } from '../../Elements';
import { watchable } from '../../services/watchable';
import type { Action, Field } from '../../widgets/kind';
import { BORDER, DrawingWindow } from '../board/DrawingWindow';

interface Props {
  field: Extract<Field<object>, { kind: 'drawing' }>;
  onAction: (action: Action) => void;
}

export function DrawingSetting({ field, onAction }: Props) {
  const [width, setWidth] = useState(0);
  const drawing =
    width > 0 && field.draw({ width, height: field.height, use: 'screen' });
  return (
    <Card
      style={{ minHeight: field.height + 2 * BORDER }}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width - 2 * BORDER)
      }
    >
      {drawing && (
        <DrawingWindow
          drawing={watchable({ ...drawing, label: field.label })}
          width={width}
          height={Math.max(field.height, drawing.height)}
          onAction={onAction}
        />
      )}
    </Card>
  );
}
