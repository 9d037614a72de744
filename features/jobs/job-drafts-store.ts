import { useShallow } from 'zustand/react/shallow';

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
export function useLocalDrafts() {
  // Only the titles are watched, so that typing in a form does not redraw the list behind it.
  const titles = useDrafts(
    useShallow((drafts) => {
      const local = Object.entries(drafts).filter(([key, draft]) => draft && isLocalDraft(key));
      return Object.fromEntries(local.map(([key, draft]) => [key, String(draft?.edited.title ?? '')]));
    }),
  );
  return Object.entries(titles)
    .map(([key, title]) => ({ key, title }))
    .reverse();
}

export const useHasLocalChanges = (jobId: string) =>
  useDrafts((drafts) => Boolean(drafts[draftKeyOf(jobId)]));
