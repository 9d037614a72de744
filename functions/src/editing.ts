import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { DocumentSpec } from '@/services/collection.logic';
import { Refusal } from '@/services/failure.logic';
import { rowOf } from '@/services/row.logic';

import { refOf } from './database';
import { parseRow, rowOfSnapshot } from './reading';

/** An edit is applied to `raw`, which still has what this build does not know. An unreadable document is refused. */
export async function readForEdit<Item>(transaction: Transaction, spec: DocumentSpec<Item>) {
  const snapshot = await transaction.get(refOf(spec));
  const raw = snapshot.data() ?? {};
  return {
    raw,
    stored: parseRow(spec.schema, rowOfSnapshot(snapshot)),
    /** The document as it would be read with these fields changed. */
    preview: (fields: object) => requireValid(spec.schema, rowOf(spec.id, { ...raw, ...fields })),
    save: (fields: object) => void transaction.set(snapshot.ref, { ...raw, ...fields }),
  };
}

/** Each phone checks its own form, so a merged one that is not valid comes of two edits that disagree. */
export function requireValid<Values>(schema: z.ZodType<Values>, merged: unknown) {
  const parsed = schema.safeParse(merged);
  if (!parsed.success) throw new Refusal('editConflict');
  return parsed.data;
}
