import { getAuth } from 'firebase-admin/auth';
import { arrayUnion, deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import type { ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import type { Stage } from '@/features/hiring/application.collection';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { blocksCollection } from '@/features/safety/safety.collection';
import { inTransaction, refOf } from '@/functions/src/database';
import { openContact } from '@/functions/src/safety/contact';
import type { FailureReason } from '@/localization/en/failures';
import { failureReason } from '@/services/failure.logic';
import { applicationOf, changeJob, hireInto, moveTo, releaseFrom, type Person } from '@/tests/support/world';
import { memo } from '@/utils/memo';

import { connectAs } from './client';

export const tally = { operations: 0, hires: 0, blocks: 0, deletions: 0 };
export const deletedPeople: Person[] = [];

const clientOf = memo((userId: string) => connectAs(userId));

/** Only the named refusals are a fair outcome of a race. Any other failure stops the run. */
export async function attempt<Result>(
  actorId: string,
  work: Promise<Result>,
  fair: FailureReason[],
  mayBeDenied = async () => false,
) {
  tally.operations++;
  try {
    return await work;
  } catch (error) {
    const reason = failureReason(error);
    if (fair.includes(reason)) return null;
    if (reason === 'denied' && (deletedPeople.some(({ id }) => id === actorId) || (await mayBeDenied())))
      return null;
    throw error;
  }
}

/** The rules give no reason, so a denial is fair only if `forbids` held just before or just after it. */
async function changeOwnApplication(
  job: Job,
  instructor: Person,
  changes: object,
  forbids: (stage: Stage, blockedOrClosed: boolean) => boolean,
) {
  const application = applicationOf(job, instructor);
  const isForbidden = () =>
    inTransaction(async (transaction) => {
      const contact = await openContact(transaction, job.studioId, instructor.id);
      const stage = (await transaction.get(application)).get('stage');
      const status = (await transaction.get(refOf(jobsCollection.doc({ jobId: job.id })))).get('status');
      return forbids(stage, contact.isBlocked || status === 'closed');
    });

  const wasForbidden = await isForbidden();
  const write = updateDoc(doc(clientOf(instructor.id), application.path), changes);
  return attempt(instructor.id, write, [], async () => wasForbidden || isForbidden());
}

const blockRef = (blockerId: string, blockedId: string) =>
  doc(clientOf(blockerId), blocksCollection.doc({ blockerId, blockedId }).path);

export const operations = {
  /** True if it booked classes. */
  async hire(job: Job, instructor: Person, classes = openClassSet(job, Date.now())) {
    const result = await attempt(job.studioId, hireInto(job, instructor, classes), [
      'withdrawn',
      'personUnavailable',
    ]);
    const booked = result?.outcome === 'hired' && classes.length > 0;
    if (booked) tally.hires++;
    return booked;
  },

  move: (job: Job, instructor: Person, stage: string) =>
    attempt(job.studioId, moveTo(job, instructor, stage), ['withdrawn', 'personUnavailable']),

  release: (job: Job, instructor: Person, classes: ClassSet, by = instructor) =>
    attempt(by.id, releaseFrom(job, instructor, classes, by), []),

  edit: (job: Job, timetable: Job['timetable']) =>
    attempt(job.studioId, changeJob(job, { timetable }), ['releaseFirst']),

  withdraw: (job: Job, instructor: Person) =>
    changeOwnApplication(
      job,
      instructor,
      { stage: 'withdrawn', stageChangedAt: serverTimestamp() },
      (stage) => stage === 'withdrawn' || stage === 'hired',
    ),

  offerMore: (job: Job, instructor: Person, classes: ClassSet) =>
    changeOwnApplication(
      job,
      instructor,
      { offer: arrayUnion(...classes), offerLapsed: false, offeredAt: serverTimestamp() },
      (stage, blockedOrClosed) => stage === 'withdrawn' || stage === 'declined' || blockedOrClosed,
    ),

  block(blocker: Person, { id: blockedId, name: blockedName }: Person) {
    tally.blocks++;
    const block = { blockerId: blocker.id, blockedId, blockedName, createdAt: serverTimestamp() };
    return attempt(blocker.id, setDoc(blockRef(blocker.id, blockedId), block), []);
  },

  unblock: (blocker: Person, blocked: Person) =>
    attempt(blocker.id, deleteDoc(blockRef(blocker.id, blocked.id)), []),

  async deleteAccount(person: Person) {
    if (deletedPeople.includes(person)) return;
    deletedPeople.push(person);
    tally.deletions++;
    await attempt(person.id, getAuth().deleteUser(person.id), []);
  },
};

export const times = <Item>(count: number, make: (index: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
