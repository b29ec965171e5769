import dayjs from 'dayjs';
import type { SimulatedPhone } from '../SimulatedPhone';
import { createReadout, type Control } from './controlElements';

function formatTime(timeMs: number): string {
  return dayjs(timeMs).format('ddd HH:mm:ss');
}

export function createWidgetControls({ services }: SimulatedPhone): Control[] {
  const { snapshot } = services.widgets;
  return [
    createReadout('Check-in widget', () => {
      const { checkIn } = snapshot;
      return (
        checkIn &&
        `Back by ${formatTime(checkIn.backByMs)}\nOverdue ${formatTime(checkIn.overdueAtMs)}`
      );
    }),
    createReadout('Position widget', () => {
      const { position } = snapshot;
      return (
        position &&
        `${position.formatName} ${position.coordinate}\n${position.accuracy}, ${formatTime(position.fixTimeMs)}`
      );
    }),
    createReadout('Medical ID widget', () => {
      const { medicalId } = snapshot;
      return medicalId && [medicalId.title, ...medicalId.lines].join('\n');
    }),
  ];
}
