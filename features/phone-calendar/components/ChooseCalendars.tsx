import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import { useAvailability } from '@/features/availability/use-availability';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { failureReason } from '@/services/failure.logic';

import { askForCalendars, type CalendarOption } from '../calendar-device';
import { CalendarChoicesSheet } from './CalendarChoicesSheet';

type Props = { label: string; look?: 'tinted' | 'bare' };

/** Asks for permission, and then which calendars. */
export function ChooseCalendars({ label, look = 'tinted' }: Props) {
  const availability = useAvailability().data;
  const [calendars, setCalendars] = useState<CalendarOption[] | null>(null);
  const [isRefused, setRefused] = useState(false);

  const open = useAction(async () => {
    try {
      setCalendars(await askForCalendars());
      setRefused(false);
    } catch (error) {
      if (failureReason(error) !== 'calendarDenied') throw error;
      setRefused(true);
    }
  });

  return (
    <>
      <Button look={look} icon="calendar-outline" label={label} onPress={open.run} busy={open.busy} />
      {isRefused && (
        <Callout tone="warning" icon="warning" message={text.failures.calendarDenied}>
          <OpenSettings />
        </Callout>
      )}
      {calendars && availability && (
        <CalendarChoicesSheet
          calendars={calendars}
          availability={availability}
          onClose={() => setCalendars(null)}
        />
      )}
    </>
  );
}

export function OpenSettings() {
  const open = useAction(() => Linking.openSettings());
  return (
    Platform.OS !== 'web' && <Button look="bare" label={text.phoneCalendar.openSettings} onPress={open.run} />
  );
}
