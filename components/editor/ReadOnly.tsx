import { useWatch } from '../../contexts/services';
import { Callout } from '../../controls/Callout';
import type { Editing } from '../../services/shelf/types';
import { Viewer } from '../viewer/Viewer';
import { MoreMenu } from './MoreMenu';
import { useTools } from './useTools';

interface Props {
  id: string;
  editing: Editing;
}

function RemainingTools({ id, editing }: Props) {
  const { tools, start, sheet } = useTools(id, editing);
  return (
    <>
      <MoreMenu tools={tools.filter(tool => tool.whenLocked)} onStart={start} />
      {sheet}
    </>
  );
}

/** One of the user's own dashboards that cannot be edited. */
export function ReadOnly({ reason, ...held }: Props & { reason: string }) {
  return (
    <Viewer
      content={useWatch(held.editing.base)}
      byline="Read-only"
      actions={<RemainingTools {...held} />}
      notice={<Callout tone="caution" text={reason} />}
    />
  );
}
