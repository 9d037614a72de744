import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { useFormats, useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { weekdayOf } from '@/utils/dates';

import type { CalendarDay } from '../calendar.logic';
import { axisHours } from '../week-grid.logic';
import { DayNumber } from './DayNumber';
import { GridCard } from './GridCard';
import { spokenDay } from './Marks';
import { HOUR_HEIGHT, WeekColumn } from './WeekColumn';

const AXIS_WIDTH = 24;
const TWELVE_HOUR_AXIS_WIDTH = 32;

type Props = Omit<ComponentProps<typeof WeekColumn>, 'day' | 'hours'> & { days: CalendarDay[] };

export function WeekGrid({ days, ...handlers }: Props) {
  const formats = useFormats();
  const palette = usePalette();
  const today = useToday();
  const hours = axisHours(days);
  const axisWidth = formats.hour(10).length > 2 ? TWELVE_HOUR_AXIS_WIDTH : AXIS_WIDTH;

  return (
    <GridCard>
      <Inline gap={null} style={{ paddingLeft: axisWidth, alignItems: 'flex-start' }}>
        {days.map((day) => (
          <Tappable
            key={day.date}
            aria-label={spokenDay(day, formats)}
            onPress={() => handlers.onOpenDay(day.date)}
            style={{ flex: 1, minWidth: 0, alignItems: 'center' }}
          >
            <AppText kind="tag" color="quiet" maxFontSizeMultiplier={1.25} numberOfLines={1}>
              {formats.weekday(weekdayOf(day.date))}
            </AppText>
            <DayNumber date={day.date} selected={day.date === today} />
            {[day.off && text.calendar.offShort, day.trip].filter(Boolean).map((words) => (
              <AppText
                key={String(words)}
                kind="tiny"
                color="info"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {words}
              </AppText>
            ))}
          </Tappable>
        ))}
      </Inline>
      <View>
        {hours.map((hour) => (
          <View
            key={hour}
            aria-hidden
            style={{ height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: palette.line, overflow: 'hidden' }}
          >
            <AppText
              kind="tiny"
              color="quiet"
              allowFontScaling={false}
              numberOfLines={1}
              style={{ width: axisWidth }}
              centred
            >
              {formats.hour(hour)}
            </AppText>
          </View>
        ))}
        <View style={[StyleSheet.absoluteFill, { left: axisWidth, flexDirection: 'row' }]}>
          {days.map((day) => (
            <WeekColumn key={day.date} day={day} hours={hours} {...handlers} />
          ))}
        </View>
      </View>
    </GridCard>
  );
}
