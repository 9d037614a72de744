import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';

import { saveResume } from '../resume-source';
import { resumeDraftSchema, type Resume } from '../resume.collection';
import { BLANK_RESUME, publishableResumeSchema, resumeFormOf } from '../resume.logic';
import { ResumeFields } from './ResumeFields';
import { ResumeStatus } from './ResumeStatus';
import { VisibilitySwitch } from './VisibilitySwitch';

export function ResumeEditor({ resume, onPublished }: { resume: Resume | null; onPublished(): void }) {
  const online = useOnline();
  const saved = resume ? resumeFormOf(resume) : BLANK_RESUME;
  const form = useDraftForm('resume', saved);
  const published = resume?.status === 'published';

  const saveDraft = useAction(async () => {
    const draft = await form.validate(resumeDraftSchema);
    if (!draft) return;
    const forgetDraft = form.markDraft();
    const stored = online && !published && (await saveResume(editBetween(saved, draft), false));
    if (stored) forgetDraft();
    showToast({ message: stored ? text.common.draftSaved : text.common.draftOnDevice });
  });

  const publish = useAction(async () => {
    const finished = await form.validate(publishableResumeSchema);
    if (!finished) return;
    const forgetDraft = form.markDraft();
    await saveResume(editBetween(saved, finished), true);
    forgetDraft();
    onPublished();
    showToast({ message: text.resumes.published });
  });

  return (
    <>
      <FormScroll>
        <Inline>
          <ResumeStatus resume={resume} />
        </Inline>
        <VisibilitySwitch resume={resume} />
        <DraftNotice form={form} />
        <ResumeFields form={form} />
      </FormScroll>
      <ActionBar offlineNote={text.common.offlinePublishing}>
        <Button
          look="tinted"
          label={text.common.saveDraft}
          onPress={saveDraft.run}
          busy={saveDraft.busy}
          grow
        />
        <Button
          label={published ? text.resumes.publishChanges : text.common.publish}
          onPress={publish.run}
          busy={publish.busy}
          disabled={!online}
          grow
        />
      </ActionBar>
    </>
  );
}
