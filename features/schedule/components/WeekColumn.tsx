import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/primitives/Tappable';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useFormats, useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { MINUTE, minuteOfDay } from '@/utils/dates';
import { unique } from '@/utils/lists';

import { ENTRY_KINDS, type CalendarDay, type EntryLink } from '../calendar.logic';
import { stretchesOf, stretchesOverlap, targetOf, type Stretch } from '../week-grid.logic';
import { StretchShape } from './StretchShape';

/** At this height, the shortest shape is still 24 points tall. */
export const HOUR_HEIGHT = 48;

type Props = {
  day: CalendarDay;
  hours: number[];
  onOpenEntry(entry: EntryLink): void;
  onOpenDay(date: string): void;
  onAddAt?(date: string, hour: number): void;
};

export function WeekColumn({ day, hours, onOpenEntry, onOpenDay, onAddAt }: Props) {
  const palette = usePalette();
  const formats = useFormats();
  const today = useToday();
  const axis = { from: 60 * (hours[0] ?? 0), to: 60 * ((hours.at(-1) ?? 0) + 1) };
  const stretches = stretchesOf(day)
    .map((stretch) => ({
      ...stretch,
      from: Math.max(stretch.from, axis.from),
      to: Math.min(stretch.to, axis.to),
    }))
    .filter(({ from, to }) => from < to);

  const pointsOf = (minutes: number) => (minutes / 60) * HOUR_HEIGHT;
  const box = ({ from, to }: { from: number; to: number }) => ({
    top: pointsOf(from - axis.from),
    height: pointsOf(to - from),
  });

  function drawStretch(stretch: Stretch) {
    const { kind, entries } = stretch;
    const [first] = entries;
    if (!first) return null;
    const lanes = ENTRY_KINDS.filter((one) =>
      stretches.some((other) => other.kind === one && stretchesOverlap(stretch, other)),
    );
    const target = targetOf(stretch, stretches, (60 * TOUCH_TARGET) / HOUR_HEIGHT);
    const [jobId, otherJobId] = new Set(entries.map((entry) => entry.jobId));

    const names = unique(
      entries.map(({ title, party }) => [title, party?.name].filter(Boolean).join(', ')),
    ).slice(0, 3);
    const minutes = (Math.max(...entries.map(({ time }) => time.end)) - first.time.start) / MINUTE;
    const when = `${formats.day(day.date)}, ${formats.span(first.time.at, minutes)}`;
    const lane: ViewStyle = {
      left: `${(100 * lanes.indexOf(kind)) / lanes.length}%`,
      width: `${100 / lanes.length}%`,
    };

    return (
      <Tappable
        key={`${kind} ${stretch.from}`}
        aria-label={`${text.calendar.kinds[kind]}: ${names.join('; ')}, ${when}`}
        onPress={() => (jobId && !otherJobId ? onOpenEntry({ ...first, jobId }) : onOpenDay(day.date))}
        style={[styles.target, box(target), lane, { paddingTop: pointsOf(stretch.from - target.from) }]}
      >
        <StretchShape stretch={stretch} height={box(stretch).height} isNarrow={lanes.length > 1} />
      </Tappable>
    );
  }

  return (
    <View style={[styles.column, { borderColor: palette.line }]}>
      {day.windows.map(({ from, to }, index) => (
        <View
          key={index}
          style={[
            styles.wash,
            box({ from: minuteOfDay(from), to: minuteOfDay(to) }),
            { backgroundColor: palette.accentTint },
          ]}
        />
      ))}
      {day.off && <View style={[styles.wash, box(axis), { backgroundColor: palette.well }]} />}
      {/* Screen readers skip these, and add a class from the day. */}
      {onAddAt &&
        day.date >= today &&
        hours.map((hour) => (
          <Pressable
            key={hour}
            testID={`empty ${day.date} ${hour}`}
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPress={() => onAddAt(day.date, hour)}
            style={({ pressed }) => [{ height: HOUR_HEIGHT }, pressed && { backgroundColor: palette.line }]}
          />
        ))}
      {stretches.map(drawStretch)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1 },
  wash: { position: 'absolute', left: 0, right: 0, opacity: 0.75 },
  target: { position: 'absolute', minWidth: 0, minHeight: 0, justifyContent: 'flex-start' },
});
