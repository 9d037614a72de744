import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** A trigger's options for every document of a collection. Failures are retried, so each must be safe to repeat. */
export const everyDocumentOf = <Path extends string>(collection: { path: Path }) => ({
  document: `${collection.path}/{id}` as const,
  retry: true,
  timeoutSeconds: 300,
});

export const changed = (
  change: { before?: DocumentSnapshot; after?: DocumentSnapshot } | undefined,
  ...fields: string[]
) => fields.some((field) => !isDeepStrictEqual(change?.before?.get(field), change?.after?.get(field)));
