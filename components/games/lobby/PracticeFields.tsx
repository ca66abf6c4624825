import styled from 'styled-components/native';
import { Labelled } from '../../../controls/Labelled';
import { Range } from '../../../controls/Range';
import { SwitchRow } from '../../../controls/SwitchRow';
import { Toggle } from '../../../controls/Toggle';
import { Line, Stack } from '../../../Elements';
import { STRINGS } from '../../../theory/neck';
import { FRET_RANGE } from '../../../widgets/fretboard/config';
import type { Choices } from './useChoices';

/** The bass and treble strings wrap as two groups. */
const Half = styled(Line)`
  flex-grow: 1;
`;

export function PracticeFields({ choices }: { choices: Choices }) {
  const { strings, frets, naturalsOnly, choose } = choices;
  const [first, last] = frets;
  const setString = (string: number, on: boolean) =>
    choose({
      strings: on
        ? [...strings, string]
        : strings.filter(other => other !== string),
    });
  const toggles = STRINGS.map(string => (
    <Toggle
      key={string}
      label={String(string)}
      aria-label={`String ${string}`}
      grow
      on={strings.includes(string)}
      onChange={on => setString(string, on)}
    />
  ));
  return (
    <>
      <Labelled label="Strings">
        <Line $wrap>
          <Half>{toggles.slice(0, 3)}</Half>
          <Half>{toggles.slice(3)}</Half>
        </Line>
      </Labelled>
      <Stack $gap={0}>
        <Range
          label="First fret"
          value={first}
          {...FRET_RANGE}
          onChange={fret => choose({ frets: [fret, Math.max(fret, last)] })}
        />
        <Range
          label="Last fret"
          value={last}
          {...FRET_RANGE}
          onChange={fret => choose({ frets: [Math.min(first, fret), fret] })}
        />
      </Stack>
      <SwitchRow
        label="Naturals only"
        hint="No sharps or flats are asked."
        on={naturalsOnly}
        onChange={on => choose({ naturalsOnly: on })}
      />
    </>
  );
}
