import type { VideoFrameProps } from '../services/video';

const FILL = { width: '100%', height: '100%', border: 0 };

export function VideoFrame({ address, title }: VideoFrameProps) {
  return (
    <iframe
      src={address}
      title={title}
      style={FILL}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      // YouTube shows error 153 without an origin. The path may be a share link, and stays here.
      referrerPolicy="strict-origin"
    />
  );
}
