import type { ParameterlessRouteName } from '../../navigation/routes';
import type { PermissionKind } from '../../services/Permissions';

export type CheckStatus =
  | 'passed'
  | 'failed'
  /** The result is not known yet. */
  | 'pending'
  /** Does not apply to this user or phone, and is not counted. */
  | 'skipped';

/** The action that resolves a check. */
export type Remedy = { label: string } & (
  | { type: 'openRoute'; route: ParameterlessRouteName }
  | { type: 'requestPermission'; permission: PermissionKind }
  | { type: 'enableLocationServices' }
  | { type: 'fixAlarmAudibility' }
);

export interface CheckResult {
  status: CheckStatus;
  detail: string;
  remedy?: Remedy;
}

export type CheckId =
  | 'location'
  | 'map'
  | 'forecast'
  | 'notifications'
  | 'alarm'
  | 'checkIn'
  | 'medicalId'
  | 'battery'
  | 'subscription';

export interface ReadinessCheck extends CheckResult {
  id: CheckId;
}

export function createRouteRemedy(
  label: string,
  route: ParameterlessRouteName,
): Remedy {
  return { type: 'openRoute', label, route };
}
