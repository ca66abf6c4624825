import Pdf from 'react-native-pdf';
import type { FileViewProps } from '../../services/files';

const FILL = { flex: 1, backgroundColor: 'transparent' };
const FIT_WIDTH = 0;

export default function PdfView({ file, onError }: FileViewProps) {
  return (
    <Pdf
      source={{ uri: file.uri }}
      fitPolicy={FIT_WIDTH}
      style={FILL}
      onError={onError}
    />
  );
}
