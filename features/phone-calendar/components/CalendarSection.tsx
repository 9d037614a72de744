import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import { disconnectCalendar } from '../calendar-source';
import { useCalendarLink, useRefreshCalendar } from '../use-phone-calendar';
import { CalendarStatus } from './CalendarStatus';
import { ChooseCalendars } from './ChooseCalendars';

const words = text.phoneCalendar;

/** Connecting, changing and disconnecting. */
export function CalendarSection() {
  const { userId } = useAccount();
  const { source, problem } = useCalendarLink();
  const refresh = useAction(useRefreshCalendar());

  const disconnect = useAction(async () => {
    if (!(await ask({ ...words.disconnectQuestion, destructive: true }))) return;
    const isClean = await disconnectCalendar(userId);
    showToast(isClean ? { message: words.disconnected } : { message: words.eventsLeft, failed: true });
  });

  const labels = { here: words.change, elsewhere: words.connectHere };

  return (
    <Section title={words.title} hint={source ? null : words.pitch}>
      <CalendarStatus />
      <ChooseCalendars label={source ? labels[source] : words.connect} />
      {source && (
        <Inline wrap style={{ justifyContent: 'center' }}>
          {source === 'here' && !problem && (
            <Button look="bare" label={words.refresh} onPress={refresh.run} busy={refresh.busy} />
          )}
          <Button look="warning" label={words.disconnect} onPress={disconnect.run} busy={disconnect.busy} />
        </Inline>
      )}
    </Section>
  );
}
