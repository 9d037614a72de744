import pLimit from 'p-limit';

import { useDrafts } from '@/services/drafts-store';
import { callServer } from '@/services/server-calls';
import type { Edit } from '@/utils/edits';

import { fullPhotoFor } from './photo-source';
import type { ResumeForm } from './resume.collection';
import { saveResumeCall, setVisibilityCall } from './resume.logic';

export async function saveResume(edit: Edit<ResumeForm>, publish: boolean) {
  // First, so that a résumé that she has hidden is never published in the open.
  await sendVisibility();
  return callServer(saveResumeCall, { edit, publish, photo: fullPhotoFor(edit.edited.photoUrl) });
}

const oneAtATime = pLimit(1);

export const sendVisibility = () =>
  oneAtATime(async () => {
    const unsent = useDrafts.getState().visibility;
    if (!unsent) return;
    await callServer(setVisibilityCall, { visible: unsent.edited.visible === true });
    if (useDrafts.getState().visibility === unsent) useDrafts.setState({ visibility: undefined });
  });
