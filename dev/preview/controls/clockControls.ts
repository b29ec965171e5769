import dayjs from 'dayjs';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../../src/utils/timeConstants';
import type { SimulatedPhone } from '../SimulatedPhone';
import { createButton, createReadout, type Control } from './controlElements';

export function createClockControls({
  services: { clock },
}: SimulatedPhone): Control[] {
  return [
    createReadout('Time', () =>
      dayjs(clock.getNowMs()).format('ddd D MMM YYYY, HH:mm:ss'),
    ),
    createButton('+1 min', () => clock.skipBy(MS_PER_MINUTE)),
    createButton('+10 min', () => clock.skipBy(10 * MS_PER_MINUTE)),
    createButton('+1 h', () => clock.skipBy(MS_PER_HOUR)),
    createButton('+1 d', () => clock.skipBy(MS_PER_DAY)),
    createButton('Tomorrow 08:00', () => {
      const now = dayjs(clock.getNowMs());
      return clock.skipBy(now.add(1, 'day').hour(8).startOf('hour').diff(now));
    }),
  ];
}
