export interface Sharing {
  copy(text: string): Promise<void>;
  /** Opens the system's share sheet, where there is one. Closing it unused is no failure. */
  send?(link: { title: string; url: string }): Promise<unknown>;
}
