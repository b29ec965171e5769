import { z } from 'zod';
import type { MedicalId } from '../domain/medicalId/medicalId';
import type { Keychain } from '../services/Keychain';
import type { Database, RecordsByKey } from './Database';
import {
  MEDICAL_ID_KEYCHAIN_KEY,
  MEDICAL_ID_MARKER_KEY,
  medicalIdSchema,
} from './records/medicalId';

/**
 * The Medical ID's keychain item. On iOS the item survives an uninstall and the
 * database does not, so an item with no marker in the database is removed.
 */
export class MedicalIdRepository {
  constructor(
    private readonly database: Database,
    private readonly keychain: Keychain,
  ) {}

  /** Resolves with null when there is no Medical ID. Rejects when it is unreadable. */
  async read(): Promise<MedicalId | null> {
    if (await this.isMarkerAbsent()) {
      await this.remove();
      return null;
    }
    const json = await this.keychain.readItem(MEDICAL_ID_KEYCHAIN_KEY);
    return json === null ? null : medicalIdSchema.parse(JSON.parse(json));
  }

  async write(medicalId: MedicalId): Promise<void> {
    if (await this.isMarkerAbsent()) {
      await this.database.saveRecordsOrThrow({ [MEDICAL_ID_MARKER_KEY]: true });
    }
    await this.keychain.writeItem(
      MEDICAL_ID_KEYCHAIN_KEY,
      JSON.stringify(medicalId),
    );
  }

  /**
   * Writes a first Medical ID and `records`, or neither. The marker shares the
   * transaction of `records`, so after a kill before it `read` removes the item.
   */
  async writeWithRecords(
    medicalId: MedicalId,
    records: RecordsByKey,
  ): Promise<void> {
    if (!(await this.database.removeRecords([MEDICAL_ID_MARKER_KEY]))) {
      throw new Error(`Removing storage key ${MEDICAL_ID_MARKER_KEY} failed`);
    }
    await this.keychain.writeItem(
      MEDICAL_ID_KEYCHAIN_KEY,
      JSON.stringify(medicalId),
    );
    try {
      await this.database.saveRecordsOrThrow({
        ...records,
        [MEDICAL_ID_MARKER_KEY]: true,
      });
    } catch (error) {
      await this.remove();
      throw error;
    }
  }

  remove(): Promise<void> {
    return this.keychain.removeItem(MEDICAL_ID_KEYCHAIN_KEY);
  }

  private async isMarkerAbsent(): Promise<boolean> {
    const marker = await this.database.readRecord(
      MEDICAL_ID_MARKER_KEY,
      z.literal(true),
    );
    return (
      marker === null &&
      !this.database.unreadableKeys.has(MEDICAL_ID_MARKER_KEY)
    );
  }
}
