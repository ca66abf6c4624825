import * as z from 'zod/mini';
import { isWidgetType, kindOf } from '../../widgets';
import { BLANK, titleRefusal, type Content } from '../content';
import { LIMITS } from '../limits';

const LONGEST_TAG = 24;

const tidied = (tags: string[]) =>
  [
    ...new Set(
      tags.map(tag =>
        tag
          .replace(/^[\s#]+/, '')
          .replace(/\s+/g, ' ')
          .trim()
          .toLowerCase(),
      ),
    ),
  ].filter(Boolean);

export const tagsSchema = z.array(z.string()).check(
  z.overwrite(tidied),
  z.maxLength(LIMITS.tags, `A dashboard can have ${LIMITS.tags} tags.`),
  z.refine(
    tags => tags.every(tag => tag.length <= LONGEST_TAG),
    `A tag can have ${LONGEST_TAG} characters. Put commas between tags.`,
  ),
);

/** Takes "blues, slow" and "#blues #slow" alike. */
export const splitTags = (text: string) => text.split(/[,;\n]|\s#/);

/** The instruments that a dashboard's widgets show. */
export const suggestedTags = ({ widgets }: Content) =>
  tidied(
    widgets.flatMap(
      ({ type }) => (isWidgetType(type) && kindOf(type).instrument) || [],
    ),
  );

/** Why a dashboard cannot be published. */
export function publishRefusal({ title, widgets }: Content) {
  if (widgets.length === 0) {
    return 'Add at least one widget before you publish.';
  }
  return title === BLANK.title
    ? 'Give this dashboard a title before you publish.'
    : titleRefusal(title);
}
