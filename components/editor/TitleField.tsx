import { useRef } from 'react';
import styled from 'styled-components/native';
import { useContent, useDispatch } from '../../contexts/draft';
import { Entry, FieldError } from '../../controls/TextField';
import { Headline, LARGEST_TEXT, Line } from '../../Elements';
import { BLANK, titleRefusal } from '../../model/content';
import { useTyping } from '../fields/useTyping';
import { usePageTitle } from '../viewer/usePageTitle';

const Frame = styled.View<{ $grow: boolean }>`
  flex-grow: ${({ $grow }) => Number($grow)};
  flex-shrink: 1;
  min-width: 120px;
`;

const Title = styled(Entry).attrs({ maxFontSizeMultiplier: LARGEST_TEXT / 24 })`
  flex-grow: 1;
  width: 0;
  padding: 4px 7px;
  border-color: ${({ theme, $invalid }) => ($invalid ? theme.danger : 'transparent')};
  font-size: min(1.5rem, ${LARGEST_TEXT}px);
`;

/** An input has no width of its own, so unseen text gives it one. */
const Gauge = styled(Headline)`
  height: 0;
  padding: 0 10px;
  opacity: 0;
`;

export function TitleField({ grow }: { grow: boolean }) {
  const title = useContent('title');
  const dispatch = useDispatch();
  const rename = (typed: string) =>
    dispatch({ type: 'rename', title: typed, run: 'title' });
  const { text, refusal, type } = useTyping(title, titleRefusal, rename);
  usePageTitle(title);

  // Erased letter by letter, the title would otherwise be left as its first one.
  const atFocus = useRef(title);
  function change(typed: string) {
    type(typed);
    if (!typed.trim()) {
      rename(atFocus.current);
    }
  }

  return (
    <Frame $grow={grow}>
      <Gauge role="heading" numberOfLines={1}>
        {text.trim() || title}
      </Gauge>
      <Line>
        <Title
          aria-label="Title"
          placeholder="Title"
          enterKeyHint="done"
          selectTextOnFocus={text === BLANK.title}
          $invalid={Boolean(refusal)}
          value={text}
          onChangeText={change}
          onFocus={() => (atFocus.current = title)}
          onBlur={() => dispatch({ type: 'endRun' })}
        />
      </Line>
      <FieldError text={refusal} />
    </Frame>
  );
}
