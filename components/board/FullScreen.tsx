import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from '../../controls/Layer';
import { Page } from '../../Elements';
import { CardFace } from './CardFace';
import { useBoard, type LiveWidget } from './context';

export function FullScreen({ live }: { live: LiveWidget }) {
  const { openPanel } = useBoard();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Layer label={live.kind.name} onClose={() => openPanel(live.widget.id)}>
      <Page
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}
      >
        <CardFace
          live={live}
          width={width - left - right}
          height={height - top - bottom}
          fullScreen
        />
      </Page>
    </Layer>
  );
}
