import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { getDocument, type PDFPageProxy } from 'unpdf/pdfjs';
import { Loading } from '../../controls/States';
import type { FileViewProps } from '../../services/files';

const TRAY = { gap: 8, padding: 8 };
const PAPER = { width: '100%', background: 'white' };

interface PageProps extends Pick<FileViewProps, 'onError'> {
  page: PDFPageProxy;
  count: number;
}

function PdfPage({ page, count, onError }: PageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  // A page has more points across than a phone, so this leaves room to zoom in.
  const [viewport] = useState(() =>
    page.getViewport({ scale: 1.25 * devicePixelRatio }),
  );
  useEffect(() => {
    const task = page.render({ canvas: canvas.current, viewport });
    task.promise.catch(
      ({ name }) => name !== 'RenderingCancelledException' && onError(),
    );
    return () => task.cancel();
  }, [page, viewport, onError]);
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={`Page ${page.pageNumber} of ${count}`}
      width={viewport.width}
      height={viewport.height}
      style={PAPER}
    />
  );
}

/** A PDF's pages, drawn by PDF.js as they come into view. */
export default function PdfPages({ file, onError }: FileViewProps) {
  const [pages, setPages] = useState<PDFPageProxy[]>();
  useEffect(() => {
    const task = getDocument({ url: file.uri });
    task.promise
      .then(pdf =>
        Promise.all(
          Array.from({ length: pdf.numPages }, (_, at) => pdf.getPage(at + 1)),
        ),
      )
      .then(setPages, () => task.destroyed || onError());
    return () => {
      task.destroy();
    };
  }, [file, onError]);
  return pages ? (
    <FlatList
      role="document"
      aria-label={file.name}
      tabIndex={0}
      data={pages}
      initialNumToRender={2}
      windowSize={3}
      contentContainerStyle={TRAY}
      renderItem={({ item }) => (
        <PdfPage page={item} count={pages.length} onError={onError} />
      )}
    />
  ) : (
    <Loading />
  );
}
