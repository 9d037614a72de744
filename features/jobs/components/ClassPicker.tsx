import { useState } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { subtract, union } from '@/engine/class-sets';
import {
  classesIn,
  type ClassSet,
  type ClassTime,
  hasClass,
  setOfClass,
  settledDate,
  spanOf,
} from '@/engine/classes';
import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { addDays, earlier } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import { describeAmount } from '../class-labels.logic';

const DATES_AT_FIRST = 16;

type Props = FieldProps<ClassSet> & {
  available: ClassSet;
  zone: string;
  /** What ticking a weekday ticks, when that is not all of it. */
  suggested?: ClassSet;
  noteOf?(time: ClassTime): string | null;
};

/** Ticks whole weekdays, or single classes. */
export function ClassPicker({ available, zone, value, onChange, suggested = available, noteOf }: Props) {
  const formats = useFormats();
  const [datesShown, setDatesShown] = useState(DATES_AT_FIRST);
  const span = spanOf(available);
  const lastDate = earlier(span.to, addDays(settledDate(available), 7 * (datesShown + 1)));
  const classes = classesIn(available, zone, { from: span.from, to: lastDate }).sort(byStart);
  const dates = [...new Set(classes.map(({ date }) => date))];
  const on = (set: ClassSet, weekday: number) => set.filter(({ day }) => day === weekday);
  const setTicked = (set: ClassSet, ticked: boolean) =>
    onChange(ticked ? union(value, set) : subtract(value, set));

  function weekdayChip(weekday: number) {
    const ticked = on(value, weekday).length > 0;
    const affected = ticked || on(suggested, weekday).length === 0 ? available : suggested;
    return (
      <Chip
        key={weekday}
        role="checkbox"
        label={text.timetable.every(formats.longWeekday(weekday))}
        selected={ticked}
        onPress={() => setTicked(on(affected, weekday), !ticked)}
      />
    );
  }

  function classChip(time: ClassTime) {
    const ticked = hasClass(value, time);
    const label = [formats.time(time.at), noteOf?.(time)].filter(Boolean).join(' · ');
    return (
      <Chip
        key={time.at}
        role="checkbox"
        label={label}
        spokenLabel={`${formats.day(time.date)}, ${label}`}
        selected={ticked}
        onPress={() => setTicked(setOfClass(time), !ticked)}
      />
    );
  }

  return (
    <Stack gap="sm">
      <AppText kind="strong" accessibilityLiveRegion="polite">
        {text.timetable.ticked(describeAmount(value))}
      </AppText>
      <Fact icon="globe-outline">{classes[0] && formats.zoneNote(zone, classes[0].start)}</Fact>
      {dates.length > 1 && (
        <Inline wrap>
          {formats.weekdays.filter((weekday) => on(available, weekday).length > 0).map(weekdayChip)}
        </Inline>
      )}
      {dates.slice(0, datesShown).map((date) => (
        <Inline key={date} style={{ alignItems: 'flex-start' }}>
          <AppText color="quiet" style={{ width: '28%', paddingTop: SPACE.md }}>
            {formats.day(date)}
          </AppText>
          <Inline wrap grow>
            {classes.filter((time) => time.date === date).map(classChip)}
          </Inline>
        </Inline>
      ))}
      {dates.length > datesShown && (
        <Button
          look="bare"
          label={text.timetable.laterDates}
          onPress={() => setDatesShown(datesShown + DATES_AT_FIRST)}
        />
      )}
    </Stack>
  );
}
