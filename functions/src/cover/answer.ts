import type { Transaction } from 'firebase-admin/firestore';

import { intersect, isSubset, normalize, subtract, union } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { bookableClasses, conflictsBy } from '@/engine/offers';
import {
  coverAsksCollection,
  coverRequestsCollection,
  type CoverAsk,
  type CoverRequest,
} from '@/features/cover/cover.collection';
import { declineCoverCall, hasStarted, takeCoverCall } from '@/features/cover/cover.logic';
import { openClassesOf, REFUSALS_OF_ENDED, requestStateOf } from '@/features/cover/request-state.logic';
import {
  acceptedConflictsCollection,
  applicationsCollection,
} from '@/features/hiring/application.collection';
import { newApplication } from '@/features/hiring/application.logic';
import { bindingOffer, isInvolved } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import { Refusal } from '@/services/failure.logic';
import { sameValue } from '@/utils/edits';

import { transactionHandler } from '../calls';
import { refOf, serverTime } from '../database';
import { readApplicant, type Applicant } from '../hiring/applicant';
import { readWeek } from '../hiring/bookable';
import { addToBooking } from '../hiring/bookings';
import { readerOf, readOne } from '../reading';
import { aboutWork, openContact } from '../safety/contact';
import { askNoticeId } from './ask-regulars';
import { updateRequest } from './requests';

/** Her part in a request. Only someone who is a regular at this moment has one. */
async function readAsk(transaction: Transaction, requestId: string, instructorId: string) {
  const reader = readerOf(transaction);
  const ids = { requestId, instructorId };
  const [request, ask] = await Promise.all([
    readOne(reader, coverRequestsCollection.doc(ids)),
    readOne(reader, coverAsksCollection.doc(ids)),
  ]);
  if (!request) throw new Refusal('notRegular');

  const { jobId, studioId } = request;
  const [regular, toStudio, toHer, applicant] = await Promise.all([
    readOne(reader, regularsCollection.doc({ studioId, instructorId })),
    openContact(transaction, instructorId, studioId),
    openContact(transaction, studioId, instructorId),
    readApplicant(transaction, { jobId, instructorId }),
  ]);
  if (!ask || regular?.status !== 'regular' || !toStudio.isOpen) throw new Refusal('notRegular');
  if (!applicant?.job || (applicant.hasApplied && !applicant.application)) throw new Refusal('unreadable');

  const answer = (state: CoverAsk['state'], fields?: object) => {
    transaction.update(refOf(coverAsksCollection.doc(ids)), { state });
    updateRequest(transaction, request, fields);
  };
  return { request, ask, regular, toStudio, toHer, answer, applicant: { ...applicant, job: applicant.job } };
}

function requireOpenClasses(request: CoverRequest, ask: CoverAsk, job: Job, classes: ClassSet) {
  const now = Date.now();
  if (hasStarted(classes, job.zone, now)) throw new Refusal('classStarted');
  const state = requestStateOf(request, job, now);
  if (state !== 'open') throw new Refusal(REFUSALS_OF_ENDED[state]);
  if (isSubset(classes, job.taken)) throw new Refusal('alreadyCovered');
  if (!isSubset(classes, intersect(openClassesOf(request, job, now), ask.classes)))
    throw new Refusal('coverChanged');
}

/** Her yes is an offer like any other. What she offered before stays only if it still binds her. */
function writeOffer(
  transaction: Transaction,
  applicant: Applicant & { job: Job },
  classes: ClassSet,
  books: boolean,
) {
  const { job, application, instructorId, booked } = applicant;
  const stands = application !== null && isInvolved(application);
  const earlier = application ? bindingOffer(application, job, Date.now()) : [];
  const fresh = newApplication(job, instructorId, {
    note: application?.note ?? '',
    offer: union(earlier, [...booked, ...classes]),
  });

  transaction.set(
    refOf(applicationsCollection.doc(applicant)),
    {
      ...fresh,
      offeredAt: serverTime,
      ...(stands ? { stage: application.stage } : { stageChangedAt: serverTime }),
      ...(!application && { createdAt: serverTime }),
      ...(books && { tookCoverAt: serverTime }),
    },
    { merge: true },
  );
}

/** The first yes is booked, by the same writer and after the same checks as a hire. */
export const takeCover = transactionHandler(
  takeCoverCall,
  ['instructor'],
  async (input, caller, transaction) => {
    const { request, ask, regular, toStudio, toHer, answer, applicant } = await readAsk(
      transaction,
      input.requestId,
      caller.id,
    );
    const { job, application } = applicant;
    const classes = normalize(input.classes);
    if (classes.length === 0) throw new Refusal('noClassChosen');
    if (isSubset(classes, applicant.booked)) return 'booked';
    requireOpenClasses(request, ask, job, classes);
    if (!sameValue(input.rate, job.rate)) throw new Refusal('jobChanged');

    const week = await readWeek(readerOf(transaction), job, caller.id);
    if (!week) throw new Refusal('unreadable');
    const accepted = conflictsBy((obstacle) =>
      union(
        subtract(week.accepted[obstacle], classes),
        intersect(input.acceptedConflicts[obstacle], classes),
      ),
    );
    if (!isSubset(classes, bookableClasses(classes, job, week.schedule, accepted, Date.now())))
      throw new Refusal('notFree');

    transaction.set(refOf(acceptedConflictsCollection.doc(applicant)), accepted, { merge: true });
    writeOffer(transaction, applicant, classes, !request.needsConfirming);
    if (request.needsConfirming) {
      answer('offered');
      return 'offered';
    }

    addToBooking(transaction, applicant, classes, regular.instructorName);
    if (application?.stage !== 'hired') toHer.setStage(job.id, 'hired');
    answer('booked', { wanted: subtract(request.wanted, classes) });

    const news = { ...aboutWork(job), classes };
    toStudio.notify({
      ...news,
      kind: 'coverTaken',
      senderName: regular.instructorName,
      requestId: request.id,
    });
    toHer.notify({ ...news, kind: 'coverBooked', id: askNoticeId(request.id) });
    return 'booked';
  },
);

/** Also takes back a yes that the studio has not confirmed. What she is booked for stays. */
export const declineCover = transactionHandler(
  declineCoverCall,
  ['instructor'],
  async ({ requestId }, caller, transaction) => {
    const { request, ask, answer, applicant } = await readAsk(transaction, requestId, caller.id);
    const { application, booked } = applicant;
    if (intersect(booked, request.classes).length > 0) throw new Refusal('alreadyBooked');
    if (!ask.live || ask.state === 'declined' || ask.state === 'gaveUp') return;

    if (ask.state === 'offered' && application)
      transaction.update(refOf(applicationsCollection.doc(applicant)), {
        offer: subtract(application.offer, ask.classes),
      });
    answer('declined');
  },
);
