import { intersect } from '@/engine/class-sets';
import { coverAsksCollection, type CoverRequest } from '@/features/cover/cover.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { isInvolved } from '@/features/hiring/standing.logic';
import { jobStateOf } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';

import { forEachMatch, forEachPerson, inTransaction, matching, refOf } from '../database';
import { unlistedNoticeId } from '../jobs/job-unlisted';
import { parseSnapshot, readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';
import { askNoticeId } from './ask-regulars';

const KINDS = { covered: 'coverFilled', cancelled: 'coverCancelled', missed: 'coverMissed' } as const;

/** A job that ends with its request tells applicants too. Sharing that notice's id makes the two one push. */
function offerNoticeId(request: CoverRequest, job: Job) {
  const state = jobStateOf(job, Date.now());
  return state === 'open' ? `coverEnded_${request.id}` : unlistedNoticeId(state, job.id);
}

const tellOne = (request: CoverRequest, job: Job, instructorId: string) =>
  inTransaction(async (transaction) => {
    const ids = { requestId: request.id, jobId: job.id, instructorId };
    const reader = readerOf(transaction);
    const [contact, [ask], [booking]] = await Promise.all([
      openContact(transaction, request.studioId, instructorId),
      readMany(reader, [coverAsksCollection.doc(ids)]),
      readMany(reader, [bookingsCollection.doc(ids)]),
    ]);
    if (request.status === 'open' || ask?.live === false) return;
    if (ask) transaction.update(refOf(coverAsksCollection.doc(ids)), { live: false });

    const about = { ...aboutJob(job), classes: request.classes };
    const ending = { ...about, kind: KINDS[request.status] };
    const isHers = intersect(booking?.classes ?? [], request.classes).length > 0;
    if (isHers || ask?.state === 'notAsked' || ask?.state === 'dropped') return;

    if (!ask) contact.notify({ ...ending, id: offerNoticeId(request, job) });
    else if (ask.state === 'offered')
      contact.notify({ ...ending, id: offerNoticeId(request, job), requestId: request.id });
    else if (ask.state !== 'gaveUp')
      contact.notify({ ...ending, id: askNoticeId(request.id), requestId: request.id });
    else if (request.status === 'covered') {
      const classes = intersect(request.classes, job.taken);
      contact.notify({ ...about, kind: 'coverFound', jobId: ask.jobId, classes });
    }
  });

/** Tells those who were asked, answered or applied how a request ended, and the one who gave it up that it is covered. */
export async function announceEnd(request: CoverRequest, job: Job) {
  const ids = new Set<string>();
  await forEachMatch(matching(coverAsksCollection, { requestId: request.id, live: true }), (ask) =>
    ids.add(ask.get('instructorId')),
  );
  await forEachMatch(matching(applicationsCollection, { jobId: job.id }), (snapshot) => {
    const application = parseSnapshot(applicationsCollection, snapshot);
    if (!application || !isInvolved(application) || application.offeredAt < request.createdAt) return;
    if (intersect(application.offer, request.classes).length > 0) ids.add(application.instructorId);
  });
  await forEachPerson([...ids], (instructorId) => tellOne(request, job, instructorId));
}
