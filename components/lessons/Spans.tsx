import { Linking } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { onKeys } from '../../controls/keys';
import { italicTypeface, typefaces } from '../../Palette';
import { strike } from '../../theory/phrase';
import { voicingsOf } from '../../theory/voicings';
import type { Span } from '../../widgets/text/spans';

const Styled = styled.Text<{ $span: Span }>`
  font-family: ${({ $span: { bold, italic } }) => (italic ? italicTypeface : typefaces[bold ? 'bold' : 'regular'])};
`;

const Link = styled(Styled)`
  color: ${({ theme }) => theme.accent};
  text-decoration-line: underline;
`;

const Chip = styled.Text`
  font-family: ${typefaces.bold};
  color: ${({ theme }) => theme.accent};
  background-color: ${({ theme }) => theme.panel};
  border-radius: 4px;
`;

/** The usual guitar shape, or the piano's for a chord that has none. */
function phraseOf(symbol: string) {
  const [shape] = voicingsOf('guitar', symbol);
  return shape
    ? strike('guitar', shape.notes, 'strum')
    : strike('piano', voicingsOf('piano', symbol)[0]?.notes ?? []);
}

function Chord({ name, symbol }: { name: string; symbol: string }) {
  const { sound } = useServices();
  return (
    <Chip
      role="button"
      aria-label={`Play ${name}`}
      onPress={() => sound.play(phraseOf(symbol))}
    >
      {`\u00A0${name}\u00A0`}
    </Chip>
  );
}

function Stretch({ span }: { span: Span }) {
  const { text, chord, link, bold, italic } = span;
  if (chord) {
    return <Chord name={text} symbol={chord} />;
  }
  if (link) {
    const open = () => Linking.openURL(link);
    return (
      <Link
        role="link"
        $span={span}
        onPress={open}
        {...onKeys({ Enter: open })}
      >
        {text}
      </Link>
    );
  }
  return bold || italic ? <Styled $span={span}>{text}</Styled> : text;
}

export function Spans({ spans }: { spans: Span[] }) {
  return spans.map((span, index) => <Stretch key={index} span={span} />);
}
