import { useState } from 'react';

import { Screen } from '@/components/patterns/Screen';
import { Stepper } from '@/components/patterns/Stepper';
import { useAccount } from '@/features/account/use-account';
import { Statement } from '@/features/hiring/components/Statement';
import { useResume } from '@/features/profiles/use-resumes';
import { useStudio } from '@/features/profiles/use-studios';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { addMonths, monthOf } from '@/utils/dates';

export function StatementScreen() {
  const { role, userId } = useAccount();
  const formats = useFormats();
  const today = useToday();
  const [month, setMonth] = useState(() => monthOf(today));
  const studio = useStudio(role === 'studio' ? userId : null).data;
  const resume = useResume(role === 'instructor' ? userId : null).data;

  return (
    <Screen
      title={text.statement.title}
      toolbar={
        <Stepper
          title={formats.month(month.from)}
          unit="month"
          onStep={(by) => setMonth(monthOf(addMonths(month.from, by)))}
        />
      }
    >
      <Statement month={month} ownName={studio?.name ?? resume?.displayName ?? ''} />
    </Screen>
  );
}
