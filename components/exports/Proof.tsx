import { useReducer } from 'react';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/services';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Empty, Loading } from '../../controls/States';
import { Fill } from '../../Elements';
import type { ExportOptions } from '../../model/exports';
import { messageOf, OFFLINE } from '../../model/Refusal';
import type { LocalFile } from '../../services/files';
import { ImageView } from './ImageView';
import type { useExport } from './useExport';

const MOST_NAMED = 12;

const Ground = styled(Fill)`
  background-color: ${({ theme }) => theme.well};
`;

const Inset = styled.View`
  padding: 8px;
`;

/** This device may have no font for it either. */
const withNumber = (character: string) =>
  `${character} (U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')})`;

function missingText(missing: string[]) {
  const more = missing.length - MOST_NAMED;
  const named = missing.slice(0, MOST_NAMED).map(withNumber).join(', ');
  return `Our fonts lack these characters, so each shows as a box: ${named}${more > 0 ? ` and ${more} more` : ''}`;
}

type Kind = ExportOptions['kind'];

function FileView({ file, kind }: { file: LocalFile; kind: Kind }) {
  const { PdfView } = useServices().files;
  const [failed, fail] = useReducer(() => true, false);
  if (failed) {
    const text = "It can't be shown here. Save it to open it elsewhere.";
    return <Empty icon="eye-off" title={file.name} text={text} />;
  }
  return kind === 'png' ? (
    <ImageView file={file} onError={fail} />
  ) : (
    <PdfView file={file} onError={fail} />
  );
}

interface Props {
  query: ReturnType<typeof useExport>;
  kind: Kind;
  /** What came of saving, sharing or printing it. */
  outcome?: string;
}

/** The file, or how its making goes. */
export function Proof({ query, kind, outcome }: Props) {
  const { data, error, isFetching, refetch } = query;
  const reason = messageOf(error);
  const offline = reason === OFFLINE;
  return (
    <Ground>
      {isFetching && (
        <Loading text={`Making the ${kind === 'pdf' ? 'PDF' : 'image'}…`} />
      )}
      {error && !isFetching && (
        <Fill role="alert">
          <Empty
            icon={offline ? 'wifi-off' : 'alert-circle-outline'}
            title={offline ? OFFLINE : "Couldn't export this"}
            text={offline ? 'Exporting needs a connection.' : reason}
          >
            <Button
              label="Try again"
              icon="refresh"
              onPress={() => refetch()}
            />
          </Empty>
        </Fill>
      )}
      {data && data.missing.length > 0 && (
        <Inset>
          <Callout tone="caution" text={missingText(data.missing)} />
        </Inset>
      )}
      {data && <FileView key={data.file.uri} file={data.file} kind={kind} />}
      {outcome && (
        <Inset>
          <Callout text={outcome} />
        </Inset>
      )}
    </Ground>
  );
}
