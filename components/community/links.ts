export const LESSON_PATH = 'shared/:token';

/** A release with no web app has links that only the phone app opens. */
export const linkTo = (token: string, webOrigin?: string) =>
  (webOrigin ? `${webOrigin}/` : 'tonequilt://') +
  LESSON_PATH.replace(':token', token);
