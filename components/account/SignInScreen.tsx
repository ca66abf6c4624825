import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { emailSchema } from '../../model/credentials';
import type { ScreenProps } from '../navigation/routes';
import { Steps } from './Steps';

/** The link in a mail brings the address and the code, and says if they are for a new password. */
export type SignInParams =
  { email?: string; code?: string; reset?: string } | undefined;

export default function SignInScreen({ route }: ScreenProps<SignInParams>) {
  const { email, code, reset } = route.params ?? {};
  const { welcome } = useServices().session;
  useEffect(() => welcome.markShown(), [welcome]);

  return code && emailSchema.safeParse(email).success ? (
    <Steps
      key={code}
      first={reset ? 'resetCode' : 'code'}
      email={email}
      code={code}
    />
  ) : (
    <Steps first="logIn" email={email} />
  );
}
