import * as z from 'zod/mini';
import type { Key } from '../theory/types';
import { oneOf, wholeNumber } from '../widgets/fields';
import { keyOf, type Viewpoint, type Widget } from './content';
import { LIMITS } from './limits';
import { openWidget } from './openWidget';
import { prefsSchema } from './prefs';

export const FORMS = {
  handout: 'Handout',
  questions: 'Questions',
  answered: 'Questions with answer key',
};

export const PAPERS = { a4: 'A4', letter: 'Letter' };

export const MEDIA_TYPES = { pdf: 'application/pdf', png: 'image/png' };

/** The screens that an image can be laid out for. */
export const SCREEN_WIDTHS = { min: 320, usual: 1360, max: 1920 };

const viewpointSchema = z.pick(prefsSchema, {
  accidentals: true,
  leftHanded: true,
});

/** What a worksheet makes of one widget. A handout shows whatever is not left out. */
const treatmentSchema = z.object({
  id: z.string(),
  as: z.enum(['question', 'reversed', 'shown', 'omitted']),
  /** The teacher's own words for the task. */
  task: z.optional(z.string().check(z.maxLength(LIMITS.caption))),
});

const worksheetSchema = z.extend(viewpointSchema, {
  kind: z.literal('pdf'),
  form: oneOf(FORMS),
  paper: oneOf(PAPERS),
  /** Whether a shared lesson's QR code is printed. */
  withLink: z.boolean(),
  /** A widget that has none is a question if it can be. */
  treatments: z.array(treatmentSchema).check(z.maxLength(LIMITS.widgets)),
});

const screenshotSchema = z.extend(viewpointSchema, {
  kind: z.literal('png'),
  theme: prefsSchema.shape.theme,
  width: wholeNumber(SCREEN_WIDTHS),
  /** Without it, the whole dashboard. */
  widgetId: z.optional(z.string()),
});

export const exportOptionsSchema = z.union([worksheetSchema, screenshotSchema]);

export type WorksheetOptions = z.infer<typeof worksheetSchema>;
export type Treatment = z.infer<typeof treatmentSchema>;
export type ScreenshotOptions = z.infer<typeof screenshotSchema>;
export type ExportOptions = WorksheetOptions | ScreenshotOptions;

export const treatmentOf = (id: string, all: Treatment[]): Treatment =>
  all.find(one => one.id === id) ?? { id, as: 'question' };

/** A widget's heading, and the tasks that it can be printed with. */
export function wordsFor(widget: Widget, globalKey: Key, viewpoint: Viewpoint) {
  const { kind, config = {} } = openWidget(widget) ?? {};
  const scene = { ...viewpoint, key: keyOf(widget, globalKey) };
  return {
    title: 'Unknown widget',
    ...kind?.heading(config, scene),
    tasks: {
      question: kind?.task?.(config, scene),
      reversed: kind?.reverseTask?.(config, scene),
    },
  };
}

/** The widget's own words for what a treatment asks, if it asks anything. */
export const taskOf = (
  { as }: Treatment,
  tasks: Partial<Record<Treatment['as'], string>>,
) => tasks[as];

const LETTER_REGION = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** `paperFor('fr-CA')` is `letter`. */
export const paperFor = (locale: string) =>
  LETTER_REGION.test(locale) ? 'letter' : 'a4';

/** At four bytes each, these stay within the 255 that file systems allow. */
const NAME_CHARACTERS = 60;

/** A name that every file system takes: `fileName('ii/V: "jazz"', 'pdf')` is `ii V jazz.pdf`. */
export function fileName(title: string, kind: ExportOptions['kind']) {
  const plain = title.replace(/[\\/:*?"<>|\s\p{Cc}\p{Cf}\p{Cs}]+/gu, ' ');
  const stem = [...plain]
    .slice(0, NAME_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Dashboard'}.${kind}`;
}
