import dayjs from 'dayjs';
import type { SimulatedPhone } from '../SimulatedPhone';
import { createReadout, type Control } from './controlElements';

function formatSchedule(timesMs: number[]): string | null {
  return timesMs.length === 0
    ? null
    : `${timesMs.length}, from ${dayjs(timesMs[0]).format('ddd HH:mm')}`;
}

export function createNotificationControls(phone: SimulatedPhone): Control[] {
  const { notifications, systemAlarms } = phone.services;
  return [
    createReadout('Displayed notifications', () =>
      notifications.displayed
        .toReversed()
        .map(({ title, body }) => `${title}\n${body}`)
        .join('\n\n'),
    ),
    createReadout('Scheduled notifications', () =>
      formatSchedule(notifications.scheduled.map(({ timeMs }) => timeMs)),
    ),
    createReadout('AlarmKit alarms', () =>
      formatSchedule(systemAlarms.timesMs),
    ),
  ];
}
