import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { useFormats } from '@/hooks/use-clock';
import { chunksOf } from '@/utils/lists';

import { marksOf, type CalendarDay } from '../calendar.logic';
import { DayNumber } from './DayNumber';
import { GridCard } from './GridCard';
import { Legend, MarkIcon, spokenDay } from './Marks';

const MAX_MARKS = 3;

export function MonthGrid({
  days,
  selected,
  onSelect,
}: {
  days: CalendarDay[];
  selected: string;
  onSelect(date: string): void;
}) {
  const formats = useFormats();
  // Classes elsewhere and calendar events repeat every week, so they give way when a day has more marks than room.
  const shownMarks = (day: CalendarDay) =>
    marksOf(day)
      .filter((mark, _, all) => (mark !== 'outside' && mark !== 'event') || all.length <= MAX_MARKS)
      .slice(0, MAX_MARKS);
  return (
    <GridCard>
      <Inline gap={null} aria-hidden>
        {formats.weekdays.map((weekday) => (
          <AppText key={weekday} kind="tag" color="quiet" maxFontSizeMultiplier={1.25} centred grow>
            {formats.weekday(weekday)}
          </AppText>
        ))}
      </Inline>
      <View>
        {chunksOf(days, 7).map((week, index) => (
          <Inline key={index} gap={null}>
            {week.map((day) => (
              <Tappable
                key={day.date}
                aria-label={spokenDay(day, formats)}
                onPress={() => onSelect(day.date)}
                style={styles.cell}
              >
                <DayNumber
                  date={day.date}
                  selected={day.date === selected}
                  muted={day.date.slice(0, 7) !== selected.slice(0, 7)}
                />
                <Inline gap={null} style={styles.marks}>
                  {shownMarks(day).map((mark) => (
                    <MarkIcon key={mark} mark={mark} />
                  ))}
                </Inline>
              </Tappable>
            ))}
          </Inline>
        ))}
      </View>
      <Legend days={days} />
    </GridCard>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: 2 },
  marks: { height: 16 },
});
