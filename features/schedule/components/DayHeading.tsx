import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Tappable } from '@/components/primitives/Tappable';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { addDays } from '@/utils/dates';

import type { CalendarDay } from '../calendar.logic';
import { MARK_LOOKS } from './Marks';

/** A day off and a trip, in words. */
export function DayTags({ day }: { day: CalendarDay }) {
  return (
    <>
      {day.off && <Tag {...MARK_LOOKS.off} label={text.calendar.kinds.off} />}
      {day.trip ? <Tag {...MARK_LOOKS.trip} label={text.calendar.inCity(day.trip)} /> : null}
    </>
  );
}

export function DayHeading({ day, onPress }: { day: CalendarDay; onPress?(): void }) {
  const formats = useFormats();
  const today = useToday();
  const nearName = { [today]: text.calendar.today, [addDays(today, 1)]: text.cover.days.tomorrow }[day.date];

  const heading = (
    <Inline wrap>
      <AppText kind="heading" role={onPress ? undefined : 'heading'}>
        {onPress && nearName ? `${nearName} · ${formats.day(day.date)}` : formats.longDay(day.date)}
      </AppText>
      <DayTags day={day} />
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Inline>
  );
  return onPress ? <Tappable onPress={onPress}>{heading}</Tappable> : heading;
}
