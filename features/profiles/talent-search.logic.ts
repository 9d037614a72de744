import type { Apparatus, JobType } from '@/constants/teaching';
import { searchCells } from '@/features/places/cells.logic';
import { firstLimit, type Search } from '@/services/search.logic';
import { fold } from '@/utils/fold';
import { isInside, type Circle } from '@/utils/geo';

import { resumesCollection, type Resume } from './resume.collection';

type TalentFilters = {
  circle: Circle | null;
  apparatus: Apparatus | null;
  type: JobType | null;
  certification: string;
};

export const talentQuery = (circle: Circle | null, apparatus: Apparatus | null) =>
  resumesCollection.query({
    where: [
      ['status', '==', 'published'],
      ['visible', '==', true],
      ['cells', 'array-contains-any', searchCells(circle, apparatus)],
    ],
    orderBy: [['updatedAt', 'desc']],
    limit: firstLimit(circle !== null),
  });

export function talentSearch({ circle, apparatus, type, certification }: TalentFilters): Search<Resume> {
  const words = fold(certification).split(' ').filter(Boolean);
  const isCertified = (resume: Resume) =>
    resume.certifications
      .map(({ name, body }) => fold(`${name} ${body}`))
      .some((held) => words.every((word) => held.includes(word)));
  return {
    query: talentQuery(circle, apparatus),
    keep: (resume) =>
      resume.place !== null &&
      isInside(resume.place, circle) &&
      (!type || resume.jobTypesWanted.includes(type)) &&
      (words.length === 0 || isCertified(resume)),
    readBudget: 150,
  };
}
