import { TENNESSEE } from '../../../test/support/positions';
import { Formatter } from '../../utils/Formatter';
import { computeDaylight } from '../astronomy/daylight';
import { describeDaylightMargin } from './describeDaylightMargin';

const ANTARCTICA = { lat: -85, lon: 0 };

function describeWalk(position, startTime, arrivalTime) {
  const parseTimeMs = (time) => Date.parse(`2027-10-16T${time}:00-04:00`);
  return describeDaylightMargin(
    computeDaylight(position, parseTimeMs(startTime)),
    parseTimeMs(arrivalTime),
    new Formatter('metric', true),
  );
}

describe('describeDaylightMargin', () => {
  // On 16 October 2027 the sun rises at 07:44 and sets at 18:59, and it is dark at 19:25.
  it.each([
    ['16:00', '17:30', 'day', /1 h 29 min before sunset/],
    ['16:00', '19:10', 'twilight', /15 min before dark/],
    ['16:00', '20:00', 'night', /34 min after dark/],
    ['19:05', '19:15', 'twilight', /10 min before dark/],
    ['07:30', '09:00', 'day', /before sunset/],
    ['22:00', '23:00', 'night', /Walking in the dark/],
  ])(
    'rates a walk from %s to %s as %s',
    (startTime, arrivalTime, light, titlePattern) => {
      expect(describeWalk(TENNESSEE, startTime, arrivalTime)).toMatchObject({
        light,
        title: expect.stringMatching(titlePattern),
      });
    },
  );

  it('reports no limit in polar day', () => {
    expect(describeWalk(ANTARCTICA, '16:00', '23:00').title).toBe(
      'Light all the way',
    );
  });
});
