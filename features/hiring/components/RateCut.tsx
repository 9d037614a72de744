import { Callout } from '@/components/patterns/Callout';
import { useAccount } from '@/features/account/use-account';
import { describeRate } from '@/features/pay/rate.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Standing } from '../standing.logic';

export function RateCut({ appliedAt, now }: NonNullable<Standing['rateCut']>) {
  const formats = useFormats();
  const message = text.standing[useAccount().role].rateCut(
    appliedAt && describeRate(appliedAt, formats),
    now && describeRate(now, formats),
  );
  return <Callout tone="warning" icon="cash-outline" message={message} />;
}
