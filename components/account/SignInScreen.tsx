import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { emailSchema } from '../../model/credentials';
import type { ScreenProps } from '../navigation/routes';
import { Showcase } from './Showcase';
import { Steps } from './Steps';

/** The link in a mail brings the address and the code, and says if they are for a new password. */
export type SignInParams =
  { email?: string; code?: string; reset?: string } | undefined;

export default function SignInScreen({ route }: ScreenProps<SignInParams>) {
  const { email, code, reset } = route.params ?? {};
  const { welcome } = useServices().session;
  useEffect(() => welcome.markShown(), [welcome]);

  const byLink = code && emailSchema.safeParse(email).success;
  const codeStep = reset ? 'resetCode' : 'code';
  return (
    <Steps
      key={code}
      first={byLink ? codeStep : 'logIn'}
      email={email}
      code={code}
      aside={<Showcase />}
    />
  );
}
