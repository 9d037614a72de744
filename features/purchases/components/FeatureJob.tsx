import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import type { Job } from '@/features/jobs/job.collection';
import { isFeatured, isOpen } from '@/features/jobs/job.logic';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { usePendingPurchases } from '../purchase-store';
import { earlyEndOf, FEATURE_DAYS } from '../purchase.logic';
import { useAwaitedJobId, useBilling, useFeaturePrice, useUnusedPurchases } from '../use-purchases';

/** Where an open job stands with featuring, and the way to buy it. */
export function FeatureJob({ job }: { job: Job }) {
  const formats = useFormats();
  const now = useNow();
  const online = useOnline();
  const billing = useBilling();
  const price = useFeaturePrice();
  const unused = useUnusedPurchases().data;
  const pending = Object.values(usePendingPurchases()).includes(job.id);
  const awaitedJobId = useAwaitedJobId();
  const words = text.purchases;

  const feature = useAction(async () => {
    const outcome = await (unused?.[0] ? billing?.verify(unused[0], job.id) : billing?.buyFeature(job.id));
    if (!outcome || outcome === 'cancelled' || outcome === 'paid') return;
    showToast({ message: words.outcomes[outcome], failed: outcome === 'failed' || outcome === 'refused' });
  });

  if (!isOpen(job, now)) return null;
  if (isFeatured(job, now))
    return (
      <Callout
        tone="warning"
        icon="star"
        message={words.featuredUntil(formats.instant(job.featuredUntil ?? now, now))}
      />
    );
  if (pending) return <Callout icon="hourglass-outline" message={words.verifying} />;
  if (!job.listed) return <Callout message={words.covered} />;
  if (!billing) return <Callout message={text.failures.purchasesUnavailable} />;
  const earlyEnd = earlyEndOf(job, now);

  return (
    <>
      {earlyEnd && (
        <Callout
          tone="warning"
          icon="warning"
          message={words.endsEarly(formats.instant(earlyEnd, now), FEATURE_DAYS)}
        />
      )}
      {awaitedJobId === job.id && <Callout icon="hourglass-outline" message={words.outcomes.pending} />}
      <Button
        look="tinted"
        icon="star-outline"
        label={unused?.[0] ? words.useSaved : words.buy(price)}
        onPress={feature.run}
        busy={feature.busy}
        disabled={!online || !unused}
      />
    </>
  );
}
