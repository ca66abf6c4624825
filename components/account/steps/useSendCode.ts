import { useBackend } from '../../../contexts/backend';
import type { StepName, StepProps } from './step';

/** Gives a form's work that mails a code and then goes to a step. */
export function useSendCode({ goTo }: StepProps) {
  const backend = useBackend();
  return (next: StepName) =>
    async ({ email }: { email: string }) => {
      await (
        await backend()
      ).call('sendCode', { email, reset: next === 'resetCode' });
      goTo(next);
    };
}
