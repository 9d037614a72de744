import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { newDocumentId } from '@/services/documents';
import { ask, showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';

import { isLocalDraft, keepLocalDraft } from './job-drafts-store';
import { closeJob, deleteDraft, editPublishedJob, saveJob } from './job-source';
import { jobDraftSchema, type Job, type JobForm } from './job.collection';
import { JOB_MERGERS, jobFormSchema, newJobSchema } from './job.logic';

export type JobStart = {
  draftKey: string;
  values: JobForm;
  /** The stored job that is being edited. */
  job: Job | null;
  /** The id of the job that is being posted again. */
  copyOf?: string;
};

export function useJobEditor(
  { draftKey, values, job, copyOf }: JobStart,
  onDone: (status: Job['status']) => void,
) {
  const online = useOnline();
  const form = useDraftForm(
    draftKey,
    { ...values, id: job?.id ?? null, copyOf: copyOf ?? null },
    JOB_MERGERS,
  );

  /** Kept with the draft, so that a retry after a restart finds the same job. */
  function chooseId() {
    const id = newDocumentId();
    form.set({ id });
    return id;
  }

  /** A draft outlives its publication when the server's answer is lost, and may have become another job since. */
  async function saveUnpublished(jobId: string, clean: JobForm, publish: boolean) {
    const whole = { base: {}, edited: clean };
    const options = { publish, copyOf: form.values.copyOf };
    const conflict = await saveJob(jobId, jobId === job?.id ? editBetween(values, clean) : whole, options);
    if (!conflict) return true;
    if (!(await ask(text.jobs.publishedAlreadyQuestion(conflict.publishedAs)))) return false;
    await saveJob(chooseId(), whole, options);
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

  async function saveOnDevice() {
    if (!(await form.validate(jobDraftSchema))) return;
    if (!job && !isLocalDraft(draftKey)) {
      keepLocalDraft(form.values.id ?? newDocumentId(), form.values);
      form.discard();
    }
    onDone('draft');
    showToast({ message: text.common.draftOnDevice });
  }

  return {
    form,
    saveDraft: useAction(() =>
      online ? store(jobDraftSchema, 'draft', text.common.draftSaved) : saveOnDevice(),
    ),
    deleteLocalDraft: useAction(async () => {
      if (!(await ask({ ...text.jobs.deleteQuestion, destructive: true }))) return;
      form.discard();
      onDone('draft');
    }),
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
