import { useState } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import type { Schedule } from '@/engine/schedule';
import type { Availability } from '@/features/availability/availability.collection';
import { DaySheet } from '@/features/availability/components/DaySheet';
import { describeWindows, withoutDayOff } from '@/features/availability/hours.logic';
import { changeAvailability } from '@/features/availability/use-availability';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

type Props = { availability: Availability; schedule: Schedule; date: string; onAddClass(): void };

/** What she can change of one day. */
export function DayActions({ availability, schedule, date, onAddClass }: Props) {
  const formats = useFormats();
  const [editing, setEditing] = useState(false);
  const { off, windows } = schedule.on(date);
  const { timeOff } = availability;
  const words = text.availability;

  const toggleOff = useAction(() =>
    changeAvailability(availability, {
      timeOff: off ? withoutDayOff(timeOff, date) : [...timeOff, { from: date, to: date }],
    }),
  );

  return (
    <Card style={{ paddingVertical: SPACE.sm, gap: SPACE.xs }}>
      {!off && (
        <LinkRow
          icon="time-outline"
          title={text.schedule.changeHours}
          detail={describeWindows(windows, formats)}
          onPress={() => setEditing(true)}
        />
      )}
      <Inline wrap>
        <Chip
          icon={off ? 'sunny-outline' : 'moon-outline'}
          label={off ? words.undoDayOff : words.dayOff}
          onPress={toggleOff.run}
        />
        <Chip icon="add" label={text.schedule.addClass} onPress={onAddClass} />
      </Inline>
      {editing && <DaySheet availability={availability} date={date} onClose={() => setEditing(false)} />}
    </Card>
  );
}
