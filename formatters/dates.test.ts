import {
  formatAge,
  formatDayAndTime,
  formatReleaseDate,
  formatTime,
} from './dates';

describe('formatTime', () => {
  it.each([
    ['2027-01-08T09:05:00Z', '09:05'],
    ['2027-01-07T23:59:00Z', '23:59 on 7 Jan'],
    ['2027-01-09T00:05:00Z', '00:05 on 9 Jan'],
    ['2026-12-31T18:00:00Z', '18:00 on 31 Dec 2026'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatTime(time)).toBe(expected);
  });
});

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-08T00:00:00Z', 'today 00:00'],
    ['2027-01-07T23:59:00Z', 'yesterday 23:59'],
    ['2027-01-09T08:00:00Z', 'tomorrow 08:00'],
    ['2027-01-06T09:05:00Z', '6 Jan, 09:05'],
    ['2026-03-02T09:05:00Z', '2 Mar 2026, 09:05'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatDayAndTime(time)).toBe(expected);
  });
});

describe('formatReleaseDate', () => {
  it.each([
    ['2026-09-18', '18 Sep 2026'],
    ['2026-01-01', '1 Jan 2026'],
    ['2026-09', 'Sep 2026'],
    ['2026', '2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatReleaseDate(date)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-08T14:15:00Z', 'now'],
    ['2027-01-08T14:11:01Z', 'now'],
    ['2027-01-08T13:12:01Z', '59 min'],
    ['2027-01-08T13:12:00Z', '1 h'],
    ['2027-01-07T14:12:00Z', '1 d'],
    ['2027-01-01T14:12:01Z', '6 d'],
    ['2027-01-01T14:12:00Z', '1 Jan'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatAge(time)).toBe(expected);
  });
});
