import moment, { type MomentInput } from 'moment';
import { preventLineBreaks } from './text';

/** "14:05" */
export function formatClockTime(time: MomentInput): string {
  return moment(time).format('HH:mm');
}

/** "6 Jan", with the year when it is not the current one. */
export function formatDay(time: MomentInput): string {
  const format = moment().isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY';
  return preventLineBreaks(moment(time).format(format));
}

/** "14:05" for today, otherwise "14:05 on 6 Jan". */
export function formatTime(time: MomentInput): string {
  const clockTime = formatClockTime(time);
  return moment().isSame(time, 'day')
    ? clockTime
    : `${clockTime} on ${formatDay(time)}`;
}

/** "today 14:05", "yesterday 14:05" or "6 Jan, 14:05". */
export function formatDayAndTime(time: MomentInput): string {
  const otherDayFormat = `[${formatDay(time)}], HH:mm`;
  return moment(time).calendar({
    sameDay: preventLineBreaks('[today] HH:mm'),
    lastDay: preventLineBreaks('[yesterday] HH:mm'),
    nextDay: preventLineBreaks('[tomorrow] HH:mm'),
    lastWeek: otherDayFormat,
    nextWeek: otherDayFormat,
    sameElse: otherDayFormat,
  });
}

const RELEASE_DATE_FORMATS = ['YYYY', 'MMM YYYY', 'D MMM YYYY'];

/** Formats a calendar date at its own precision. It is parsed as local time, so it never shifts. */
export function formatReleaseDate(date: string): string {
  return moment(date, 'YYYY-MM-DD').format(
    RELEASE_DATE_FORMATS[date.split('-').length - 1],
  );
}

const DAYS_PER_WEEK = 7;

/** "now", "12 min", "5 h" or "2 d", and the day after a week. */
export function formatAge(time: MomentInput): string {
  const now = moment();
  const dayCount = now.diff(time, 'days');
  const hourCount = now.diff(time, 'hours');
  const minuteCount = now.diff(time, 'minutes');
  if (dayCount >= DAYS_PER_WEEK) {
    return formatDay(time);
  }
  if (dayCount > 0) {
    return `${dayCount} d`;
  }
  if (hourCount > 0) {
    return `${hourCount} h`;
  }
  return minuteCount > 0 ? `${minuteCount} min` : 'now';
}
