import type { SimulatedPhone } from '../SimulatedPhone';
import { createAppControls } from './appControls';
import { createClockControls } from './clockControls';
import type { Control } from './controlElements';
import { createDeviceControls } from './deviceControls';
import { createMapControls } from './mapControls';
import { createNotificationControls } from './notificationControls';
import { createOutputControls } from './outputControls';
import { createPermissionControls } from './permissionControls';
import { createPositionControls } from './positionControls';
import { createProControls } from './proControls';
import { createReplayControls } from './replayControls';
import { createSensorControls } from './sensorControls';
import { createSharingControls } from './sharingControls';
import { createWidgetControls } from './widgetControls';

/** A relaunch replaces `phone.stores`, so a control reads it on each use. */
type ControlFactory = (phone: SimulatedPhone) => Control[];

export const CONTROL_SECTIONS: Record<string, ControlFactory> = {
  App: createAppControls,
  Pro: createProControls,
  Clock: createClockControls,
  Position: createPositionControls,
  'GPX replay': createReplayControls,
  Sensors: createSensorControls,
  Device: createDeviceControls,
  'Light and sound': createOutputControls,
  'Map downloads': createMapControls,
  Permissions: createPermissionControls,
  Notifications: createNotificationControls,
  Widgets: createWidgetControls,
  Sharing: createSharingControls,
};
