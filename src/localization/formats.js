import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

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

/**
 * `isoDate` is a timestamp or a local YYYY-MM-DD date, and `today` a local
 * date. The year is shown only when it is not the current one.
 */
export const formatDate = (isoDate, today) => {
  const date = parseISO(isoDate);
  const isCurrentYear = date.getFullYear() === parseISO(today).getFullYear();
  return (isCurrentYear ? dayFormat : dayAndYearFormat).format(date);
};

export const countDaysSince = (isoDate, today) =>
  differenceInCalendarDays(parseISO(today), parseISO(isoDate));

export const formatFullDate = isoDate =>
  dayAndYearFormat.format(parseISO(isoDate));
