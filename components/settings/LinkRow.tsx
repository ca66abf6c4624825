import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { MenuRow } from '../../controls/MenuRow';

interface Props extends Omit<ComponentProps<typeof MenuRow>, 'onPress'> {
  to: keyof ReactNavigation.RootParamList;
}

/** A row that opens a screen. */
export function LinkRow({ to, ...row }: Props) {
  const navigation = useNavigation();
  return (
    <MenuRow
      trailingIcon="chevron-right"
      onPress={() => navigation.dispatch(CommonActions.navigate(to))}
      {...row}
    />
  );
}
