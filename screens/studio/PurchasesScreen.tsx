import { FormScroll } from '@/components/fields/FormScroll';
import { Callout } from '@/components/patterns/Callout';
import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Section } from '@/components/patterns/Section';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { describeDates } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useJob, useStudioJobs } from '@/features/jobs/use-jobs';
import { FeatureJob } from '@/features/purchases/components/FeatureJob';
import { FEATURE_DAYS } from '@/features/purchases/purchase.logic';
import { useUnusedPurchases } from '@/features/purchases/use-purchases';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';

export function PurchasesScreen({ route }: ScreenProps<'Purchases'>) {
  const formats = useFormats();
  const jobs = useStudioJobs(useAccount().userId, 'open');
  const chosen = useJob(route.params?.jobId ?? null);
  const saved = useUnusedPurchases().data?.length ?? 0;

  const offer = (
    <Section title={text.purchases.feature} hint={text.purchases.explanation(FEATURE_DAYS)}>
      {saved > 0 && <Callout tone="accent" message={text.purchases.saved(saved)} />}
    </Section>
  );
  const card = (job: Job) => (
    <Card>
      <Inline>
        <Caption title={job.title} detail={describeDates(job, formats)} />
      </Inline>
      <FeatureJob job={job} />
    </Card>
  );

  return (
    <Screen title={text.purchases.title}>
      {route.params ? (
        <FormScroll>
          {offer}
          <Loaded from={chosen} nested>
            {card}
          </Loaded>
        </FormScroll>
      ) : (
        <ItemList
          list={jobs}
          header={offer}
          empty={<EmptyState icon="briefcase-outline" {...text.jobs.noneOfStatus.open} />}
          renderItem={card}
        />
      )}
    </Screen>
  );
}
