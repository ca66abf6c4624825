import type { BodyProps } from './props';

export function VideoBody(_props: BodyProps) {
  return null;
}
