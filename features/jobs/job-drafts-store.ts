import { useDrafts } from '@/services/drafts-store';

import type { JobForm } from './job.collection';

const NEW_DRAFT_PREFIX = 'job/new/';

export const draftKeyOf = (jobId: string) => `job/${jobId}`;
export const isLocalDraft = (draftKey: string) => draftKey.startsWith(NEW_DRAFT_PREFIX);

/** Keeps a new job that was saved offline under a key of its own, so that the next one starts blank. */
export function keepLocalDraft(jobId: string, values: JobForm) {
  useDrafts.setState({ [NEW_DRAFT_PREFIX + jobId]: { base: {}, edited: { ...values, id: jobId } } });
}

/** New jobs that only this phone has, the latest first. */
export const useLocalDrafts = () =>
  Object.entries(useDrafts())
    .flatMap(([key, draft]) =>
      draft && isLocalDraft(key) ? [{ key, title: String(draft.edited.title ?? '') }] : [],
    )
    .reverse();

export const useHasLocalChanges = (jobId: string) =>
  useDrafts((drafts) => Boolean(drafts[draftKeyOf(jobId)]));
