import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useDraft } from '../../contexts/draft';
import { useWatch } from '../../contexts/services';
import { useUnapplied } from '../../contexts/unapplied';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import { Body } from '../../Elements';
import { nameOf } from '../board/BrokenCard';

/** Asks before the Editor closes on text that a field has refused. */
export function LeaveQuestion() {
  const navigation = useNavigation();
  const refused = useWatch(useUnapplied().refused);
  const reasons = useDraft().content.widgets.flatMap(widget =>
    refused
      .filter(({ widgetId }) => widgetId === widget.id)
      .map(({ reason }) => `${nameOf(widget)}: ${reason}`),
  );
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(reasons.length > 0, ({ data }) => setLeaving(data.action));
  const stay = () => setLeaving(undefined);
  return (
    leaving && (
      <Sheet title="Leave without this text?" onClose={stay}>
        <Body>
          What you typed in a widget's settings was not saved. Everything else
          is.
        </Body>
        <Callout tone="caution" text={reasons.join('\n')} />
        <Button label="Keep editing" look="filled" onPress={stay} />
        <Button
          label="Discard and leave"
          look="danger"
          onPress={() => navigation.dispatch(leaving)}
        />
      </Sheet>
    )
  );
}
