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

/** Connecting, changing and disconnecting. */
export function CalendarSection() {
  const { userId } = useAccount();
  const { source, problem } = useCalendarLink();
  const refresh = useAction(useRefreshCalendar());

  const disconnect = useAction(async () => {
    if (!(await ask({ ...text.phoneCalendar.disconnectQuestion, destructive: true }))) return;
    const isClean = await disconnectCalendar(userId);
    showToast(
      isClean
        ? { message: text.phoneCalendar.disconnected }
        : { message: text.phoneCalendar.eventsLeft, failed: true },
    );
  });

  const labels = { here: text.phoneCalendar.change, elsewhere: text.phoneCalendar.connectHere };

  return (
    <Section title={text.phoneCalendar.title} hint={source ? null : text.phoneCalendar.pitch}>
      <CalendarStatus />
      <ChooseCalendars label={source ? labels[source] : text.phoneCalendar.connect} />
      {source && (
        <Inline wrap style={{ justifyContent: 'center' }}>
          {source === 'here' && !problem && (
            <Button
              look="bare"
              label={text.phoneCalendar.refresh}
              onPress={refresh.run}
              busy={refresh.busy}
            />
          )}
          <Button
            look="warning"
            label={text.phoneCalendar.disconnect}
            onPress={disconnect.run}
            busy={disconnect.busy}
          />
        </Inline>
      )}
    </Section>
  );
}
