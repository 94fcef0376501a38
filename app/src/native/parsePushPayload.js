import { IdSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

const PushPayloadSchema = v.variant('type', [
  v.object({ type: v.literal('call'), roomId: IdSchema }),
  v.object({ type: v.literal('message') }),
]);

/** @returns {import('../services/adapters').PushPayload | null} `null` if `data` is not one. */
export function parsePushPayload(data) {
  const result = v.safeParse(PushPayloadSchema, data);
  return result.success ? result.output : null;
}
