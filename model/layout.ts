import * as z from 'zod/mini';
import { wholeNumber } from '../widgets/fields';
import { keySchema } from '../widgets/schemas';
import type { Content, Widget } from './content';
import { fromJson } from './json';
import { LIMITS } from './limits';
import { Refusal } from './Refusal';

const FORMAT = 1;
export const COLUMNS = 12;
const TALLEST = 100;
const LOWEST = TALLEST * LIMITS.widgets;

/** The type of a widget whose `config` is a stored entry that could not be read. */
const UNREADABLE = 'unreadable';
const NOTICE_ROWS = 4;

export const DAMAGED =
  "This dashboard is damaged and can't be opened. It has been left as it is.";
export const TOO_NEW =
  'This dashboard was saved by a newer Tonequilt. Update the app to open it.';

const name = z.string().check(z.minLength(1), z.maxLength(64));

const widgetSchema = z
  .looseObject({
    id: name,
    type: name,
    x: wholeNumber({ min: 0, max: COLUMNS - 1 }),
    y: wholeNumber({ min: 0, max: LOWEST }),
    w: wholeNumber({ min: 1, max: COLUMNS }),
    h: wholeNumber({ min: 1, max: TALLEST }),
    followGlobal: z.boolean(),
    key: z.optional(keySchema),
    caption: z.optional(z.string().check(z.maxLength(LIMITS.caption))),
    config: z.unknown(),
  })
  .check(z.refine(({ x, w, type }) => x + w <= COLUMNS && type !== UNREADABLE));

const layoutSchema = z.object({
  format: z.literal(FORMAT),
  widgets: z.array(z.unknown()).check(z.maxLength(LIMITS.widgets)),
});

const laterFormat = z.object({ format: z.number().check(z.gt(FORMAT)) });

/** No character takes more than three bytes, so most layouts need no encoding. */
export const isTooLarge = (layout: string) =>
  layout.length * 3 > LIMITS.layoutBytes &&
  new TextEncoder().encode(layout).length > LIMITS.layoutBytes;

export const writeLayout = (widgets: Widget[]) =>
  JSON.stringify({
    format: FORMAT,
    widgets: widgets.map(widget =>
      widget.type === UNREADABLE ? widget.config : widget,
    ),
  });

/** Trusts nothing in the text. Refuses a layout that cannot be read as a whole. */
export function readLayout(layout: string): Widget[] {
  if (isTooLarge(layout)) {
    throw new Refusal(DAMAGED);
  }
  const stored = fromJson(layoutSchema, layout);
  if (!stored) {
    throw new Refusal(fromJson(laterFormat, layout) ? TOO_NEW : DAMAGED);
  }
  const ids = new Set<string>();
  const widgets = stored.widgets.map(entry => {
    const { data } = widgetSchema.safeParse(entry);
    return data && !ids.has(data.id) && ids.add(data.id) ? data : undefined;
  });
  let bottom = Math.max(0, ...widgets.map(one => (one ? one.y + one.h : 0)));

  function notice(index: number): Widget {
    let id = `${UNREADABLE}-${index}`;
    while (ids.has(id)) {
      id += '+';
    }
    const cell = { x: 0, y: bottom, w: COLUMNS, h: NOTICE_ROWS };
    bottom += NOTICE_ROWS;
    const config = stored?.widgets[index];
    return { id, type: UNREADABLE, ...cell, followGlobal: true, config };
  }
  return widgets.map((widget, index) => widget ?? notice(index));
}

/** Why a dashboard cannot hold these widgets. */
export function contentRefusal({ widgets }: Pick<Content, 'widgets'>) {
  if (widgets.length > LIMITS.widgets) {
    return `A dashboard can hold ${LIMITS.widgets} widgets. Remove one first.`;
  }
  return isTooLarge(writeLayout(widgets))
    ? `A dashboard can hold ${LIMITS.layoutBytes / 1000} KB. Shorten some text or tab first.`
    : undefined;
}
