import { useAccount } from '../../contexts/session';
import { GuestScreen } from './GuestScreen';
import { Steps } from './Steps';

export default function ChangePasswordScreen() {
  const email = useAccount()?.email;
  return email ? <Steps first="offerReset" email={email} /> : <GuestScreen />;
}
