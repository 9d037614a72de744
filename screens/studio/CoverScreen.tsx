import { Screen } from '@/components/patterns/Screen';
import { CoverCalendar } from '@/features/schedule/components/CoverCalendar';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';

export function CoverScreen({ navigation }: ScreenProps<'Cover'>) {
  return (
    <Screen title={text.hiring.coverCalendar}>
      <CoverCalendar onOpenJob={(jobId) => navigation.navigate('Applicants', { jobId })} />
    </Screen>
  );
}
