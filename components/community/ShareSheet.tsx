import { Callout } from '../../controls/Callout';
import { HoldButton } from '../../controls/HoldButton';
import { Loading } from '../../controls/States';
import { Body, Detail } from '../../Elements';
import type { ToolSheetProps } from '../editor/tool';
import { AccessSheet, type AccessProps } from './AccessSheet';
import { Failure } from './Failure';
import { LinkPanel } from './LinkPanel';
import { PaidButton } from './PaidButton';
import { useAccessChange } from './useAccess';

function ShareForm({ id, content, access, onClose }: AccessProps) {
  const { token, published } = access;
  const share = useAccessChange('share', id);
  const revoke = useAccessChange('revokeLink', id);
  if (revoke.isPending) {
    return <Loading text="Revoking the link" />;
  }
  return (
    <>
      <Body>
        Anyone with the link can sign in, play this dashboard and make their own
        copy. They see your display name and your latest edits, and can't change
        yours.
      </Body>
      {published && (
        <Detail>
          It is also published, so anyone can find it in Community without a
          link.
        </Detail>
      )}
      {token ? (
        <>
          <LinkPanel title={content.title} token={token} />
          <Failure error={revoke.error} />
          <HoldButton
            label="Revoke link"
            question="Revoke this link? It stops working for everyone who has it. Their copies stay."
            onConfirm={() => revoke.mutate({ id })}
          />
        </>
      ) : (
        <>
          {revoke.isSuccess && (
            <Callout tone="success" text="The old link no longer works." />
          )}
          <Failure error={share.error} />
          <PaidButton
            feature="share"
            label="Create link"
            icon="link"
            busy={share.isPending}
            onPress={() => share.mutate({ id })}
            onClose={onClose}
          />
        </>
      )}
    </>
  );
}

export default function ShareSheet(props: ToolSheetProps) {
  return <AccessSheet title="Share" Form={ShareForm} {...props} />;
}
