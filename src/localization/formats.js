import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

const NEAR_DAY_COUNT = 90;

const dayFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export const formatNumber = new Intl.NumberFormat().format;

export const formatCount = (count, noun, pluralNoun = `${noun}s`) =>
  `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;

export const formatSignedNumber = value => {
  if (value === 0) {
    return formatNumber(value);
  }
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
};

export const countDaysSince = (isoDate, today) =>
  differenceInCalendarDays(parseISO(today), parseISO(isoDate));

/**
 * `isoDate` is a timestamp or a local YYYY-MM-DD date, and `today` a local
 * date. The year is omitted when it is the current one or the date is near.
 */
export const formatDate = (isoDate, today) => {
  const date = parseISO(isoDate);
  const isYearImplied =
    date.getFullYear() === parseISO(today).getFullYear() ||
    Math.abs(countDaysSince(isoDate, today)) <= NEAR_DAY_COUNT;
  return (isYearImplied ? dayFormat : dayAndYearFormat).format(date);
};

export const formatFullDate = isoDate =>
  dayAndYearFormat.format(parseISO(isoDate));
