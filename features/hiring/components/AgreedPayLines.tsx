import { Fact } from '@/components/patterns/Fact';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { describePay } from '@/features/pay/rate.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { AgreedPay } from '../agreed-pay.logic';

/** What booked classes pay. Where rates differ, each says for how many. */
export function AgreedPayLines({ parts }: { parts: AgreedPay[] }) {
  const formats = useFormats();

  return parts.map((part, index) => {
    const pay = describePay(part, formats);
    const line =
      parts.length > 1
        ? text.pay.agreedFor(pay || text.pay.unknown, describeAmount(part.classes))
        : pay && text.pay.agreed(pay);
    return (
      <Fact key={index} icon="cash-outline">
        {line}
      </Fact>
    );
  });
}
