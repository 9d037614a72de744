import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { whereaboutsOn } from '@/engine/schedule';
import type { Availability } from '@/features/availability/availability.collection';
import { changeAvailability } from '@/features/availability/use-availability';
import type { PhoneEvent } from '@/features/phone-calendar/events.logic';
import { useAction } from '@/hooks/use-action';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { datesIn, inRange, sharedRange, weeksFrom, type DateRange } from '@/utils/dates';

const MAX_SHOWN = 3;

type Props = { availability: Availability; events: PhoneEvent[]; date: string; withEarlier: boolean };

/** All-day events that leave her bookable, though she may think that they do not. Each shows on its first day in view. */
export function AllDayNotes({ availability, events, date, withEarlier }: Props) {
  const formats = useFormats();
  const today = useToday();
  const words = text.phoneCalendar;
  const takeOff = useAction((days: DateRange) =>
    changeAvailability(availability, { timeOff: [...availability.timeOff, days] }),
  );

  const notes = events.flatMap(({ days, isBusy, title }) => {
    if (!days || isBusy || date < today || !(withEarlier ? inRange(date, days) : days.from === date))
      return [];
    const toCome = sharedRange(days, weeksFrom(today, 53));
    const isOffAlready = datesIn(toCome).every((day) => whereaboutsOn(day, availability).off);
    return [{ title, toCome, isOffAlready }];
  });

  return notes.slice(0, MAX_SHOWN).map(({ title, toCome, isOffAlready }, index) => (
    <Card
      key={index}
      testID="all-day-note"
      style={{ gap: SPACE.xs, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md }}
    >
      <Inline>
        <Caption
          title={title || words.allDay}
          detail={(isOffAlready ? words.takenOff : words.notBusy)(formats.shortRange(toCome))}
        />
      </Inline>
      {!isOffAlready && (
        <Inline>
          <Chip
            icon="moon-outline"
            label={words.takeOff(toCome.from === toCome.to)}
            onPress={() => takeOff.run(toCome)}
          />
        </Inline>
      )}
    </Card>
  ));
}
