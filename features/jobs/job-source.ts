import { callServer } from '@/services/server-calls';
import type { Edit } from '@/utils/edits';

import type { JobForm } from './job.collection';
import { closeJobCall, deleteDraftCall, editJobCall, saveJobCall } from './job.logic';

export const saveJob = (jobId: string, edit: Edit<JobForm>, publish: boolean) =>
  callServer(saveJobCall, { jobId, edit, publish });

export const editPublishedJob = (jobId: string, edit: Edit<JobForm>) =>
  callServer(editJobCall, { jobId, edit });

export const closeJob = (jobId: string) => callServer(closeJobCall, { jobId });

export const deleteDraft = (jobId: string) => callServer(deleteDraftCall, { jobId });
