import * as z from 'zod/mini';
import type { Key } from '../theory/types';
import { oneOf, wholeNumber } from '../widgets/fields';
import {
  inReadingOrder,
  keyOf,
  type Content,
  type Viewpoint,
  type Widget,
} from './content';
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

/** How a task names a chord: "the G7 chord", "G7 over C major". */
const CHORD_IN_TASK = /(?:the )?([A-G]\S*)(?: chord|(?= over ))/;

/**
 * The generated task of each widget that is asked, by its id, in reading order.
 * A chord that is another question's answer goes by that question's number.
 */
export function questionsOf(
  { widgets, key }: Content,
  options: WorksheetOptions,
) {
  const asked = inReadingOrder(widgets).flatMap(widget => {
    const { as } = treatmentOf(widget.id, options.treatments);
    const { title, tasks } = wordsFor(widget, key, options);
    const task = (as === 'question' || as === 'reversed') && tasks[as];
    const isChord =
      widget.type === 'guitarChord' || widget.type === 'pianoChord';
    const answer = isChord && as === 'question' ? title : undefined;
    return task && options.form !== 'handout'
      ? { id: widget.id, task, answer }
      : [];
  });
  function hide(words: string, chord: string) {
    const number = asked.findIndex(({ answer }) => answer === chord) + 1;
    return number ? `the chord in question ${number}` : words;
  }
  return new Map(
    asked.map(({ id, task }) => [id, task.replace(CHORD_IN_TASK, hide)]),
  );
}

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
