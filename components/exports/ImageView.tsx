import { useEffect, useState } from 'react';
import { Image, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import type { Size } from '../../drawing/types';
import type { FileViewProps } from '../../services/files';

const TRAY = { flexGrow: 1, justifyContent: 'center', padding: 16 } as const;

const Shot = styled.Image<{ $size: Size }>`
  align-self: center;
  width: 100%;
  max-width: ${({ $size }) => $size.width / 2}px;
  aspect-ratio: ${({ $size }) => $size.width / $size.height};
`;

/** An image of twice its size, no wider than its room. */
export function ImageView({ file: { uri, name }, onError }: FileViewProps) {
  const [size, setSize] = useState<Size>();
  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({ width, height }), onError);
  }, [uri, onError]);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={TRAY}>
      {size && (
        <Shot
          alt={name}
          aria-label={name}
          source={{ uri }}
          resizeMethod="resize"
          $size={size}
        />
      )}
    </ScrollView>
  );
}
