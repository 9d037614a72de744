import { EmptyState } from '@/components/patterns/EmptyState';
import { ListFooter } from '@/components/patterns/ItemList';
import { Loaded } from '@/components/patterns/Loaded';
import { Sheet } from '@/components/patterns/Sheet';
import { Caption } from '@/components/primitives/Caption';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { describeDates } from '@/features/jobs/class-labels.logic';
import { useStudioJobs } from '@/features/jobs/use-jobs';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { InviteButton } from './InviteButton';

export function InviteSheet({ instructorId, onClose }: { instructorId: string; onClose(): void }) {
  const jobs = useStudioJobs(useAccount().userId, 'open');
  const formats = useFormats();
  return (
    <Sheet title={text.hiring.chooseJob} onClose={onClose}>
      <Loaded from={jobs} nested>
        {(open) =>
          open.length === 0 ? (
            <EmptyState icon="briefcase-outline" {...text.hiring.noJobToInviteTo} />
          ) : (
            open.map((job) => (
              <Inline key={job.id} wrap>
                <Inline grow style={{ minWidth: '50%' }}>
                  <Caption title={job.title} detail={describeDates(job, formats)} />
                </Inline>
                <InviteButton job={job} instructorId={instructorId} />
              </Inline>
            ))
          )
        }
      </Loaded>
      <ListFooter list={jobs} />
    </Sheet>
  );
}
