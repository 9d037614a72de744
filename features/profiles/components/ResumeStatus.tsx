import { Tag } from '@/components/primitives/Tag';
import { text } from '@/localization';

import type { Resume } from '../resume.collection';

export function ResumeStatus({ resume }: { resume: Resume | null }) {
  if (resume?.status !== 'published')
    return <Tag tone="warning" icon="create-outline" label={text.resumes.status.draft} />;
  if (!resume.visible) return <Tag tone="info" icon="eye-off-outline" label={text.resumes.status.hidden} />;
  return <Tag tone="accent" icon="eye-outline" label={text.resumes.status.published} />;
}
