import type { ClassSet } from '@/engine/classes';
import { callServer } from '@/services/server-calls';
import type { Edit } from '@/utils/edits';

import type { JobForm } from './job.collection';
import { closeJobCall, deleteDraftCall, dismissReleasedCall, editJobCall, saveJobCall } from './job.logic';

export const saveJob = (
  jobId: string,
  edit: Edit<JobForm>,
  options: { publish: boolean; copyOf: string | null },
) => callServer(saveJobCall, { jobId, edit, ...options });

export const editPublishedJob = (jobId: string, edit: Edit<JobForm>) =>
  callServer(editJobCall, { jobId, edit });

export const closeJob = (jobId: string) => callServer(closeJobCall, { jobId });

export const deleteDraft = (jobId: string) => callServer(deleteDraftCall, { jobId });

export const dismissReleased = (jobId: string, classes: ClassSet) =>
  callServer(dismissReleasedCall, { jobId, classes });
