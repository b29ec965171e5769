import type { AppStores } from '../AppStores';
import {
  checkAlarm,
  checkBattery,
  checkLocation,
  checkNotifications,
} from './deviceChecks';
import { checkBackByTimer, checkMedicalId } from './emergencyChecks';
import { checkForecast, checkMap, checkSubscription } from './proChecks';
import type { ReadinessCheck } from './ReadinessCheck';

/** Derives the trailhead checklist from observable state, with no side effect. */
export function runReadinessChecks(stores: AppStores): ReadinessCheck[] {
  return [
    { id: 'location', ...checkLocation(stores) },
    { id: 'map', ...checkMap(stores) },
    { id: 'forecast', ...checkForecast(stores) },
    { id: 'notifications', ...checkNotifications(stores) },
    { id: 'alarm', ...checkAlarm(stores) },
    { id: 'checkIn', ...checkBackByTimer(stores) },
    { id: 'medicalId', ...checkMedicalId(stores) },
    { id: 'battery', ...checkBattery(stores) },
    { id: 'subscription', ...checkSubscription(stores) },
  ];
}
