import { extractText } from 'unpdf';
import { placeSeeds } from '../model/grid';
import { WIDGET_TYPES } from '../widgets';

const VIEWPOINT = { accidentals: 'sharps', leftHanded: false };

export const HANDOUT = {
  ...VIEWPOINT,
  kind: 'pdf',
  form: 'handout',
  paper: 'a4',
  withLink: true,
  treatments: [],
};

export const SCREENSHOT = {
  ...VIEWPOINT,
  kind: 'png',
  theme: 'dark',
  width: 1360,
};

const CONFIGS = {
  tab: {
    text: 'e|-17-19-|\nB|-------|\nG|-------|\nD|-------|\nA|-------|\nE|-------|',
  },
  text: { text: 'Practise **slowly** every day.' },
  video: { link: 'https://youtu.be/aB3_dE-6gH9' },
};

export const ONE_OF_EACH = WIDGET_TYPES.map(type => ({
  type,
  config: CONFIGS[type],
}));

/** A dashboard in E major, whose widgets are w0, w1 and so on. */
export function lesson(seeds, title = 'Week 3') {
  let count = 0;
  const widgets = placeSeeds([], seeds, () => `w${count++}`);
  return { title, key: { root: 'E', scale: 'major' }, widgets };
}

/** Each page's text, as PDF.js reads it, with single spaces. */
export async function pagesOf(bytes) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
}
