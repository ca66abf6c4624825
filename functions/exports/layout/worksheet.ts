import type { Size } from '../../../drawing/types';
import { inReadingOrder, type Content } from '../../../model/content';
import {
  questionsOf,
  treatmentOf,
  wordsFor,
  type WorksheetOptions,
} from '../../../model/exports';
import { Refusal } from '../../../model/Refusal';
import type { Frame } from '../../../widgets/kind';
import { footer, masthead } from './furniture';
import { paginate } from './pages';
import { rowsOf, type Item } from './rows';
import { titled, type Sheet } from './sheet';
import { stillOf } from './still';

/** A drawing's pixel on paper, so that body text is 10.7 pt. */
export const POINTS_PER_PIXEL = 2 / 3;

const PAPER_POINTS = { a4: [595.28, 841.89], letter: [612, 792] };
const MARGIN = { side: 60, top: 54, bottom: 78 };
const MOST_PAGES = 500;

/** What the class gets, and the answers to its questions under the same numbers. */
function itemsOf(content: Content, options: WorksheetOptions) {
  const { widgets, key } = content;
  const questions = questionsOf(content, options);
  const items: Item[] = [];
  const answers: Item[] = [];
  for (const widget of inReadingOrder(widgets)) {
    const { id, type, caption } = widget;
    const treatment = treatmentOf(id, options.treatments);
    if (treatment.as === 'omitted') {
      continue;
    }
    const { title, detail } = wordsFor(widget, key, options);
    const drawing = (how: Omit<Frame, keyof Size>) => (room: Size) =>
      stillOf(widget, key, options, { ...room, ...how });
    const shown = (number = ''): Item => ({
      type,
      caption,
      heading: type === 'text' ? [] : titled(number + title, detail),
      draw: drawing({ use: 'still', answers: Boolean(number) }),
    });
    const task = questions.get(id);
    if (!task) {
      items.push(shown());
      continue;
    }
    // A title or a caption may name the answer, so both wait for the key.
    const number = `${answers.length + 1}.  `;
    items.push({
      type,
      heading: [
        { text: number, weight: 'bold' },
        { text: treatment.task?.replace(/\s+/g, ' ').trim() || task },
      ],
      draw: drawing({ use: 'question', reversed: treatment.as === 'reversed' }),
    });
    answers.push(shown(number));
  }
  return { items, answers: options.form === 'answered' ? answers : [] };
}

/** A worksheet's pages. The answer key starts a page and a count of its own, so that it can be kept back. */
export function layOutWorksheet(
  content: Content,
  options: WorksheetOptions,
  link?: string,
): Sheet[] {
  const { title } = content;
  const [width, height] = PAPER_POINTS[options.paper].map(
    points => points / POINTS_PER_PIXEL,
  );
  const area = {
    x: MARGIN.side,
    y: MARGIN.top,
    width: width - 2 * MARGIN.side,
    height: height - MARGIN.top - MARGIN.bottom,
  };

  function section(of: Item[], top: { subtitle?: string; link?: string }) {
    const head = masthead({ title, ...top }, area.width);
    const name = top.subtitle ? `${title} · ${top.subtitle}` : title;
    const pages = paginate(rowsOf(of, area.width), area, area.y + head.height);
    pages[0].unshift({ ...area, ...head });
    return pages.map((pictures, index) => {
      const folio = `Page ${index + 1} of ${pages.length}`;
      const foot = footer(name, folio, area.width);
      const corner = { x: area.x, y: area.y + area.height };
      return { width, height, pictures: [...pictures, { ...foot, ...corner }] };
    });
  }

  const { items, answers } = itemsOf(content, options);
  if (items.length === 0) {
    throw new Refusal('Every widget is left out. Put one back to print it.');
  }
  const sheets = [
    ...section(items, { link }),
    ...(answers.length > 0 ? section(answers, { subtitle: 'Answer key' }) : []),
  ];
  if (sheets.length > MOST_PAGES) {
    throw new Refusal(
      `A worksheet can have ${MOST_PAGES} pages, and this one has ${sheets.length}. Leave some widgets out.`,
    );
  }
  return sheets;
}
