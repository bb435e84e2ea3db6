import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from './text.js';

/** Formats the local calendar day of `date` as YYYY-MM-DD, which carries no time zone. */
export const formatIsoDate = (date) => format(date, 'yyyy-MM-dd');

/** Accepts a timestamp or YYYY-MM-DD. Unlike `new Date`, it reads the latter as a local day. */
export const parseIsoDate = parseISO;

export const formatDate = (isoDate) => format(parseISO(isoDate), 'MMM d, yyyy');
export const formatLongDate = (isoDate) => format(parseISO(isoDate), 'MMMM d, yyyy');
export const formatMonthDay = (isoDate) => format(parseISO(isoDate), 'MMMM d');
export const formatDateTime = (timestamp) => format(parseISO(timestamp), "MMM d, yyyy 'at' h:mm a");

/** Converts to epoch milliseconds; a missing timestamp sorts before every other. */
export const parseTimestamp = (timestamp) => (timestamp ? Date.parse(timestamp) : -Infinity);

export const isLater = (timestamp, other) => parseTimestamp(timestamp) > parseTimestamp(other);

/** Returns a timestamp later than `previous`, even if this phone's clock is behind it. */
export function createLaterTimestamp(previous, nowMs = Date.now()) {
  return new Date(Math.max(nowMs, parseTimestamp(previous) + 1)).toISOString();
}

export function formatInterval(isoDate, otherIsoDate) {
  const dayCount = Math.abs(differenceInCalendarDays(parseISO(isoDate), parseISO(otherIsoDate)));
  if (dayCount === 0) return 'Same day';
  if (dayCount < 7) return `${formatCount(dayCount, 'day')} apart`;
  return `${formatCount(Math.round(dayCount / 7), 'week')} apart`;
}
