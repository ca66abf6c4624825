import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Column, Screen } from '../../controls/Screen';
import { ChooseName } from './steps/ChooseName';
import { EnterCode } from './steps/EnterCode';
import { LogIn } from './steps/LogIn';
import { NewPassword } from './steps/NewPassword';
import { OfferCode } from './steps/OfferCode';
import { SignUp } from './steps/SignUp';
import type { StepName, StepProps } from './steps/step';
import { useForm } from './useForm';

const STEPS: Record<StepName, [title: string, ComponentType<StepProps>]> = {
  logIn: ['Sign in', LogIn],
  signUp: ['Create account', SignUp],
  offerProof: ['Confirm your email', OfferCode],
  offerReset: ['Change password', OfferCode],
  code: ['Enter your code', EnterCode],
  resetCode: ['Enter your code', EnterCode],
  newPassword: ['Choose a password', NewPassword],
  replacePassword: ['Choose a password', NewPassword],
  name: ['Welcome', ChooseName],
};

const FORM_WIDTH = 440;
const BOTH_WIDTH = 984;

const Pair = styled.View`
  flex-direction: row;
  gap: 64px;
`;

const Fields = styled.View`
  flex: 1;
  justify-content: center;
  gap: 24px;
`;

interface Props {
  first: StepName;
  email?: string;
  code?: string;
  /** Stands beside the form where there is room. */
  aside?: ReactNode;
}

/** Signing in, and all that can follow from it. It ends on the screen that opened it. */
export function Steps({ first, email = '', code = '', aside }: Props) {
  const navigation = useNavigation();
  const [step, setStep] = useState(first);
  const form = useForm({
    email,
    code,
    password: '',
    newPassword: '',
    displayName: '',
  });
  const [title, Step] = STEPS[step];
  const roomy = useWindowDimensions().width >= BOTH_WIDTH && Boolean(aside);

  function goTo(next: StepName) {
    form.reset({ code: '' });
    setStep(next);
  }
  // A slow reply may arrive when the user has already left.
  const leave = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  return (
    <Screen title={title}>
      <Column width={roomy ? BOTH_WIDTH : FORM_WIDTH}>
        <Pair>
          {roomy && aside}
          <Fields>
            <Step step={step} form={form} goTo={goTo} leave={leave} />
          </Fields>
        </Pair>
      </Column>
    </Screen>
  );
}
