import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import { useShelf, useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Line } from '../../Elements';
import { alertText, parkedText } from '../../services/shelf/alerts';
import type { Summary } from '../../services/shelf/types';
import { needsLook } from './status';

const SHOWN_AT_ONCE = 10;

interface Props {
  /** Called before a fix opens another screen. */
  onLeave: () => void;
}

function Problem({ summary, onLeave }: Props & { summary: Summary }) {
  const { id, title, damaged, uploaded, alert } = summary;
  const { notices } = useServices();
  const navigation = useNavigation();
  const shelf = useShelf();
  const mend = useMutation({
    mutationFn: () => shelf.mend(id),
    onError: notices.report,
  });

  if (damaged) {
    return (
      <Callout
        tone="caution"
        text={`“${title}” can't be read on this device, and has been left as it is.`}
      >
        {uploaded && (
          <Button
            label="Use my account's copy"
            busy={mend.isPending}
            onPress={() => mend.mutate()}
          />
        )}
      </Callout>
    );
  }
  if (alert) {
    const compare = () => {
      onLeave();
      navigation.navigate('History', { id });
    };
    return (
      <Callout tone="caution" text={alertText(summary)}>
        <Line $wrap>
          <Button grow label="Compare" look="filled" onPress={compare} />
          <Button
            grow
            label="Keep as it is"
            onPress={() => shelf.dismissAlert(id).catch(notices.report)}
          />
        </Line>
      </Callout>
    );
  }
  const seePlans = () => {
    onLeave();
    navigation.navigate('Plans', { feature: 'dashboards' });
  };
  return (
    <Callout tone="caution" text={parkedText(summary)}>
      <Button label="See plans" onPress={seePlans} />
    </Callout>
  );
}

/** The dashboards that need a look, each with its fix. */
export const Problems = ({ onLeave }: Props) =>
  useSummaries()
    ?.filter(needsLook)
    .slice(0, SHOWN_AT_ONCE)
    .map(summary => (
      <Problem key={summary.id} summary={summary} onLeave={onLeave} />
    ));
