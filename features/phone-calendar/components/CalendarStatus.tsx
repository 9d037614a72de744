import { Callout } from '@/components/patterns/Callout';
import { Fact } from '@/components/patterns/Fact';
import { Button } from '@/components/primitives/Button';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { useCalendarChoices } from '../calendar-store';
import { useCalendarLink, useRefreshCalendar } from '../use-phone-calendar';
import { OpenSettings } from './ChooseCalendars';

/** Says when the calendar was last read, and whatever keeps it from protecting her. Nothing if none is connected. */
export function CalendarStatus() {
  const formats = useFormats();
  const now = useNow();
  const online = useOnline();
  const { availability, source, reading, problem, unsent } = useCalendarLink();
  const readAt = useCalendarChoices((choices) => choices.readAt);
  const refresh = useAction(useRefreshCalendar());
  const when = (instant: number | null | undefined) => formats.instant(instant ?? now, now);

  if (!source) return null;
  if (source === 'elsewhere')
    return (
      <Callout
        tone="neutral"
        icon="calendar-outline"
        message={text.phoneCalendar.elsewhere(when(availability?.busyChangedAt))}
      />
    );

  if (problem) {
    const message = [text.failures[problem], !reading && text.phoneCalendar.keptFrom(when(readAt))]
      .filter(Boolean)
      .join(' ');
    return (
      <Callout tone="warning" icon="warning" message={message}>
        {problem === 'calendarDenied' && <OpenSettings />}
        <Button look="bare" label={text.phoneCalendar.refresh} onPress={refresh.run} busy={refresh.busy} />
      </Callout>
    );
  }

  if (unsent && !online)
    return <Callout tone="warning" icon="cloud-upload-outline" message={text.phoneCalendar.unsent} />;
  return (
    <Fact icon="calendar-outline">
      {unsent
        ? text.phoneCalendar.sending
        : reading
          ? text.phoneCalendar.readAt(when(readAt))
          : text.phoneCalendar.reading}
    </Fact>
  );
}
