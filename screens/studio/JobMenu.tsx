import { useState } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { Sheet } from '@/components/patterns/Sheet';
import type { IconName } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { useBilling } from '@/features/purchases/use-purchases';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useRoutes } from '../routes';

export function JobMenu({ job }: { job: Job }) {
  const navigation = useRoutes();
  const [shown, setShown] = useState(false);
  const open = isOpen(job, useNow());
  const jobId = job.id;
  const billing = useBilling();

  const link = (icon: IconName, title: string, go: () => void) => (
    <LinkRow
      icon={icon}
      title={title}
      onPress={() => {
        setShown(false);
        go();
      }}
    />
  );

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={text.jobs.manage} onPress={() => setShown(true)} />
      {shown && (
        <Sheet title={shownTitle(job.title)} onClose={() => setShown(false)}>
          {link('eye-outline', text.jobs.view, () => navigation.navigate('JobDetail', { jobId }))}
          {billing &&
            open &&
            !job.regularsOnly &&
            link('star-outline', text.purchases.feature, () => navigation.navigate('Purchases', { jobId }))}
          {link('copy-outline', text.jobs.postAgain, () =>
            navigation.navigate('JobEditor', { jobId, copy: 'all' }),
          )}
        </Sheet>
      )}
    </>
  );
}
