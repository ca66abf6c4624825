import Fuse from 'fuse.js';
import { memo, useState } from 'react';
import { Choice } from '../../controls/Choice';
import { Labelled } from '../../controls/Labelled';
import { SearchField } from '../../controls/SearchField';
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

const optionOf = (value: string) => ({
  value,
  label: scaleName(value).replace(/^./, first => first.toUpperCase()),
});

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
        <Choice
          label="Scale"
          options={scales.map(optionOf)}
          value={value}
          onChange={onChange}
        />
      ) : (
        <Detail role="status">No scale has that name. Try a part of it.</Detail>
      )}
    </Labelled>
  );
});
