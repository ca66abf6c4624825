import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../services/files';

const FILL = { flex: 1, backgroundColor: 'transparent' };
const FIT_WIDTH = 0;

export default function PdfView({ file, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: file.uri }}
      fitPolicy={FIT_WIDTH}
      style={FILL}
      onError={onError}
    />
  );
}
