/** Which dashboards of whose shelf were written. */
export interface Written {
  owner: string;
  ids: string[];
}

/** Texts that are stored at once, since a closing page does not wait for the store. */
export interface Pocket {
  put(key: string, text: string): void;
  remove(key: string): void;
  entries(): [key: string, text: string][];
  /** Whether any text is only in memory. */
  atRisk(): boolean;
}

/** The other copies of the app that share this device's store, as browser tabs do. */
export interface Tabs {
  /** Runs jobs of one name in turn, across all tabs. */
  exclusive<T>(name: string, job: () => Promise<T>): Promise<T>;
  /** Tells the other tabs. */
  announce(written: Written): void;
  listen(listener: (written: Written) => void): () => void;
  /** When the user comes back from another window that left this one in view. */
  onFocus(listener: () => void): () => void;
  pocket: Pocket;
}
