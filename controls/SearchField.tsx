import styled from 'styled-components/native';
import { Fill, TOUCH_SIZE } from '../Elements';
import { Button } from './Button';
import { Icon } from './Icon';
import { Entry } from './TextField';

const Query = styled(Entry)`
  padding-left: 42px;
  padding-right: ${({ value }) => (value ? TOUCH_SIZE : 8)}px;
`;

const Inset = styled.View<{ $side: string }>`
  position: absolute;
  top: 0;
  bottom: 0;
  ${({ $side }) => $side};
  justify-content: center;
`;

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

/** Fills the free width of a `Line`. */
export function SearchField({
  label,
  placeholder = 'Search',
  value,
  onChange,
}: Props) {
  return (
    <Fill>
      <Query
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
      />
      <Inset $side="left: 12px; pointer-events: none">
        <Icon name="magnify" tone="inkMuted" />
      </Inset>
      {value ? (
        <Inset $side="right: 0">
          <Button
            label="Clear search"
            icon="close"
            iconOnly
            look="bare"
            onPress={() => onChange('')}
          />
        </Inset>
      ) : null}
    </Fill>
  );
}
