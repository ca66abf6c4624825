import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDraft } from '../../contexts/draft';
import { useServices, useWatch } from '../../contexts/services';
import { useUnapplied } from '../../contexts/unapplied';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import { Body } from '../../Elements';
import { nameOf } from '../board/BrokenCard';

/** Asks before the Editor, or the browser's tab, closes on text that a field has refused. */
export function LeaveQuestion() {
  const navigation = useNavigation();
  const { guardClosing } = useServices();
  const refused = useWatch(useUnapplied().refused);
  const reasons = useDraft().content.widgets.flatMap(widget =>
    refused
      .filter(({ widgetId }) => widgetId === widget.id)
      .map(({ reason }) => `${nameOf(widget)}: ${reason}`),
  );
  const [leaving, setLeaving] = useState<NavigationAction>();
  const unsaved = reasons.length > 0;
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => guardClosing?.(() => unsaved), [guardClosing, unsaved]);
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
