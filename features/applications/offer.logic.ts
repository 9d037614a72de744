import { z } from 'zod';

import type { Diary } from '@/features/availability/diary.logic';
import { createFit, type Judge, type Obstacle, type Venue } from '@/features/availability/fit.logic';
import { keepClasses } from '@/features/timetable/class-sets.logic';
import { type ClassSet, classSetSchema, type ClassTime, hasClass } from '@/features/timetable/classes.logic';

const WAIVABLE = ['off', 'far', 'travel'] as const;

/** The classes that she offered in spite of an obstacle. Only she and the server read these. */
export const waiversSchema = z.object({ off: classSetSchema, far: classSetSchema, travel: classSetSchema });
export type Waivers = z.infer<typeof waiversSchema>;
export const NO_WAIVERS: Waivers = { off: [], far: [], travel: [] };
export const waiversPath = (instructorId: string, jobId: string) =>
  `availability/${instructorId}/waivers/${jobId}`;

function keepJudged(
  classes: ClassSet,
  venue: Venue,
  diary: Diary,
  passes: (judge: Judge, time: ClassTime) => boolean,
) {
  const judge = createFit(diary)(venue);
  return keepClasses(classes, venue.zone, diary.settledDate, (time) => passes(judge, time));
}

/** With no hours set, any class counts that nothing else rules out. */
export const freeClasses = (classes: ClassSet, venue: Venue, diary: Diary) =>
  keepJudged(classes, venue, diary, (judge, time) => judge(time, diary.hasHours ? [] : ['hours']) === 'free');

export function waiversFor(offer: ClassSet, venue: Venue, diary: Diary): Waivers {
  const facing = (obstacle: Obstacle, earlierOnes: Obstacle[]) =>
    keepJudged(offer, venue, diary, (judge, time) => judge(time, earlierOnes) === obstacle);
  return {
    off: facing('off', []),
    far: facing('far', ['off']),
    travel: facing('travel', ['off', 'far', 'clash']),
  };
}

/** The classes that do not clash, and have met no obstacle that is new since she offered them. */
export const stillPossible = (classes: ClassSet, venue: Venue, diary: Diary, waivers: Waivers) =>
  keepJudged(classes, venue, diary, (judge, time) => {
    const waived = WAIVABLE.filter((obstacle) => hasClass(waivers[obstacle], time, time.date));
    return judge(time, [...waived, 'hours']) === 'free';
  });
