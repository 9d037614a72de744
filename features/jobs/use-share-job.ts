import { shareLink } from '@/features/links/share-source';
import { describePay } from '@/features/pay/rate.logic';
import { siteLabel } from '@/features/profiles/site.logic';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { describeDates } from './class-labels.logic';
import type { Job } from './job.collection';

export function useShareJob() {
  const formats = useFormats();

  return useAction((job: Job) => {
    const terms = [siteLabel(job), describeDates(job, formats), describePay(job, formats)]
      .filter(Boolean)
      .join(' · ');
    return shareLink(text.sharing.job(job.title, job.studioName, terms), {
      name: 'JobDetail',
      params: { jobId: job.id },
    });
  });
}
