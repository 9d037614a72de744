import { countClasses } from '@/engine/class-sets';
import { firstClassOf } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import { describeAmount, describeClasses } from '@/features/jobs/class-labels.logic';
import { describeChanges } from '@/features/jobs/job-changes.logic';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import { describeRate } from '@/features/pay/rate.logic';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import type { Notice } from './notice.collection';

/** What a lock screen has room for. */
const IN_A_SENTENCE = { groups: 2, dates: 3 };

/** "Wed 13 Jan, 07:00", or how many classes and when. Null if there are none. */
function describeWhen({ classes = [], zone }: Notice, formats: Formats, limits: typeof IN_A_SENTENCE) {
  const first = firstClassOf(classes, zone ?? 'UTC');
  if (!first) return null;
  const when =
    countClasses(classes) === 1
      ? `${formats.day(first.date)}, ${formats.time(first.at)}`
      : `${describeAmount(classes)}: ${describeClasses(classes, formats, limits).join('; ')}`;
  return [when, zone && formats.zoneNote(zone, first.start)].filter(Boolean).join(', ');
}

function stageSentences({ stage = 'new', offerLapsed }: Notice, who: string, when: string | null) {
  const confirm = offerLapsed && text.notices.confirmOffer;
  if (stage === 'hired') return [text.notices.hired(who, when), confirm];
  const moved =
    stage === 'declined' ? text.notices.declined(who) : text.notices.moved(who, text.stages[stage]);
  return [moved, when && text.notices.noLongerBooked(when), confirm];
}

function sentencesOf(notice: Notice, role: Role, when: string | null, formats: Formats) {
  const { kind, senderName = text.notices.someone[role], changes = {} } = notice;
  const who = senderName || text.common.deletedUser;
  switch (kind) {
    case 'stage':
      return stageSentences(notice, who, when);
    case 'released':
      return [text.notices.released[role](who, when)];
    case 'coverAsked':
    case 'coverOpening':
    case 'coverTaken':
    case 'coverBooked':
    case 'openingAway':
      return [text.notices[kind](who, when, notice.site)];
    case 'jobChanged':
    case 'timetable':
      return [
        text.notices.jobChanged(who),
        ...describeChanges(changes, formats),
        when && text.notices.dropped(when),
        changes.rate && notice.stage === 'hired' && text.notices.bookedKeepRate,
        notice.offerLapsed && text.notices.agreeToRate,
      ];
    default:
      return [text.notices[kind](who, when)];
  }
}

export const noticeTitle = ({ jobTitle }: Notice) => (jobTitle ? shownTitle(jobTitle) : text.regulars.title);

/** Who did what to which classes, for a reader of this role. It goes under the job's title. */
export function noticeText(notice: Notice, role: Role, formats: Formats, limits = IN_A_SENTENCE) {
  const when = describeWhen(notice, formats, limits);
  const rate = notice.rate && text.notices.rate(describeRate(notice.rate, formats));
  const pay = notice.payText && text.notices.pay(notice.payText);
  const note = notice.note && text.notices.note(notice.note);
  return [...sentencesOf(notice, role, when, formats), rate, pay, note].filter(Boolean).join(' ');
}
