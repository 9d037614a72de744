import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import type { Resume } from './resume.collection';

type Paper = { name: string; expires: string };

/** Her papers that have an expiry date, the soonest first. The dates are her own word. */
export function papersOf({ insuranceExpires, firstAidExpires, certifications }: Resume): Paper[] {
  const all = [
    { name: text.papers.insurance, expires: insuranceExpires },
    { name: text.papers.firstAid, expires: firstAidExpires },
    ...certifications,
  ];
  return all
    .flatMap(({ name, expires }) => (expires ? [{ name, expires }] : []))
    .sort((a, b) => (a.expires < b.expires ? -1 : 1));
}

/** A paper holds through its expiry date. */
export const hasExpired = ({ expires }: Paper, date: string) => expires < date;

export const describePaper = (paper: Paper, today: string, formats: Formats) =>
  text.papers[hasExpired(paper, today) ? 'expired' : 'validUntil'](paper.name, formats.date(paper.expires));
