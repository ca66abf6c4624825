import { usePicked } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { UnappliedProvider } from '../../contexts/unapplied';
import { Screen } from '../../controls/Screen';
import { Empty, Loading } from '../../controls/States';
import type { Summary } from '../../services/shelf/types';
import type { ScreenProps } from '../navigation/routes';
import { Editor } from './Editor';
import { ReadOnly } from './ReadOnly';
import { useEditing } from './useEditing';
import { OpenToolProvider } from './useTools';

const lockOn = (summary?: Summary) =>
  summary?.deletedAt
    ? 'This dashboard was deleted. To edit it, restore it from Recently deleted, in Settings.'
    : summary?.locked;

export default function EditorScreen({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const locked = usePicked(useShelf().summaries, summaries =>
    lockOn(summaries?.find(summary => summary.id === id)),
  );
  // Locking or unlocking opens it afresh, from what was last saved.
  return (
    <OpenToolProvider key={id}>
      <UnappliedProvider>
        <Opened key={locked} id={id} locked={locked} />
      </UnappliedProvider>
    </OpenToolProvider>
  );
}

function Opened({ id, locked }: { id: string; locked?: string }) {
  const { editing, failure } = useEditing(id);
  if (failure) {
    return (
      <Screen title="Dashboard">
        <Empty
          icon="alert-circle-outline"
          title="This dashboard can't be opened"
          text={failure}
        />
      </Screen>
    );
  }
  if (!editing) {
    return <Loading />;
  }
  return locked ? (
    <ReadOnly id={id} editing={editing} reason={locked} />
  ) : (
    <Editor id={id} editing={editing} />
  );
}
