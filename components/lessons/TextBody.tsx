import type { BodyProps } from './props';

export function TextBody(_props: BodyProps) {
  return null;
}
