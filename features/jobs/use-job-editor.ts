import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { newDocumentId } from '@/services/documents';
import { ask, showToast } from '@/services/overlay-store';

import { closeJob, deleteDraft, editPublishedJob, saveJob } from './job-source';
import { type Job, jobDraftSchema, type JobForm, jobFormOf, jobFormSchema, newJobSchema } from './job.logic';

export type JobStart = { draftKey: string; values: JobForm; job: Job | null };

export function useJobEditor({ draftKey, values, job }: JobStart, onDone: (status: Job['status']) => void) {
  const { userId } = useAccount();
  const online = useOnline();
  const [freshId] = useState(newDocumentId);
  const form = useDraftForm(draftKey, { ...values, id: job?.id ?? freshId });

  /** A draft outlives its publication when the server's answer is lost, and may have become another job since. */
  async function saveUnpublished(clean: JobForm, status: 'draft' | 'open') {
    const published = await saveJob(form.values.id, userId, clean, status);
    if (!published || (status === published.status && hashKey([jobFormOf(published)]) === hashKey([clean])))
      return true;
    if (!(await ask(text.jobs.publishedAlreadyQuestion(published.title)))) return false;
    const id = newDocumentId();
    form.set({ id });
    await saveJob(id, userId, clean, status);
    form.discard();
    return true;
  }

  async function store(schema: z.ZodType<JobForm, JobForm>, status: 'draft' | 'open', message: string) {
    const clean = await form.validate(schema);
    if (!clean) return;
    const forgetDraft = form.markDraft();
    if (job?.status === 'open') await editPublishedJob(job.id, clean);
    else if (!(await saveUnpublished(clean, status))) return;
    forgetDraft();
    onDone(status);
    showToast({ message });
  }

  return {
    form,
    saveDraft: useAction(() =>
      online
        ? store(jobDraftSchema, 'draft', text.common.draftSaved)
        : showToast({ message: text.common.draftOnDevice }),
    ),
    publish: useAction(() =>
      job?.status === 'open'
        ? store(jobFormSchema, 'open', text.jobs.updated)
        : store(newJobSchema, 'open', text.jobs.published),
    ),
    /** Closes an open job, or deletes a draft. */
    retire: useAction(async ({ id, status }: Job) => {
      const isDraft = status === 'draft';
      if (
        !(await ask({ ...(isDraft ? text.jobs.deleteQuestion : text.jobs.closeQuestion), destructive: true }))
      )
        return;
      const forgetDraft = form.markDraft();
      await (isDraft ? deleteDraft(id) : closeJob(id));
      forgetDraft();
      onDone(isDraft ? 'draft' : 'closed');
    }),
  };
}
