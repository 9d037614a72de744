import { Screen } from '@/components/patterns/Screen';
import { CoverCalendar } from '@/features/schedule/components/CoverCalendar';
import { text } from '@/localization';

import { openClass, type ScreenProps } from '../routes';

export function CoverScreen({ navigation }: ScreenProps<'Cover'>) {
  return (
    <Screen title={text.hiring.coverCalendar}>
      <CoverCalendar onOpenEntry={({ jobId, time }) => openClass(navigation, jobId, time)} />
    </Screen>
  );
}
