import styled from 'styled-components/native';
import { Fill, TOUCH_SIZE } from '../Elements';
import { Button } from './Button';
import { Icon } from './Icon';
import { Entry } from './TextField';
import { useWindow } from './useWindow';

/** In a narrower window the magnifier would crowd out the text. */
const MARKED_FROM = 360;

const Query = styled(Entry)<{ $marked: boolean }>`
  padding-left: ${({ $marked }) => ($marked ? 42 : 12)}px;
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
  const { width, fontScale } = useWindow();
  const marked = width >= MARKED_FROM * fontScale;
  return (
    <Fill>
      <Query
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        $marked={marked}
        value={value}
        onChangeText={onChange}
      />
      {marked && (
        <Inset $side="left: 12px; pointer-events: none">
          <Icon name="magnify" tone="inkMuted" />
        </Inset>
      )}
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
