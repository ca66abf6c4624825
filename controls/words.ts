import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** `counted(1, 'widget')` is "1 widget", and `counted(3, 'copy', 'copies')` "3 copies". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** "just now", "2 minutes ago", "yesterday", "4 Jan" or "4 Jan 2026". */
export function whenText(time: number, now = dayjs()) {
  const then = dayjs(time);
  if (now.diff(then, 'second') < 45) {
    return 'just now';
  }
  if (then.isSame(now, 'day')) {
    return then.from(now);
  }
  if (then.isSame(now.subtract(1, 'day'), 'day')) {
    return 'yesterday';
  }
  return then.format(then.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}
