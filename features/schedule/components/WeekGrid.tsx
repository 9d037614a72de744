import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { useFormats, useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { weekdayOf } from '@/utils/dates';

import { axisHours, type CalendarDay, type EntryLink } from '../calendar.logic';
import { DayNumber } from './DayNumber';
import { GridCard } from './GridCard';
import { spokenDay } from './Marks';
import { HOUR_HEIGHT, WeekColumn } from './WeekColumn';

const AXIS_WIDTH = 30;

type Props = { days: CalendarDay[]; onOpenEntry(entry: EntryLink): void; onOpenDay(date: string): void };

export function WeekGrid({ days, ...handlers }: Props) {
  const formats = useFormats();
  const palette = usePalette();
  const today = useToday();
  const hours = axisHours(days);
  return (
    <GridCard days={days}>
      <Inline gap={null} style={{ paddingLeft: AXIS_WIDTH }}>
        {days.map((day) => (
          <Tappable
            key={day.date}
            aria-label={spokenDay(day, formats)}
            onPress={() => handlers.onOpenDay(day.date)}
            style={{ flex: 1, minWidth: 0, alignItems: 'center' }}
          >
            <AppText kind="tag" color="quiet" maxFontSizeMultiplier={1.25}>
              {formats.weekday(weekdayOf(day.date))}
            </AppText>
            <DayNumber date={day.date} selected={day.date === today} />
          </Tappable>
        ))}
      </Inline>
      <View>
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            style={{ height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: palette.line }}
          >
            <AppText kind="tiny" color="quiet" allowFontScaling={false} style={{ width: AXIS_WIDTH }} centred>
              {formats.hour(hour)}
            </AppText>
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, { left: AXIS_WIDTH, flexDirection: 'row' }]}>
          {days.map((day) => (
            <WeekColumn key={day.date} day={day} firstHour={hours[0] ?? 0} {...handlers} />
          ))}
        </View>
      </View>
    </GridCard>
  );
}
