import type { Apparatus, JobType } from '@/constants/teaching';
import { searchCells } from '@/features/places/cells.logic';
import { filterIf, whereEqual } from '@/services/query.logic';
import { firstLimit, type Search } from '@/services/search.logic';
import { isInside, type Circle } from '@/utils/geo';

import { certificationFilter } from './certifications.logic';
import { exactSearch, whereNameHas } from './name-search.logic';
import { resumesCollection, type Resume } from './resume.collection';

type TalentFilters = {
  circle: Circle | null;
  apparatus: Apparatus | null;
  type: JobType | null;
  certification: string;
  relocates?: boolean;
};

const VISIBLE = whereEqual({ status: 'published', visible: true });

export const talentQuery = (circle: Circle | null, apparatus: Apparatus | null, relocates = false) =>
  resumesCollection.query({
    where: [
      ...VISIBLE,
      ['cells', 'array-contains-any', searchCells(circle, apparatus)],
      ...filterIf('relocate', relocates || null),
    ],
    orderBy: [['updatedAt', 'desc']],
    limit: firstLimit(circle !== null),
  });

export function talentSearch({
  circle,
  apparatus,
  type,
  certification,
  relocates,
}: TalentFilters): Search<Resume> {
  const isCertified = certificationFilter(certification);

  return {
    query: talentQuery(circle, apparatus, relocates),
    keep: (resume) =>
      resume.place !== null &&
      isInside(resume.place, circle) &&
      (!type || resume.jobTypesWanted.includes(type)) &&
      isCertified(resume.certifications),
    readBudget: 150,
  };
}

export const talentNameSearch = (words: string[]) =>
  exactSearch(resumesCollection.query({ where: [...VISIBLE, ...whereNameHas(words)] }));
