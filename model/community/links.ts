import type { Source } from './records';

export const pathTo = (source: Source) =>
  'token' in source ? `shared/${source.token}` : `community/${source.id}`;

/** A release with no web app has links that only the phone app opens. */
export const linkTo = (source: Source, webOrigin?: string) =>
  (webOrigin ? `${webOrigin}/` : 'tonequilt://') + pathTo(source);
