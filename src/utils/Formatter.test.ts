import { Formatter } from './Formatter';

describe('Formatter', () => {
  it.each([
    ['metric', 999.4, '999 m'],
    ['metric', 999.6, '1.00 km'],
    ['metric', 11_840, '11.8 km'],
    ['metric', 1_234_000, '1,234 km'],
    ['imperial', 30.48, '100 ft'],
    ['imperial', 1609.344, '1.00 mi'],
  ])('formats a %s distance of %d m as %s', (units, distanceM, expected) => {
    expect(new Formatter(units, true).formatDistance(distanceM).text).toBe(
      expected,
    );
  });

  it.each([
    ['metric', -0.2, '0°C'],
    ['metric', -2, '−2°C'],
    ['imperial', 100, '212°F'],
  ])(
    'formats a %s temperature of %d °C as %s',
    (units, temperatureC, expected) => {
      expect(
        new Formatter(units, true).formatTemperature(temperatureC).text,
      ).toBe(expected);
    },
  );

  it.each([
    [true, '19:30'],
    [false, '7:30 PM'],
  ])(
    'formats a time with uses24HourClock %s as %s',
    (uses24HourClock, expected) => {
      const timeMs = Date.parse('2027-10-16T19:30:00-04:00');

      expect(new Formatter('metric', uses24HourClock).formatTime(timeMs)).toBe(
        expected,
      );
    },
  );
});
