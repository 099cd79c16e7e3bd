import { expect, test, vi } from 'vitest';
import { addDays, dayAndTimeIn, dayIn, daysBetween, financialYearOf, isTimeZone, startOfDay } from './calendar';

test.each([
  ['Europe/Berlin', '2030-12-31T22:59:59.999Z', '2030-12-31'],
  ['Europe/Berlin', '2030-12-31T23:00:00Z', '2031-01-01'],
  ['Europe/Berlin', '2030-06-30T22:00:00Z', '2030-07-01'],
  ['Asia/Kathmandu', '2030-06-30T18:14:00Z', '2030-06-30'],
  ['Asia/Kathmandu', '2030-06-30T18:15:00Z', '2030-07-01'],
  ['Pacific/Kiritimati', '2030-06-30T10:30:00Z', '2030-07-01'],
  ['Pacific/Pago_Pago', '2030-06-30T10:30:00Z', '2030-06-29'],
])('in %s, %s falls on %s', (timeZone, instant, day) => {
  expect(dayIn(timeZone, Date.parse(instant))).toBe(day);
});

test.each([
  ['Europe/Berlin', '2031-03-30', '2031-03-29T23:00:00Z'],
  ['Europe/Berlin', '2031-03-31', '2031-03-30T22:00:00Z'],
  ['America/Santiago', '2022-09-11', '2022-09-11T04:00:00Z'],
  ['Asia/Kathmandu', '2030-07-01', '2030-06-30T18:15:00Z'],
  ['Pacific/Kiritimati', '2030-07-01', '2030-06-30T10:00:00Z'],
  ['Etc/GMT+12', '2030-07-01', '2030-07-01T12:00:00Z'],
])('in %s, %s starts at %s', (timeZone, day, instant) => {
  expect(startOfDay(timeZone, day)).toBe(Date.parse(instant));
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2100-02-28', 1, '2100-03-01'],
  ['2030-03-30', 2, '2030-04-01'],
  ['2030-10-26', 2, '2030-10-28'],
  ['2031-01-01', -1, '2030-12-31'],
])('%s and %i days is %s', (from, days, to) => {
  expect(addDays(from, days)).toBe(to);
  expect(daysBetween(from, to)).toBe(days);
});

test('a financial year is named after the year in which it starts', () => {
  expect(financialYearOf('2030-03-31', 4)).toBe(2029);
  expect(financialYearOf('2030-04-01', 4)).toBe(2030);
  expect(financialYearOf('2030-01-01', 1)).toBe(2030);
});

test('only real time zones pass', () => {
  expect(['UTC', 'America/Sao_Paulo', 'Berlin', ''].map(isTimeZone)).toEqual([true, true, false, false]);
});

test.each([
  ['Europe/Berlin', '2030-12-31T23:05:00Z', '2031-01-01 00:05'],
  ['Europe/Berlin', '2030-06-30T12:05:00Z', '2030-06-30 14:05'],
  ['America/St_Johns', '2030-01-01T02:00:00Z', '2029-12-31 22:30'],
])('in %s, %s is %s', (timeZone, instant, shown) => {
  expect(dayAndTimeIn(timeZone, Date.parse(instant))).toBe(shown);
});

test.each([
  ['Asia/Saigon', 'its newer name', '2030-07-01 05:00'],
  ['Asia/Kolkata', 'its older name', '2030-07-01 03:30'],
  ['Europe/Kyiv', 'its older name', '2030-07-01 01:00'],
  ['America/Ciudad_Juarez', 'the phone’s own zone', '2030-06-30 17:00'],
])('a phone in Chicago that refuses %s goes by %s', (refused, _, shown) => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, { timeZone = 'America/Chicago', ...fields }) {
    if (timeZone === refused) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, { ...fields, timeZone });
  });
  const instant = Date.parse('2030-06-30T22:00:00Z');
  expect(isTimeZone(refused)).toBe(false);
  expect(dayAndTimeIn(refused, instant)).toBe(shown);
  expect(dayIn(refused, instant)).toBe(shown.slice(0, 10));
});
