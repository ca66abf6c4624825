import type { Form } from '../useForm';

export type StepName =
  | 'logIn'
  | 'signUp'
  | 'offerProof'
  | 'offerReset'
  | 'code'
  | 'resetCode'
  | 'newPassword'
  | 'replacePassword'
  | 'name';

export interface StepProps {
  step: StepName;
  /** One form serves every step, so that nothing is typed twice. */
  form: Form<'email' | 'password' | 'newPassword' | 'displayName' | 'code'>;
  goTo: (step: StepName) => void;
  leave: () => void;
}
