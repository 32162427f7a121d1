import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { timeZoneSchema, toInstant, toLocalTime } from './time-zones';

it.each([
  ['2027-03-28T16:00Z', 'Europe/Istanbul', '2027-03-28T19:00'],
  ['2027-03-28T16:00Z', 'Europe/Berlin', '2027-03-28T18:00'],
  ['2027-03-27T16:00Z', 'Europe/Berlin', '2027-03-27T17:00'],
  ['2027-03-27T20:00Z', 'Asia/Baku', '2027-03-28T00:00'],
])('converts %s to the wall-clock time of %s', (instant, timeZone, expectedTime) => {
  expect(toLocalTime(new Date(instant), timeZone)).toBe(expectedTime);
});

describe('toInstant', () => {
  it('returns null for a time that daylight saving skips', () => {
    expect(toInstant('2027-03-28T02:30', 'Europe/Berlin')).toBeNull();
  });

  it('returns the first occurrence of a time that daylight saving repeats', () => {
    expect(toInstant('2027-10-31T02:30', 'Europe/Berlin')).toEqual(new Date('2027-10-31T00:30Z'));
  });

  it('inverts toLocalTime', () => {
    const instants = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const property = fc.property(instants, timeZones, (instant, timeZone) => {
      const localTime = toLocalTime(instant, timeZone);
      expect(toLocalTime(toInstant(localTime, timeZone), timeZone)).toBe(localTime);
    });
    fc.assert(property, { seed: 6 });
  });
});

describe('timeZoneSchema', () => {
  it('corrects spaces and letter case', () => {
    expect(timeZoneSchema.parse(' europe/berlin ')).toBe('Europe/Berlin');
  });

  it.each(['Berlin', '', 'Europe/\0'])('refuses %j', (name) => {
    expect(timeZoneSchema.safeParse(name).success).toBe(false);
  });
});
