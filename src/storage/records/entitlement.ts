import { z } from 'zod';
import type { Entitlement } from '../../domain/entitlement/entitlement';
import type { RecordDefinition } from '../RecordRepository';
import { timestampSchema } from './fields';

export const ENTITLEMENT_RECORD: RecordDefinition<Entitlement> = {
  key: 'entitlement',
  schema: z.object({
    isPro: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: timestampSchema.nullable(),
    lastVerifiedAt: timestampSchema,
    willRenew: z.boolean().optional(),
  }),
};
