import { getBackByMs } from '../../domain/checkIn/checkIn';
import { formatDeadline } from '../../domain/checkIn/checkInText';
import type { AppStores } from '../AppStores';
import { createRouteRemedy, type CheckResult } from './ReadinessCheck';

export function checkBackByTimer({
  checkIn,
  preferences,
  time,
}: AppStores): CheckResult {
  if (checkIn.running === null) {
    return {
      status: 'failed',
      detail: 'Set a back-by time, and tell someone your plan.',
      remedy: createRouteRemedy('Set', 'CheckIn'),
    };
  }
  const remedy = createRouteRemedy('Open', 'CheckIn');
  const nowMs = time.coarseNowMs;
  const backByMs = getBackByMs(checkIn.running);
  const deadline = formatDeadline(backByMs, nowMs, preferences.formatter);
  if (checkIn.state === 'overdue' || nowMs >= backByMs) {
    return {
      status: 'failed',
      detail: `Your back-by time, ${deadline}, has passed.`,
      remedy,
    };
  }
  if (checkIn.hasSchedulingFailed) {
    return { status: 'failed', detail: 'The alarm could not be set.', remedy };
  }
  return { status: 'passed', detail: `Back by ${deadline}.`, remedy };
}

export function checkMedicalId({ medicalId }: AppStores): CheckResult {
  const remedy = createRouteRemedy('Open', 'MedicalId');
  if (medicalId.status === 'loading') {
    return { status: 'pending', detail: 'Opening your Medical ID.' };
  }
  if (medicalId.status === 'failed') {
    return { status: 'failed', detail: 'It could not be read.', remedy };
  }
  if (medicalId.record === null) {
    return {
      status: 'failed',
      detail: 'Tell rescuers about allergies and who to call.',
      remedy: createRouteRemedy('Add', 'MedicalIdForm'),
    };
  }
  return {
    status: 'passed',
    detail: `Saved, with Lock screen ${medicalId.record.showOnLock ? 'on' : 'off'}.`,
    remedy,
  };
}
