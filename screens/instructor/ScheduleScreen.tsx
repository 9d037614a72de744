import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Loaded } from '@/components/patterns/Loaded';
import { Button } from '@/components/primitives/Button';
import { QuickStart } from '@/features/availability/components/QuickStart';
import { CalendarSection } from '@/features/phone-calendar/components/CalendarSection';
import { CalendarStatus } from '@/features/phone-calendar/components/CalendarStatus';
import { ChooseCalendars } from '@/features/phone-calendar/components/ChooseCalendars';
import { useCalendarLink } from '@/features/phone-calendar/use-phone-calendar';
import { MySchedule } from '@/features/schedule/components/MySchedule';
import { useWeek } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import { openClass, useRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';
import { WaitingRequests } from './WaitingRequests';

/** A step of setting up at first, and after that one line. */
function PhoneCalendar({ hasHours }: { hasHours: boolean }) {
  const { source } = useCalendarLink();
  const words = text.phoneCalendar;
  if (!hasHours) return <CalendarSection />;

  return (
    <>
      <CalendarStatus />
      {source !== 'here' && (
        <ChooseCalendars look="bare" label={source ? words.connectHere : words.connect} />
      )}
    </>
  );
}

export function ScheduleScreen() {
  const navigation = useRoutes();
  const week = useWeek();
  return (
    <TabScreen title={text.tabs.Schedule}>
      <Loaded from={allLoaded(week)}>
        {([own]) => (
          <FormScroll>
            <WaitingRequests />
            {own && <PhoneCalendar hasHours={own.schedule.hasHours} />}
            {!own?.schedule.hasHours && <QuickStart availability={own?.availability ?? null} />}
            {own && (
              <MySchedule
                availability={own.availability}
                onOpenClass={(jobId, time) => openClass(navigation, jobId, time)}
                onOpenJob={(jobId) => navigation.navigate('JobDetail', { jobId })}
              />
            )}
          </FormScroll>
        )}
      </Loaded>
      {week.data && (
        <ActionBar>
          <Button
            look="tinted"
            label={text.availability.title}
            onPress={() => navigation.navigate('Availability')}
            grow
          />
          {week.data.schedule.hasHours && (
            <Button
              icon="sparkles"
              label={text.plan.title}
              onPress={() => navigation.navigate('Plan')}
              grow
            />
          )}
        </ActionBar>
      )}
    </TabScreen>
  );
}
