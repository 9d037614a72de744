import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { saveResume } from '../resume-source';
import { BLANK_RESUME, publishableResumeSchema, type Resume, resumeDraftSchema } from '../resume.logic';
import { ResumeFields } from './ResumeFields';
import { ResumeStatus } from './ResumeStatus';

export function ResumeEditor({ resume, onPublished }: { resume: Resume | null; onPublished(): void }) {
  const { userId } = useAccount();
  const online = useOnline();
  const form = useDraftForm('resume', resumeDraftSchema.parse(resume ?? BLANK_RESUME));
  const published = resume?.status === 'published';

  const saveDraft = useAction(async () => {
    const draft = await form.validate(resumeDraftSchema);
    if (!draft) return;
    const forgetDraft = form.markDraft();
    const stored = online && !published && (await saveResume(userId, draft, 'draft'));
    if (stored) forgetDraft();
    showToast({ message: stored ? text.common.draftSaved : text.common.draftOnDevice });
  });

  const publish = useAction(async () => {
    const finished = await form.validate(publishableResumeSchema);
    if (!finished) return;
    const forgetDraft = form.markDraft();
    await saveResume(userId, finished, 'published');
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
