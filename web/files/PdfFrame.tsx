import type { FileViewProps } from '../../services/files';

const FILL = { flex: 1, border: 0 };

/** The browser's own viewer. */
export default function PdfFrame({ file }: FileViewProps) {
  return (
    <iframe src={`${file.uri}#navpanes=0`} title={file.name} style={FILL} />
  );
}
