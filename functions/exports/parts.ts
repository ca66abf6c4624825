/** How long an exported file can be fetched, in milliseconds. */
export const FILE_LIFE = 60 * 60_000;

/** Keeps exported files. A key ends in its file's extension. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** An address that cannot be guessed and that expires. Rejects if there is no such file. */
  getUrl(key: string): Promise<string>;
  /** It is no error if there is no such file. */
  remove(key: string): Promise<void>;
}

export interface ExportParts {
  media: MediaStore;
}
