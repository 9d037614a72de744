import type { Apparatus, JobType } from '@/constants/teaching';
import { searchCells } from '@/features/places/cells.logic';
import { PAGE_SIZE, type QuerySpec, type Search } from '@/services/query.logic';
import { fold } from '@/utils/fold';
import { type Circle, isInside } from '@/utils/geo';

import { type Resume, resumeSchema } from './resume.logic';

type TalentFilters = {
  circle: Circle | null;
  apparatus: Apparatus | null;
  type: JobType | null;
  certification: string;
};

export const talentQuery = (circle: Circle | null, apparatus: Apparatus | null): QuerySpec => ({
  path: 'resumes',
  where: [
    ['status', '==', 'published'],
    ['visible', '==', true],
    ['cells', 'array-contains-any', searchCells(circle, apparatus)],
  ],
  orderBy: [['updatedAt', 'desc']],
  limit: PAGE_SIZE,
});

export function talentSearch({ circle, apparatus, type, certification }: TalentFilters): Search<Resume> {
  const words = fold(certification).split(' ').filter(Boolean);
  const isCertified = (resume: Resume) =>
    resume.certifications
      .map(({ name, body }) => fold(`${name} ${body}`))
      .some((held) => words.every((word) => held.includes(word)));
  return {
    query: talentQuery(circle, apparatus),
    schema: resumeSchema,
    keep: (resume) =>
      resume.place !== null &&
      isInside(resume.place, circle) &&
      (!type || resume.jobTypesWanted.includes(type)) &&
      (words.length === 0 || isCertified(resume)),
    readBudget: 150,
  };
}
