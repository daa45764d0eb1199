import {
  formatAge,
  formatDayAndTime,
  formatReleaseDate,
  formatTime,
} from './dates';

describe('formatTime', () => {
  it.each([
    ['2027-01-08T09:05:00Z', '09:05'],
    ['2027-01-07T23:59:00Z', '23:59 on 7\u00a0Jan'],
    ['2027-01-09T00:05:00Z', '00:05 on 9\u00a0Jan'],
    ['2026-12-31T18:00:00Z', '18:00 on 31\u00a0Dec\u00a02026'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatTime(time)).toBe(expected);
  });
});

describe('formatDayAndTime', () => {
  it.each([
    ['2027-01-08T00:00:00Z', 'today\u00a000:00'],
    ['2027-01-07T23:59:00Z', 'yesterday\u00a023:59'],
    ['2027-01-09T08:00:00Z', 'tomorrow\u00a008:00'],
    ['2027-01-06T09:05:00Z', '6\u00a0Jan, 09:05'],
    ['2026-03-02T09:05:00Z', '2\u00a0Mar\u00a02026, 09:05'],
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
    ['2027-01-01T14:12:00Z', '1\u00a0Jan'],
  ])('formats %s as %s', (time, expected) => {
    expect(formatAge(time)).toBe(expected);
  });
});
