import styled from 'styled-components/native';
import { Icon, type IconName } from '../../controls/Icon';
import { Body, Detail, Stack } from '../../Elements';

export const Middle = styled(Stack)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 8px 16px;
`;

interface Props {
  icon: IconName;
  title: string;
  text?: string;
}

/** Says what to do next, in the little room that a card has. */
export function Prompt({ icon, title, text }: Props) {
  return (
    <Middle>
      <Icon name={icon} tone="accent" size={32} />
      <Body $bold $centred>
        {title}
      </Body>
      {text ? <Detail $centred>{text}</Detail> : null}
    </Middle>
  );
}
