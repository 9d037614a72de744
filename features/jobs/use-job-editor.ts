import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { newDocumentId } from '@/services/documents';
import { ask, showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';

import { closeJob, deleteDraft, editPublishedJob, saveJob } from './job-source';
import { jobDraftSchema, type Job, type JobForm } from './job.collection';
import { JOB_MERGERS, jobFormSchema, newJobSchema } from './job.logic';

export type JobStart = { draftKey: string; values: JobForm; job: Job | null };

export function useJobEditor({ draftKey, values, job }: JobStart, onDone: (status: Job['status']) => void) {
  const online = useOnline();
  const form = useDraftForm(draftKey, { ...values, id: job?.id ?? null }, JOB_MERGERS);

  /** Kept with the draft, so that a retry after a restart finds the same job. */
  function chooseId() {
    const id = newDocumentId();
    form.set({ id });
    return id;
  }

  /** A draft outlives its publication when the server's answer is lost, and may have become another job since. */
  async function saveUnpublished(jobId: string, clean: JobForm, publish: boolean) {
    const whole = { base: {}, edited: clean };
    const conflict = await saveJob(jobId, jobId === job?.id ? editBetween(values, clean) : whole, publish);
    if (!conflict) return true;
    if (!(await ask(text.jobs.publishedAlreadyQuestion(conflict.publishedAs)))) return false;
    await saveJob(chooseId(), whole, publish);
    form.discard();
    return true;
  }

  async function store(schema: z.ZodType<JobForm, FieldValues>, status: 'draft' | 'open', message: string) {
    const clean = await form.validate(schema);
    if (!clean) return;
    const jobId = form.values.id ?? chooseId();
    const forgetDraft = form.markDraft();
    if (job?.status === 'open') await editPublishedJob(job.id, editBetween(values, clean));
    else if (!(await saveUnpublished(jobId, clean, status === 'open'))) return;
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
