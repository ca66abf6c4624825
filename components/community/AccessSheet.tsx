import type { ComponentType } from 'react';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import { TAKEN_DOWN, type Access } from '../../model/community/records';
import type { ToolSheetProps } from '../editor/tool';
import { Awaiting } from './Awaiting';
import { useAccess } from './useAccess';

export interface AccessProps extends ToolSheetProps {
  access: Access;
}

interface Props extends ToolSheetProps {
  title: string;
  Form: ComponentType<AccessProps>;
}

/** The frame of Share and of Publish. */
export function AccessSheet({ title, Form, ...tool }: Props) {
  const query = useAccess(tool.id);
  const access = query.data;
  return (
    <Sheet title={title} onClose={tool.onClose}>
      {!access && <Awaiting query={query} name="Sharing" />}
      {access?.takenDown && <Callout tone="caution" text={TAKEN_DOWN} />}
      {access?.takenDown === false && <Form {...tool} access={access} />}
    </Sheet>
  );
}
