import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { Callout } from '../../controls/Callout';
import { MenuRow } from '../../controls/MenuRow';
import { Body } from '../../Elements';
import type { Account } from '../../services/session';
import { LinkRow } from './LinkRow';
import { NameSheet } from './NameSheet';

export function AccountRows({ account }: { account: Account }) {
  const { email, displayName, emailProved, deleting } = account;
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Body $tone="inkMuted">
        Signed in as <Body>{email}</Body>
      </Body>
      {deleting && (
        <Callout
          tone="danger"
          text="Deleting this account was interrupted. Choose Delete account to finish."
        />
      )}
      {!emailProved && (
        <LinkRow
          to="ProveEmail"
          icon="email"
          tone="caution"
          label="Confirm your email"
          detail="Show that the address is yours"
        />
      )}
      <MenuRow
        icon="account"
        label="Display name"
        detail={displayName}
        trailingIcon="pencil"
        onPress={() => setRenaming(true)}
      />
      <LinkRow to="ChangePassword" icon="key" label="Change password" />
      {renaming && (
        <NameSheet
          displayName={displayName}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}

export function SignOutRow() {
  const { session, notices } = useServices();
  const signOut = () =>
    session.signOut().then(
      () =>
        notices.post({
          text: 'Signed out. Your work will be here when you sign in again.',
        }),
      notices.report,
    );
  return <MenuRow icon="logout" label="Sign out" onPress={signOut} />;
}
