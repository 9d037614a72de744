import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { dateSchema } from '@/utils/date-schemas';
import { weeksFrom } from '@/utils/dates';

import type { DatedForm } from '../use-dated-form';

const QUICK_WEEKS = [4, 8, 12];

type Props = { form: DatedForm; mayBeOpen: boolean };

export function DateRangeFields({ form: { values, set, errorOf }, mayBeOpen }: Props) {
  const today = useToday();
  const { startDate, endDate } = values;
  return (
    <>
      <FieldPair>
        <DateTimeField
          mode="date"
          label={text.timetable.startDate}
          value={startDate}
          onChange={(date) => set({ startDate: date })}
          error={errorOf('startDate')}
        />
        <DateTimeField
          mode="date"
          label={text.timetable.endDate}
          value={endDate}
          onChange={(date) => set({ endDate: date })}
          error={errorOf('endDate')}
        />
      </FieldPair>
      <Inline wrap>
        {QUICK_WEEKS.map((weeks) => {
          const { from, to } = weeksFrom(dateSchema.safeParse(startDate).data ?? today, weeks);
          return (
            <Chip
              key={weeks}
              label={text.common.weeks(weeks)}
              selected={to === endDate}
              onPress={() => set({ startDate: from, endDate: to })}
            />
          );
        })}
        {mayBeOpen && (
          <Chip label={text.timetable.noEnd} selected={!endDate} onPress={() => set({ endDate: null })} />
        )}
        {mayBeOpen && startDate !== null && (
          <Chip label={text.timetable.clearDates} onPress={() => set({ startDate: null, endDate: null })} />
        )}
      </Inline>
    </>
  );
}
