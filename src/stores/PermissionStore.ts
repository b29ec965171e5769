import { observable, reaction, runInAction } from 'mobx';
import {
  PERMISSION_KINDS,
  type PermissionKind,
  type PermissionStatus,
} from '../services/Permissions';
import { logError } from '../utils/logError';
import type { AppStores } from './AppStores';

export class PermissionStore {
  private readonly statuses = observable.map<
    PermissionKind,
    PermissionStatus
  >();

  constructor(
    private readonly stores: Pick<AppStores, 'services' | 'device'>,
  ) {}

  getStatus(kind: PermissionKind): PermissionStatus {
    return this.statuses.get(kind) ?? 'notAsked';
  }

  async load(): Promise<void> {
    const { permissions } = this.stores.services;
    await Promise.all(
      PERMISSION_KINDS.map((kind) =>
        this.updateStatus(kind, permissions.check(kind)),
      ),
    );
  }

  start(): void {
    // A change made in the system settings takes effect on return.
    reaction(
      () => this.stores.device.isForeground,
      (isForeground) => {
        if (isForeground) {
          void this.load();
        }
      },
    );
  }

  /** Shows the system prompt, or the system settings once it has been refused. */
  async requestPermission(kind: PermissionKind): Promise<void> {
    const { permissions } = this.stores.services;
    const status = this.getStatus(kind);
    if (status === 'notAsked') {
      await this.updateStatus(kind, permissions.request(kind));
    } else if (status === 'denied' || status === 'approximate') {
      await this.openSettings(kind);
    }
  }

  async openSettings(page: PermissionKind | 'locationServices'): Promise<void> {
    try {
      await this.stores.services.permissions.openSettings(page);
    } catch (error) {
      logError(`Opening the ${page} settings page`, error);
    }
  }

  private async updateStatus(
    kind: PermissionKind,
    result: Promise<PermissionStatus>,
  ): Promise<void> {
    try {
      const status = await result;
      runInAction(() => this.statuses.set(kind, status));
    } catch (error) {
      logError(`Reading the ${kind} permission`, error);
    }
  }
}
