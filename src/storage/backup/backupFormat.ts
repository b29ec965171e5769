import { z } from 'zod';
import { ANCHOR_COLLECTION } from '../records/anchor';
import { idSchema, timestampSchema } from '../records/fields';
import { MAP_REGION_COLLECTION } from '../records/mapRegion';
import { medicalDetailsSchema } from '../records/medicalId';
import { pointChunkSchema } from '../records/pointChunk';
import { ROUTE_COLLECTION } from '../records/route';
import { settingsSchema } from '../records/settings';
import { SIGHTING_COLLECTION } from '../records/sighting';
import { TRIP_COLLECTION } from '../records/trip';
import { WAYPOINT_COLLECTION } from '../records/waypoint';

export const BACKUP_FORMAT = 'backbearing-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const BACKUP_COLLECTIONS = {
  trip: TRIP_COLLECTION,
  route: ROUTE_COLLECTION,
  waypoint: WAYPOINT_COLLECTION,
  anchor: ANCHOR_COLLECTION,
  sighting: SIGHTING_COLLECTION,
  mapRegion: MAP_REGION_COLLECTION,
};

export type ItemType = keyof typeof BACKUP_COLLECTIONS;
export const ITEM_TYPES = Object.keys(BACKUP_COLLECTIONS) as ItemType[];

/** The settings that describe the user, not this phone or this day. */
export const exportedSettingsSchema = settingsSchema.pick({
  units: true,
  coordOrder: true,
  theme: true,
  strobeOn: true,
  soundOn: true,
  isLeftHanded: true,
});

const base64Schema = z
  .string()
  .refine(
    (text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text),
    'base64 must be padded base64 text',
  );

function createRecordEntrySchema<Type extends string, Value>(
  type: Type,
  record: z.ZodType<Value>,
) {
  return z.object({ type: z.literal(type), record });
}

/** One line of a backup file. docs/storage.md describes their order. */
export const backupEntrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('header'),
    format: z.literal(BACKUP_FORMAT),
    version: z.literal(BACKUP_FORMAT_VERSION),
    createdAt: timestampSchema,
  }),
  createRecordEntrySchema('settings', exportedSettingsSchema),
  createRecordEntrySchema('medicalId', medicalDetailsSchema),
  createRecordEntrySchema('trip', TRIP_COLLECTION.schema),
  createRecordEntrySchema('route', ROUTE_COLLECTION.schema),
  createRecordEntrySchema('waypoint', WAYPOINT_COLLECTION.schema),
  createRecordEntrySchema('anchor', ANCHOR_COLLECTION.schema),
  createRecordEntrySchema('sighting', SIGHTING_COLLECTION.schema),
  createRecordEntrySchema('mapRegion', MAP_REGION_COLLECTION.schema),
  z.object({
    type: z.literal('points'),
    parentKey: z.string(),
    chunkIndex: z.int().nonnegative(),
    chunk: pointChunkSchema,
  }),
  z.object({
    type: z.literal('photo'),
    sightingId: idSchema,
    base64: base64Schema,
  }),
  z.object({ type: z.literal('end'), entryCount: z.int() }),
]);

export type ExportedSettings = z.infer<typeof exportedSettingsSchema>;
export type BackupEntry = z.infer<typeof backupEntrySchema>;
export type ItemEntry = Extract<BackupEntry, { type: ItemType }>;
export type ItemCounts = Record<ItemType, number>;

export function isItemEntry(entry: BackupEntry): entry is ItemEntry {
  return entry.type in BACKUP_COLLECTIONS;
}

export function getItemKey({ type, record }: ItemEntry): string {
  return BACKUP_COLLECTIONS[type].keyPrefix + record.id;
}

/** Counts the storage keys of each collection. */
export function countItems(keys: readonly string[]): ItemCounts {
  return Object.fromEntries(
    ITEM_TYPES.map((type) => {
      const { keyPrefix } = BACKUP_COLLECTIONS[type];
      return [type, keys.filter((key) => key.startsWith(keyPrefix)).length];
    }),
  ) as ItemCounts;
}
