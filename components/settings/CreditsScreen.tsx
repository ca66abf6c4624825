import { Column, Screen } from '../../controls/Screen';
import { Body, Detail, Stack } from '../../Elements';
import { Section } from './Section';

const OFL = 'SIL Open Font License 1.1';

const CREDITS = [
  [
    'Piano and guitar',
    'Sampled from the FluidR3_GM SoundFont by Frank Wen',
    'MIT License',
  ],
  [
    'Lettering',
    'Inter, by Rasmus Andersson and the Inter Project Authors',
    OFL,
  ],
  ['Music signs', 'Noto Music, by the Noto Project Authors', OFL],
  [
    'Other scripts in exports',
    'Noto Sans JP, KR and SC, by Adobe and Google',
    OFL,
  ],
  ['Icons', 'Material Design Icons, by Pictogrammers', 'Apache License 2.0'],
];

export default function CreditsScreen() {
  return (
    <Screen title="Credits">
      <Column>
        <Stack tabIndex={0} $gap={24}>
          {CREDITS.map(([title, source, licence]) => (
            <Section key={title} title={title}>
              <Body>{source}</Body>
              <Detail>{licence}</Detail>
            </Section>
          ))}
        </Stack>
      </Column>
    </Screen>
  );
}
