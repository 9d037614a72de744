import { useState } from 'react';

import type { ClassSet } from '@/engine/classes';
import { NO_CONFLICTS } from '@/engine/offers';
import { useAccount } from '@/features/account/use-account';
import { applyTo } from '@/features/hiring/application-source';
import { noteFormSchema } from '@/features/hiring/application.collection';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import type { FailureReason } from '@/localization/en/failures';
import { failureReason, isWorthRetrying } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';

type Outgoing = { job: Job; offer: ClassSet };

/** Applies to every job of a plan. Those that fail stay in `unsent`, and a retry sends only those that it can help. */
export function useApplyToAll(offers: Outgoing[], onSent: () => void) {
  const { userId } = useAccount();
  const form = useSchemaForm({ note: '' });
  const [unsent, setUnsent] = useState<(Outgoing & { reason: FailureReason })[] | null>(null);
  const toSend = unsent?.filter(({ reason }) => isWorthRetrying(reason)) ?? offers;

  const send = useAction(async () => {
    const written = await form.validate(noteFormSchema);
    if (!written) return;
    const outcomes = await Promise.all(
      toSend.map(({ job, offer }) =>
        applyTo(job, userId, { ...written, offer, acceptedConflicts: NO_CONFLICTS }).then(
          () => [],
          (error: unknown) => [{ job, offer, reason: failureReason(error) }],
        ),
      ),
    );
    const failed = [...(unsent?.filter((one) => !toSend.includes(one)) ?? []), ...outcomes.flat()];
    if (failed.length > 0) return setUnsent(failed);
    onSent();
    showToast({ message: text.plan.sent });
  });

  return { form, send, unsent, toSend };
}
