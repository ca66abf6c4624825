export interface VideoFrameProps {
  /** An embed address that the app built from a video's id. */
  address: string;
  title: string;
}
