import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Inline } from '@/components/primitives/Layout';
import { SPACE, TONES, type Tone } from '@/constants/tokens';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import { marksOf, type CalendarDay, type Mark } from '../calendar.logic';

/** Each mark has its own shape, so that none depends on colour. */
export const MARK_LOOKS: Record<Mark, { icon: IconName; tone: Tone }> = {
  booked: { icon: 'checkmark-circle', tone: 'accent' },
  outside: { icon: 'briefcase', tone: 'neutral' },
  event: { icon: 'calendar-clear', tone: 'neutral' },
  planned: { icon: 'sparkles', tone: 'warning' },
  offered: { icon: 'hourglass', tone: 'info' },
  invited: { icon: 'mail', tone: 'info' },
  uncovered: { icon: 'warning', tone: 'warning' },
  opening: { icon: 'add-circle-outline', tone: 'warning' },
  off: { icon: 'moon', tone: 'neutral' },
  trip: { icon: 'airplane', tone: 'info' },
};

export function MarkIcon({ mark, size = 13 }: { mark: Mark; size?: number }) {
  const { icon, tone } = MARK_LOOKS[mark];
  return <Icon name={icon} size={size} color={TONES[tone][0]} />;
}

export const spokenDay = (day: CalendarDay, formats: Formats) =>
  [formats.longDay(day.date), ...marksOf(day).map((mark) => text.calendar.kinds[mark])].join(', ');

export function Legend({ days }: { days: CalendarDay[] }) {
  return (
    <Inline wrap style={{ justifyContent: 'center', columnGap: SPACE.md }}>
      {[...new Set(days.flatMap(marksOf))].sort().map((mark) => (
        <Inline key={mark} gap="xs">
          <MarkIcon mark={mark} />
          <AppText kind="caption" color="quiet">
            {text.calendar.kinds[mark]}
          </AppText>
        </Inline>
      ))}
    </Inline>
  );
}
