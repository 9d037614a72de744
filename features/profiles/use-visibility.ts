import { useBackgroundTask } from '@/hooks/use-background-task';
import { useDrafts } from '@/services/drafts-store';

import { sendVisibility } from './resume-source';
import type { Resume } from './resume.collection';

/** The "Visible to studios" switch. A change goes to the server by itself, and is `pending` until it is there. */
export function useVisibility(resume: Resume | null) {
  const unsent = useDrafts((drafts) => drafts.visibility);
  return {
    visible: unsent ? unsent.edited.visible === true : (resume?.visible ?? true),
    pending: unsent !== undefined,
    setVisible: (visible: boolean) =>
      void useDrafts.setState({ visibility: { base: {}, edited: { visible } } }),
  };
}

export const useVisibilitySync = () =>
  useBackgroundTask(
    sendVisibility,
    useDrafts((drafts) => drafts.visibility),
  );
