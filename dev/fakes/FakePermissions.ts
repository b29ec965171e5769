import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
  /** The app sees a change at launch and on its return to the foreground. */
  readonly statuses: Record<PermissionKind, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
    motion: 'granted',
    notifications: 'granted',
    alarm: 'granted',
  };
  /** The user's answer to the next system prompt. */
  promptResult: PermissionStatus = 'granted';
  readonly openedSettingsPages: string[] = [];

  async check(kind: PermissionKind): Promise<PermissionStatus> {
    return this.statuses[kind];
  }

  async request(kind: PermissionKind): Promise<PermissionStatus> {
    if (this.statuses[kind] === 'notAsked') {
      this.statuses[kind] = this.promptResult;
    }
    return this.statuses[kind];
  }

  async openSettings(page: string): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
