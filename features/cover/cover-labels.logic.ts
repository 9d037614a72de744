import { countClasses } from '@/engine/class-sets';
import { firstClassOf, type ClassSet } from '@/engine/classes';
import type { Job } from '@/features/jobs/job.collection';
import { describePay } from '@/features/pay/rate.logic';
import { siteLabel } from '@/features/profiles/site.logic';
import type { Regular } from '@/features/regulars/regular.collection';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { MINUTE } from '@/utils/dates';

import type { CoverAsk, CoverRequest } from './cover.collection';
import type { RegularsCount } from './cover.logic';
import { coverableOf } from './request-state.logic';

const ANSWERS = ['booked', 'offered', 'asked', 'declined', 'dropped', 'notAsked'] as const;

/** "Mon 11 Jan, 06:00–06:50 and 2 more", with the zone if the phone's clock differs. */
export function describeFirstClass(classes: ClassSet, zone: string, formats: Formats) {
  const first = firstClassOf(classes, zone);
  if (!first) return '';
  const when = [
    `${formats.day(first.date)}, ${formats.span(first.at, first.minutes)}`,
    formats.zoneNote(zone, first.start),
  ];
  return text.cover.andMore(when.filter(Boolean).join(' '), (countClasses(coverableOf(classes)) ?? 1) - 1);
}

export const describeTerms = (job: Job, formats: Formats) =>
  [siteLabel(job), describePay(job, formats) || text.pay.notStated].join(' · ');

export function regularName(regulars: Regular[], instructorId: string) {
  return (
    regulars.find((regular) => regular.instructorId === instructorId)?.instructorName ??
    text.cover.formerRegular
  );
}

/** One line for each kind of answer, with at most so many names. */
export function describeAnswers(asks: CoverAsk[], regulars: Regular[], maxNames = Infinity) {
  return ANSWERS.flatMap((state) => {
    const names = asks
      .filter((ask) => ask.state === state)
      .map((ask) => regularName(regulars, ask.instructorId))
      .sort();
    if (names.length === 0) return [];
    const shown = names.slice(0, maxNames).join(', ');
    const line = text.cover.answers[state](
      names.length > maxNames ? text.cover.andOthers(shown, names.length - maxNames) : shown,
    );
    return [{ state, line }];
  });
}

export function describeAudience({ isOpenToAll, opensAt }: CoverRequest, formats: Formats, now: number) {
  if (isOpenToAll) return text.cover.audience.everyone;
  if (opensAt === null) return text.cover.audience.regulars;
  return opensAt <= now + MINUTE
    ? text.cover.audience.opening
    : text.cover.audience.at(formats.instant(opensAt, now));
}

export function describeCount({ regulars, free, withoutHours }: RegularsCount, opensToAll: boolean) {
  const { count } = text.cover;
  const withNobodyToAsk = opensToAll ? count.thenEveryone : count.thenNobody;
  return [
    regulars === 0 ? count.none : count.free(free, regulars),
    withoutHours > 0 && count.withoutHours(withoutHours),
    free + withoutHours === 0 && withNobodyToAsk,
  ]
    .filter(Boolean)
    .join(' ');
}
