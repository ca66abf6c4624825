import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/services';
import { allows, type Feature } from '../../model/plans';
import { useOnReturn } from '../account/useOnReturn';

/** Runs a paid action, after Plans and a purchase if the plan lacks its feature. */
export function useGate() {
  const { account } = useServices().session;
  const navigation = useNavigation();
  const onReturn = useOnReturn();
  return (feature: Feature, action: () => void) => {
    const allowed = () => allows(account.get()?.plan ?? 'free', feature);
    if (allowed()) {
      return action();
    }
    onReturn(() => allowed() && action());
    navigation.navigate('Plans', { feature });
  };
}
