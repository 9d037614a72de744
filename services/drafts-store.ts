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

/** In version 2 a studio had one place. A change to it becomes a change to its first site's. */
function movePlaceToSite({ studio, ...others }: Record<string, Edit<Values>>) {
  if (!studio) return others;
  const { place: before = null, ...base } = studio.base;
  const { place: after, ...edited } = studio.edited;
  const sitesAt = (place: unknown) =>
    after ? { sites: [{ id: 'main', name: '', address: '', arrivalNotes: '', place }] } : {};
  return {
    ...others,
    studio: { base: { ...base, ...sitesAt(before) }, edited: { ...edited, ...sitesAt(after) } },
  };
}

/** By form, the changes that the server does not have yet. */
export const useDrafts = createAccountStore<Record<string, Edit<Values> | undefined>>('drafts', {}, [
  keepChangesOnly,
  movePlaceToSite,
]);
