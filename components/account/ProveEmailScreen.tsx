import { useAccount } from '../../contexts/session';
import { GuestScreen } from './GuestScreen';
import { Steps } from './Steps';

export default function ProveEmailScreen() {
  const email = useAccount()?.email;
  return email ? <Steps first="offerProof" email={email} /> : <GuestScreen />;
}
