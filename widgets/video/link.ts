export const UNSUPPORTED = 'Unsupported video link';

/** Both addresses are rebuilt from the id, so nothing else of a link is ever loaded or printed. */
export interface Video {
  host: 'YouTube' | 'Vimeo';
  /** In seconds. */
  start: number;
  /** The player alone, which starts at once. */
  embed: string;
  /** Its page at the host. */
  page: string;
}

const LINK = /^https:\/\/(?:www\.)?([a-z.-]+)(\/[^?#\s]*)([?#]\S*)?$/i;
const YOUTUBE =
  /^(?:youtu\.be|(?:m\.|music\.)?youtube\.com\/(?:shorts|embed|live|v)|youtube-nocookie\.com\/embed)\/([^/]+)\/?$/;
const YOUTUBE_WATCH = /^(?:m\.|music\.)?youtube\.com\/watch\/?$/;
/** Two pages of YouTube's own have names as long as an id. */
const YOUTUBE_ID = /^(?!videoseries|live_stream)[\w-]{11}$/;
const VIMEO =
  /^(?:player\.vimeo\.com\/video|vimeo\.com(?:\/channels\/[\w-]+|\/(?:groups|showcase|album)\/[\w-]+\/videos?)?)\/(\d{1,12})(?:\/([\da-f]{6,20}))?\/?$/;

/** `95`, `95s` and `1m35s` are all 95. */
function secondsOf(time = '') {
  const [, hours = 0, minutes = 0, seconds = 0] =
    /^(?:(\d{1,2})h)?(?:(\d{1,4})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/i.exec(time) ??
    [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

const youTube = (id: string, start: number): Video => ({
  host: 'YouTube',
  start,
  embed: `https://www.youtube-nocookie.com/embed/${id}?autoplay=1&playsinline=1&rel=0${start ? `&start=${start}` : ''}`,
  page: `https://youtu.be/${id}${start ? `?t=${start}` : ''}`,
});

/** An unlisted video plays only with its `hash`. */
function vimeo(id: string, start: number, hash?: string): Video {
  const time = start ? `#t=${start}s` : '';
  return {
    host: 'Vimeo',
    start,
    embed: `https://player.vimeo.com/video/${id}?autoplay=1&dnt=1${hash ? `&h=${hash}` : ''}${time}`,
    page: `https://vimeo.com/${id}${hash ? `/${hash}` : ''}${time}`,
  };
}

/** The video behind an https link to YouTube or Vimeo. */
export function readVideoLink(link: string): Video | undefined {
  const [, host = '', path = '', query = ''] = LINK.exec(link.trim()) ?? [];
  const place = host.toLowerCase() + path;
  const valueOf = (name: string, value = '[^&#]*') =>
    new RegExp(`[?&#](?:amp;)?${name}=(${value})(?=[?&#]|$)`).exec(query)?.[1];
  const start = secondsOf(valueOf('(?:t|start)'));

  const id = YOUTUBE_WATCH.test(place)
    ? valueOf('v', '[\\w-]*')
    : YOUTUBE.exec(place)?.[1];
  if (id && YOUTUBE_ID.test(id)) {
    return youTube(id, start);
  }
  const [, number, hash = valueOf('h', '[\\da-f]{6,20}')] =
    VIMEO.exec(place) ?? [];
  return number ? vimeo(number, start, hash) : undefined;
}

/** "YouTube", or "YouTube, from 1:35". */
export function sourceOf({ host, start }: Video) {
  const clock = [
    Math.floor(start / 3600),
    Math.floor(start / 60) % 60,
    start % 60,
  ]
    .map(part => String(part).padStart(2, '0'))
    .join(':')
    .replace(/^(?:00:)?0?/, '');
  return start ? `${host}, from ${clock}` : host;
}
