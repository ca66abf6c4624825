import type { ComponentType } from 'react';

/** A file that has been brought onto this device. Backing out of an action is no failure. */
export interface LocalFile {
  name: string;
  uri: string;
  print(): Promise<void>;
  /** Gives where it went, if the system does not show that itself. */
  save(): Promise<string | void>;
  /** Missing where files cannot be shared. */
  share?(): Promise<void>;
  release(): void;
}

export interface FileViewProps {
  file: LocalFile;
  onError: () => void;
}

export interface Files {
  download(url: string, name: string, type: string): Promise<LocalFile>;
  /** It may suspend while it loads. */
  PdfView: ComponentType<FileViewProps>;
}
