import { Body } from '../../../Elements';
import { emailSchema } from '../../../model/credentials';
import { Actions } from './Actions';
import type { StepProps } from './step';
import { useSendCode } from './useSendCode';

/** For someone who is signed in, and wants to prove the address or change the password. */
export function OfferCode(props: StepProps) {
  const { step, form } = props;
  const proving = step === 'offerProof';
  const send = useSendCode(props)(proving ? 'code' : 'resetCode');
  return (
    <>
      <Body>
        We'll send a code to <Body $bold>{form.values.email}</Body> to make sure
        that it's yours.{' '}
        {proving
          ? 'If you skip this and later sign in with a code, you will need a new password.'
          : 'Then you can choose a new password.'}
      </Body>
      <Actions
        {...props}
        main={form.action('Email me a code', { email: emailSchema }, send)}
      />
    </>
  );
}
