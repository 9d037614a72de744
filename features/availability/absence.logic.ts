import type { DateRange } from '@/features/dates/days.logic';
import type { Place } from '@/features/places/place.logic';
import { keepClasses } from '@/features/timetable/class-sets.logic';
import { upcoming, within } from '@/features/timetable/classes.logic';

import { blankAvailability, type Commitment } from './availability.logic';
import { createDiary, type Engagement } from './diary.logic';
import { createFit } from './fit.logic';

/** Something new in her week that may fall over a booking: dates away, or classes elsewhere. */
export type Absence = DateRange | { commitment: Commitment; home: Place };

export function missedDuring(absence: Absence, { classes, zone, studioId }: Engagement, now: number) {
  const future = upcoming(classes, zone, now);
  if (!('commitment' in absence)) return within(future, absence);
  const diary = createDiary({ ...blankAvailability(absence.home), commitments: [absence.commitment] }, []);
  const judge = createFit(diary)({ ...absence.home, zone, studioId });
  return keepClasses(future, zone, diary.settledDate, (time) => judge(time) === 'clash');
}
