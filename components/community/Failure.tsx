import { Callout } from '../../controls/Callout';
import { messageOf } from '../../model/Refusal';

/** For a sheet, which would cover a notice. */
export const Failure = ({ error }: { error: Error | null }) =>
  error && <Callout tone="danger" text={messageOf(error)} />;
