import Fuse from 'fuse.js';
import { memo, useState } from 'react';
import styled from 'styled-components/native';
import { Labelled } from '../../controls/Labelled';
import { SearchField } from '../../controls/SearchField';
import { Toggle } from '../../controls/Toggle';
import { Detail, Line } from '../../Elements';
import { scaleName } from '../../theory/keys';
import { allScales, COMMON_SCALES, scaleAliases } from '../../theory/scales';

const MOST_FOUND = 24;

function findScales(query: string) {
  const scales = allScales().map(scale => ({
    scale,
    names: scaleAliases(scale).flatMap(name => [name, scaleName(name)]),
  }));
  return new Fuse(scales, { keys: ['names'], threshold: 0.3 })
    .search(query, { limit: MOST_FOUND })
    .map(({ item }) => item.scale);
}

const labelOf = (scale: string) =>
  scaleName(scale).replace(/^./, first => first.toUpperCase());

const Half = styled.View`
  flex-grow: 1;
  flex-basis: 40%;
`;

interface Props {
  value: string;
  onChange: (scale: string) => void;
}

export const ScaleChooser = memo(({ value, onChange }: Props) => {
  const [query, setQuery] = useState('');
  const scales = query.trim()
    ? findScales(query.trim())
    : [...new Set([...COMMON_SCALES, value])];
  return (
    <Labelled label="Scale">
      <Line>
        <SearchField
          label="Search all scales"
          placeholder="Search all scales"
          value={query}
          onChange={setQuery}
        />
      </Line>
      {scales.length > 0 ? (
        <Line role="radiogroup" aria-label="Scale" $wrap>
          {scales.map(scale => (
            <Half key={scale}>
              <Toggle
                role="radio"
                label={labelOf(scale)}
                on={scale === value}
                onChange={() => onChange(scale)}
              />
            </Half>
          ))}
        </Line>
      ) : (
        <Detail role="status">No scale has that name. Try a part of it.</Detail>
      )}
    </Labelled>
  );
});
