import { useNavigation } from '@react-navigation/native';
import { usePlan } from '../../contexts/session';
import { Button, type ButtonProps } from '../../controls/Button';
import { allows, type Feature } from '../../model/plans';

interface Props extends ButtonProps {
  feature: Feature;
  onClose: () => void;
}

/** A sheet's main button. After a downgrade it closes the sheet and opens Plans. */
export function PaidButton({ feature, onClose, ...button }: Props) {
  const navigation = useNavigation();
  function openPlans() {
    onClose();
    navigation.navigate('Plans', { feature });
  }
  return allows(usePlan(), feature) ? (
    <Button look="filled" {...button} />
  ) : (
    <Button label={button.label} icon="lock" onPress={openPlans} />
  );
}
