import fc from 'fast-check';
import { readVideoLink, sourceOf } from './link';

const ID = 'aB3_dE-6gH9';

test.each([
  [`https://www.youtube.com/watch?v=${ID}`, ''],
  [` HTTPS://YouTube.com/watch?feature=share&v=${ID}&list=PL1\n`, ''],
  [`https://m.youtube.com/watch?v=${ID}&t=1m35s`, '?t=95'],
  [`https://music.youtube.com/watch?v=${ID}#t=1h2s`, '?t=3602'],
  [`https://youtu.be/${ID}?si=tracker&t=95`, '?t=95'],
  [`https://youtu.be/${ID}?t=soon`, ''],
  [`https://youtube.com/shorts/${ID}?si=tracker`, ''],
  [`https://www.youtube.com/live/${ID}/`, ''],
  [`https://www.youtube.com/embed/${ID}?start=95`, '?t=95'],
  [`https://www.youtube-nocookie.com/embed/${ID}`, ''],
])('%s is a YouTube video', (link, time) => {
  expect(readVideoLink(link).page).toBe(`https://youtu.be/${ID}${time}`);
});

test.each([
  ['https://vimeo.com/1234', ''],
  ['https://vimeo.com/channels/guitar/1234?share=copy#t=1m35s', '#t=95s'],
  ['https://vimeo.com/1234/abcdef0123', '&h=abcdef0123'],
  ['https://player.vimeo.com/video/1234?h=abcdef0123', '&h=abcdef0123'],
])('%s is a Vimeo video', (link, rest) => {
  expect(readVideoLink(link).embed).toBe(
    `https://player.vimeo.com/video/1234?autoplay=1&dnt=1${rest}`,
  );
});

test.each([
  `http://youtu.be/${ID}`,
  `youtu.be/${ID}`,
  `https://youtube.com.example.com/watch?v=${ID}`,
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com@example.com/watch?v=${ID}`,
  `https://example.com/youtu.be/${ID}`,
  `https://example.com\\.youtube.com/watch?v=${ID}`,
  `https://y\u043Eutube.com/watch?v=${ID}`,
  `https://youtu.be:8443/${ID}`,
  `https://youtu.be/${ID}x`,
  'https://www.youtube.com/embed/videoseries?list=PL1',
  'https://www.youtube.com/@teacher',
  'https://vimeo.com/teacher',
])('%s is unsupported', link => {
  expect(readVideoLink(link)).toBeUndefined();
});

test('a start time is shown as on a clock', () => {
  expect(
    [0, 5, 95, 600, 3602].map(start => sourceOf({ host: 'Vimeo', start })),
  ).toEqual([
    'Vimeo',
    'Vimeo, from 0:05',
    'Vimeo, from 1:35',
    'Vimeo, from 10:00',
    'Vimeo, from 1:00:02',
  ]);
});

test('whatever is added to a link, only a player’s own address comes out', () => {
  const stem = fc.constantFrom(
    '',
    'https://',
    `https://youtu.be/${ID}`,
    `https://youtube.com/watch?v=${ID}`,
    'https://vimeo.com/1',
  );
  const scrap = fc.oneof(
    fc.constantFrom('?', '&t=', '#t=', '&h=', '/', '95', '"><'),
    fc.string({ unit: 'binary' }),
  );
  const links = fc.sample(fc.tuple(stem, fc.array(scrap)), {
    seed: 4,
    numRuns: 2000,
  });
  const videos = links.flatMap(
    parts => readVideoLink(parts.flat().join('')) ?? [],
  );
  expect(videos.length).toBeGreaterThan(100);
  for (const video of videos) {
    expect(video.embed).toMatch(
      /^https:\/\/(www\.youtube-nocookie\.com\/embed|player\.vimeo\.com\/video)\/[\w-]+\?[\w=&#]+$/,
    );
    expect(readVideoLink(video.page)).toEqual(video);
  }
});
