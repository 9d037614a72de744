import { FormScroll } from '@/components/fields/FormScroll';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Tag } from '@/components/primitives/Tag';
import { useUnsentAvailability } from '@/features/availability/availability-store';
import { CountryAlerts } from '@/features/availability/components/CountryAlerts';
import { DatedEntries } from '@/features/availability/components/DatedEntries';
import { Journeys } from '@/features/availability/components/Journeys';
import { Limits } from '@/features/availability/components/Limits';
import { QuickStart } from '@/features/availability/components/QuickStart';
import { WeeklyHours } from '@/features/availability/components/WeeklyHours';
import { useAvailability } from '@/features/availability/use-availability';
import { BookingConflicts } from '@/features/hiring/components/BookingConflicts';
import { CalendarSection } from '@/features/phone-calendar/components/CalendarSection';
import { allLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

export function AvailabilityScreen() {
  const waiting = useUnsentAvailability().edit !== null;
  return (
    <Screen
      title={text.availability.title}
      banner={<BookingConflicts />}
      actions={waiting && <Tag icon="cloud-upload-outline" label={text.availability.waiting} />}
    >
      <Loaded from={allLoaded(useAvailability())}>
        {([availability]) => (
          <FormScroll>
            {!availability?.hours.length && <QuickStart availability={availability} />}
            {availability && (
              <>
                <CalendarSection />
                <WeeklyHours availability={availability} />
                <DatedEntries availability={availability} />
                <Journeys availability={availability} />
                <Limits availability={availability} />
                <CountryAlerts availability={availability} />
              </>
            )}
          </FormScroll>
        )}
      </Loaded>
    </Screen>
  );
}
