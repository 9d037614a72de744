import { intersect, isSubset, normalize } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { coverRequestsCollection } from '@/features/cover/cover.collection';
import {
  classesOfDay,
  countRegularsCall,
  coverFormSchema,
  hasStarted,
  requestCoverCall,
  type CoverTarget,
} from '@/features/cover/cover.logic';
import { coverableOf } from '@/features/cover/request-state.logic';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import { placeAtSite } from '@/features/profiles/site.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsQuery } from '@/features/regulars/regular.logic';
import type { Language } from '@/localization';
import { Refusal } from '@/services/failure.logic';
import { DAY, HOUR } from '@/utils/dates';

import { handler, transactionHandler } from '../calls';
import { inTransaction } from '../database';
import { ownJob } from '../jobs/own-job';
import { requireRoomForJob } from '../jobs/save-job';
import { consumeRateLimit } from '../rate-limits';
import { readerOf, readList, readOne, type Reader } from '../reading';
import { judgeRegulars } from './ask-regulars';
import { coverWording, newCoverJob } from './cover-job';
import { readRequests } from './requests';

export const REQUEST_LIMIT = { name: 'coverRequests', uses: 50, period: DAY };

/** Keeps a studio from mapping a regular's week by trying one time after another. */
const COUNT_LIMIT = { name: 'regularsCount', uses: 100, period: HOUR };

/** The job and classes that a target means. `save` is there if the job is a new one. */
async function readTarget(
  reader: Reader,
  target: CoverTarget,
  studioId: string,
  newJobId: string,
  { note = '', language = 'en' }: { note?: string; language?: Language } = {},
) {
  const now = Date.now();
  const requireAhead = (classes: ClassSet, zone: string) => {
    if (classes.length === 0) throw new Refusal('noClassChosen');
    if (hasStarted(classes, zone, now)) throw new Refusal('classStarted');
    return classes;
  };

  if ('jobId' in target) {
    const job = await ownJob(reader, target.jobId, studioId);
    const classes = requireAhead(normalize(target.classes), job.zone);
    if (!isSubset(classes, uncoveredClasses(job, now))) throw new Refusal('classNotOpen');
    return { job, classes: coverableOf(classes), save: null };
  }

  const studio = await readOne(reader, studiosCollection.doc({ userId: studioId }));
  if (!studio) throw new Refusal('studioProfileFirst');
  const site = studio.sites.find(({ id }) => id === target.siteId);
  if (!site) throw new Refusal('siteGone');
  const classes = requireAhead(classesOfDay(target), site.place.zone);
  const terms = {
    ...target,
    ...coverWording(target.apparatus, language),
    place: placeAtSite(site),
    payText: '',
    studioId,
    studioName: studio.name,
    originId: null,
  };
  return { ...newCoverJob(newJobId, terms, classes, note), classes };
}

export const requestCover = transactionHandler(
  requestCoverCall,
  ['studio'],
  async ({ requestId, target, note, language }, { id: studioId }, transaction) => {
    const reader = readerOf(transaction);
    const [sent, jobWithThatId] = await reader.get([
      coverRequestsCollection.doc({ requestId }),
      jobsCollection.doc({ jobId: requestId }),
    ]);
    if (sent?.studioId === studioId) return requestId;
    if (sent || jobWithThatId) throw new Refusal('denied');

    const { job, classes, save } = await readTarget(reader, target, studioId, requestId, { note, language });
    if (save && !coverFormSchema(job.zone).safeParse({ ...target, note }).success)
      throw new Refusal('badRequest');

    const requests = await readRequests(transaction, job);
    const earlier = requests.open.find(({ wanted }) => intersect(wanted, classes).length > 0);
    if (earlier && requests.unrequested(classes).length === 0) return earlier.id;

    if (save) await requireRoomForJob(transaction, studioId, 'open');
    if (!(await consumeRateLimit(transaction, studioId, REQUEST_LIMIT))) throw new Refusal('tooManyRequests');
    save?.(transaction);
    requests.start(requestId, classes, { note });
    return requestId;
  },
);

export const countRegulars = handler(countRegularsCall, ['studio'], async (target, { id: studioId }) => {
  const reader = readerOf();
  const [{ job, classes }, regulars, allowed] = await Promise.all([
    readTarget(reader, target, studioId, 'unsent'),
    readList(reader, regularsQuery('studio', studioId)),
    inTransaction((transaction) => consumeRateLimit(transaction, studioId, COUNT_LIMIT)),
  ]);
  if (!allowed) throw new Refusal('tooOften');

  const asked = (await judgeRegulars(regulars, job, classes)).filter(({ free }) => free.length > 0);
  const free = asked.filter(({ hasHours }) => hasHours).length;
  return { regulars: regulars.length, free, withoutHours: asked.length - free };
});
