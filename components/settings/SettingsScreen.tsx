import { useServices } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { Column, Screen } from '../../controls/Screen';
import { Detail } from '../../Elements';
import { version } from '../../package.json';
import { planText } from '../plans/planText';
import { AccountRows, SignOutRow } from './AccountRows';
import { LinkRow } from './LinkRow';
import { Preferences } from './Preferences';
import { Section } from './Section';

export default function SettingsScreen() {
  const { connect } = useServices();
  const account = useAccount();
  return (
    <Screen tab title="Settings">
      <Column>
        <Section title="Account">
          {account && <AccountRows account={account} />}
          {!account && connect && (
            <LinkRow
              to="SignIn"
              icon="login"
              label="Sign in"
              detail="You're a guest, so your work is on this device only"
            />
          )}
          <LinkRow
            to="Plans"
            icon="star"
            label="Plan"
            detail={planText(account)}
          />
          {account && <SignOutRow />}
        </Section>
        <Section title="Preferences" gap={16}>
          <Preferences />
        </Section>
        <Section title="More">
          <LinkRow
            to="Deleted"
            icon="delete-restore"
            label="Recently deleted"
          />
          <LinkRow to="Credits" icon="information-outline" label="Credits" />
          {account && (
            <LinkRow
              to="DeleteAccount"
              icon="account-off"
              tone="danger"
              label="Delete account"
            />
          )}
        </Section>
        <Detail $centred>Tonequilt {version}</Detail>
      </Column>
    </Screen>
  );
}
