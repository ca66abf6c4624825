import type { VideoFrameProps } from '../services/video';

export function VideoFrame(_props: VideoFrameProps) {
  return null;
}
