import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../contexts/services';
import { isOutOfReach } from '../../../model/Refusal';
import type { StepProps } from './step';

/** Wraps a form's work, so that the app opens in guest mode if the server is out of reach. */
export function useGuestFallback({ form, leave }: StepProps) {
  const { notices } = useServices();
  const navigation = useNavigation();
  const retry = () =>
    navigation.navigate('SignIn', { email: form.values.email });
  return <Input>(work: (input: Input) => Promise<unknown>) =>
    (input: Input) =>
      work(input).catch(error => {
        if (!isOutOfReach(error)) {
          throw error;
        }
        leave();
        notices.post({
          text: "Sign-in can't be reached, so you're a guest for now. Your work stays on this device.",
          problem: true,
          action: { label: 'Try again', run: retry },
        });
      });
}
