import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { initialsOf } from '@/components/primitives/Avatar';
import { Icon } from '@/components/primitives/Icon';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { CORNER, SPACE, TONES, TOUCH_TARGET } from '@/constants/tokens';
import { useFormats } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { minuteOfDay, timeOfMinute } from '@/utils/dates';

import { ENTRY_KINDS, stretchesOf, type CalendarDay, type EntryLink, type Stretch } from '../calendar.logic';
import { MARK_LOOKS, MarkIcon } from './Marks';

export const HOUR_HEIGHT = 28;

type Props = {
  day: CalendarDay;
  firstHour: number;
  onOpenEntry(entry: EntryLink): void;
  onOpenDay(date: string): void;
};

function StretchShape({
  stretch: { kind, entries },
  height,
  narrow,
}: {
  stretch: Stretch;
  height: number;
  narrow: boolean;
}) {
  const palette = usePalette();
  const [color, tint] = TONES[MARK_LOOKS[kind].tone];
  const ink = kind === 'booked' ? 'onAccent' : color;
  const jobs = new Set(entries.map(({ jobId }) => jobId)).size;
  const look = {
    height,
    backgroundColor: palette[kind === 'booked' ? color : tint],
    borderColor: palette[color],
  };
  return (
    <Inline wrap gap={null} style={[styles.shape, look, kind === 'opening' && styles.dashed]}>
      <Icon name={MARK_LOOKS[kind].icon} size={13} color={ink} />
      {(jobs > 1 || !narrow) && (
        <AppText kind="tiny" color={ink} allowFontScaling={false}>
          {jobs > 1 ? jobs : initialsOf(entries[0]?.detail || entries[0]?.title || '')}
        </AppText>
      )}
    </Inline>
  );
}

export function WeekColumn({ day, firstHour, onOpenEntry, onOpenDay }: Props) {
  const palette = usePalette();
  const formats = useFormats();
  const stretches = stretchesOf(day);
  const box = (from: number, to: number) => ({
    top: (from / 60 - firstHour) * HOUR_HEIGHT,
    height: ((to - from) / 60) * HOUR_HEIGHT,
  });

  function drawStretch(stretch: Stretch) {
    const { top, height } = box(stretch.from, stretch.to);
    const lanes = ENTRY_KINDS.filter((kind) =>
      stretches.some((other) => other.kind === kind && other.from < stretch.to && stretch.from < other.to),
    );
    const [jobId, otherJobId] = new Set(stretch.entries.map((entry) => entry.jobId));
    const [first] = stretch.entries;
    const titles = [...new Set(stretch.entries.map(({ title }) => title))].slice(0, 3).join(', ');
    return (
      <Tappable
        key={`${stretch.kind} ${stretch.from}`}
        aria-label={`${text.calendar.kinds[stretch.kind]}: ${titles}, ${formats.day(day.date)}, ${formats.span(timeOfMinute(stretch.from), stretch.to - stretch.from)}`}
        onPress={() =>
          first && jobId && !otherJobId ? onOpenEntry({ ...first, jobId }) : onOpenDay(day.date)
        }
        style={[
          styles.target,
          {
            top: top - Math.max(0, TOUCH_TARGET - height) / 2,
            left: `${(100 * lanes.indexOf(stretch.kind)) / lanes.length}%`,
            width: `${100 / lanes.length}%`,
          },
        ]}
      >
        <StretchShape stretch={stretch} height={Math.max(height, 18)} narrow={lanes.length > 1} />
      </Tappable>
    );
  }

  return (
    <View style={[styles.column, { borderColor: palette.line }]}>
      {day.windows.map(({ from, to }, index) => (
        <View
          key={index}
          style={[
            styles.window,
            box(minuteOfDay(from), minuteOfDay(to)),
            { backgroundColor: palette.accentTint },
          ]}
        />
      ))}
      {day.off && (
        <View style={[styles.window, styles.off, { backgroundColor: palette.well }]}>
          <MarkIcon mark="off" size={16} />
        </View>
      )}
      {stretches.map(drawStretch)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderLeftWidth: 1 },
  window: { position: 'absolute', left: 0, right: 0, opacity: 0.75 },
  off: { top: 0, bottom: 0, alignItems: 'center', paddingTop: SPACE.sm },
  target: { position: 'absolute', minWidth: 0, paddingHorizontal: 1 },
  shape: {
    justifyContent: 'center',
    alignContent: 'center',
    columnGap: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: CORNER.small,
  },
  dashed: { borderStyle: 'dashed' },
});
