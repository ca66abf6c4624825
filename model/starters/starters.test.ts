import { STARTERS } from '.';
import { openWidget } from '../openWidget';
import { starterContent } from './content';

const viewpoint = { accidentals: 'sharps', leftHanded: false };

test('there are eight starters', () => {
  expect(STARTERS.size).toBe(8);
});

describe.each([...STARTERS])('%s', (_name, starter) => {
  const { widgets, key } = starterContent(starter);

  test('every setting is read as written, and nothing has a problem', () => {
    for (const widget of widgets) {
      const { kind, config } = openWidget(widget);
      expect(config).toMatchObject(widget.config);
      const fields = kind.fields(config, { ...viewpoint, key });
      expect(fields.filter(field => field.kind === 'problems')).toEqual([]);
    }
  });

  test('its cards fill the grid without a hole', () => {
    const rows = Math.max(...widgets.map(({ y, h }) => y + h));
    expect(widgets.reduce((sum, { w, h }) => sum + w * h, 0)).toBe(12 * rows);
  });
});
