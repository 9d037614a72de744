import type { Edit } from '@/utils/edits';

import { createAccountStore } from './account-storage';

type Values = Record<string, unknown>;

/** Version 1 held each form whole, and the résumé's included the visibility switch, which now acts alone. */
function keepChangesOnly(forms: Record<string, Values>) {
  const drafts: Record<string, Edit<Values>> = {};
  for (const [key, { visible, ...edited }] of Object.entries(forms)) {
    drafts[key] = { base: {}, edited };
    if (visible === false) drafts.visibility = { base: {}, edited: { visible } };
  }
  return drafts;
}

/** By form, the changes that the server does not have yet. */
export const useDrafts = createAccountStore<Record<string, Edit<Values> | undefined>>('drafts', {}, [
  keepChangesOnly,
]);
