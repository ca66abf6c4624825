import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { useStable } from '../../controls/useStable';
import { useWide } from '../../controls/useWide';
import { Body, Fill, Stack } from '../../Elements';
import { shapeOf, type Voicing } from '../../theory/voicings';
import {
  BEST_COUNT,
  placeOf,
  withVoicing,
} from '../../widgets/chordDiagram/config';
import { displayFields } from '../../widgets/chordDiagram/fields';
import { DrawingSetting } from '../fields/DrawingSetting';
import { ActionBar } from './ActionBar';
import { Fields } from './Fields';
import { ChordFacts } from './ChordFacts';
import type { ChordRoutes } from './routes';
import { useDiagram } from './useDiagram';
import { VoicingList } from './VoicingList';

const Panes = styled(Fill)`
  flex-direction: row;
`;

const Aside = styled.View`
  width: 40%;
  min-width: 340px;
  max-width: 520px;
  border-right-width: 1px;
  border-right-color: ${({ theme }) => theme.rule};
`;

const Block = styled(Stack)<{ $side?: number }>`
  gap: 16px;
  padding: 16px ${({ $side = 6 }) => $side}px 8px;
`;

export function ChordDetail({ first }: { first: Voicing }) {
  const { sound } = useServices();
  const wide = useWide();
  const diagram = useDiagram(first.instrument, {
    chord: first.name,
    shape: shapeOf(first),
    all: placeOf(first, false).index >= BEST_COUNT,
  });
  const {
    kind,
    scene,
    config,
    chord,
    voicing = first,
    configure,
    onAction,
    play,
  } = diagram;
  const { offered, total } = placeOf(voicing, config.all);

  useEffect(() => {
    const likely = [first, ...placeOf(first, false).offered];
    return sound.prepare(first.instrument, [
      ...new Set(likely.flatMap(({ notes }) => notes)),
    ]);
  }, [sound, first]);
  // The address follows, so that a reload or a copied link shows the same voicing.
  const navigation = useNavigation<NavigationProp<ChordRoutes, 'Chord'>>();
  const address = useStable((id: string) => {
    if (id !== first.id) {
      navigation.setParams({ voicing: id });
    }
  });
  useEffect(() => address(voicing.id), [address, voicing.id]);
  // After the navigator has silenced the screen that this one covers.
  useEffect(() => {
    const timer = setTimeout(play);
    return () => clearTimeout(timer);
  }, [play, voicing.id, config.stroke]);

  const about = (
    <>
      <DrawingSetting
        field={{
          kind: 'drawing',
          label: kind.name,
          height: wide ? 340 : 280,
          draw: frame => kind.draw(config, scene, frame),
        }}
        onAction={onAction}
      />
      <ChordFacts chord={chord} />
      <Fields fields={displayFields(config)} onAction={onAction} />
    </>
  );
  const voicings = (
    <VoicingList
      instrument={first.instrument}
      sections={[{ items: offered }]}
      chosen={voicing}
      onPress={other =>
        other.id === voicing.id
          ? play()
          : configure(withVoicing(other, scene.key))
      }
      ListHeaderComponent={
        <Block>
          {!wide && about}
          <Body role="heading" aria-level={2} $bold>
            Voicings
          </Body>
        </Block>
      }
      ListFooterComponent={
        offered.length < total ? (
          <Block>
            <Button
              label={`Show all ${total} voicings`}
              onPress={() => configure({ all: true })}
            />
          </Block>
        ) : null
      }
    />
  );
  const actions = <ActionBar voicing={voicing} onPlay={play} />;
  return wide ? (
    <Panes>
      <Aside>
        <ScrollView>
          <Block $side={16}>{about}</Block>
        </ScrollView>
        {actions}
      </Aside>
      {voicings}
    </Panes>
  ) : (
    <>
      {voicings}
      {actions}
    </>
  );
}
