import { randomBytes } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { addAccount } from '@/dev/sample/accounts';
import { readJob, storeMessage } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import {
  applicationRecord,
  availabilityRecord,
  jobRecord,
  resumeRecord,
  studioRecord,
} from '@/dev/sample/records';
import { retryClosedTransactions } from '@/dev/stand-ins/emulator-transactions';
import type { ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import type { Role } from '@/features/account/account.logic';
import { availabilityCollection, type Availability } from '@/features/availability/availability.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection, type Job, type JobForm } from '@/features/jobs/job.collection';
import { jobFormOf } from '@/features/jobs/job.logic';
import { unreadCollection } from '@/features/messaging/message.collection';
import { totalUnread, unreadCounts } from '@/features/messaging/unread.logic';
import { noticeText } from '@/features/notifications/notice-text.logic';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { noticesQuery } from '@/features/notifications/notice.logic';
import { resumesCollection, type Resume } from '@/features/profiles/resume.collection';
import { arrivalNotesCollection, studiosCollection } from '@/features/profiles/studio.collection';
import { notesOfSites } from '@/features/profiles/studio.logic';
import { blocksCollection } from '@/features/safety/safety.collection';
import { db, refOf, serverTime } from '@/functions/src/database';
import { hire } from '@/functions/src/hiring/hire';
import { moveStage } from '@/functions/src/hiring/move-stage';
import { releaseClasses } from '@/functions/src/hiring/release';
import { editJob } from '@/functions/src/jobs/edit-job';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { readerOf, readList, readOne } from '@/functions/src/reading';
import { applyBlock } from '@/functions/src/safety/apply-block';
import { editBetween } from '@/utils/edits';
import { fold } from '@/utils/fold';

import { british } from './dates';

// Puts people and jobs straight into the emulator, for the server, phone, browser and stress tests.

retryClosedTransactions();

export type Person = Awaited<ReturnType<typeof addPerson>>;

/** Ids are never reused, so that a late trigger from one test cannot touch the next. */
export const freshId = (name: string) =>
  `${fold(name)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 12)}x${randomBytes(4).toString('hex')}`;

async function addPerson(name: string, role: Role) {
  const account = await addAccount(freshId(name), role);
  return { ...account, name, role, uid: account.id, token: {} };
}

export async function addStudio(
  name = 'Northlight Pilates',
  profile: Parameters<typeof studioRecord>[1] = {},
) {
  const studio = await addPerson(name, 'studio');
  await refOf(studiosCollection.doc({ userId: studio.id })).set(
    studioRecord(studio.id, { name, ...profile }),
  );
  if (profile.sites)
    await refOf(arrivalNotesCollection.doc({ userId: studio.id })).set(notesOfSites(profile.sites));
  return studio;
}

/** She has a published résumé and is free all day, unless `availability` is null. */
export async function addInstructor(
  name = 'Maya Okafor',
  {
    availability = {},
    ...resume
  }: Partial<Omit<Resume, 'id' | 'availability'>> & { availability?: Partial<Availability> | null } = {},
) {
  const instructor = await addPerson(name, 'instructor');
  await refOf(resumesCollection.doc({ userId: instructor.id })).set(
    resumeRecord(instructor.id, { displayName: name, ...resume }),
  );
  if (availability)
    await setAvailability(instructor, { home: resume.place ?? CITIES.london, ...availability });
  else await refreshMatching(instructor.id);
  return instructor;
}

/** This, hiring and releasing also do the trigger's work on her matching record, since none fires in the server tests. */
export async function setAvailability({ id }: Person, changes: Partial<Availability>) {
  await refOf(availabilityCollection.doc({ userId: id })).set(availabilityRecord(changes));
  await refreshMatching(id);
}

export async function addJob(studio: Person, form: Partial<JobForm> = {}) {
  const id = freshId('job');
  await refOf(jobsCollection.doc({ jobId: id })).set(jobRecord(studio, form));
  return readJob(id);
}

export const applicationOf = (job: Job, instructor: Person) =>
  refOf(applicationsCollection.doc(between(job, instructor)));

export const bookingOf = (job: Job, instructor: Person) =>
  readOne(readerOf(), bookingsCollection.doc(between(job, instructor)));

export const addApplication = (job: Job, instructor: Person, offer = openClassSet(job, Date.now())) =>
  applicationOf(job, instructor).set(applicationRecord(job, instructor.id, offer));

const between = (job: Job, instructor: Person) => ({ jobId: job.id, instructorId: instructor.id });
const ownerOf = (job: Job) => ({ uid: job.studioId, token: {} });

export const hireInto = (job: Job, instructor: Person, classes = openClassSet(job, Date.now())) =>
  hire
    .run({ ...between(job, instructor), classes }, ownerOf(job))
    .finally(() => refreshMatching(instructor.id));

export const moveTo = (job: Job, instructor: Person, stage: string) =>
  moveStage.run({ ...between(job, instructor), stage }, ownerOf(job));

export const changeJob = (job: Job, changes: Partial<JobForm>) =>
  editJob.run(
    { jobId: job.id, edit: editBetween(jobFormOf(job), { ...jobFormOf(job), ...changes }) },
    ownerOf(job),
  );

export const releaseFrom = (job: Job, instructor: Person, classes: ClassSet, by = instructor) =>
  releaseClasses
    .run({ ...between(job, instructor), classes }, by)
    .finally(() => refreshMatching(instructor.id));

export async function addHire(job: Job, instructor: Person, classes?: ClassSet) {
  await addApplication(job, instructor, classes);
  return hireInto(job, instructor, classes);
}

export const addMessage = (sender: Person, recipient: Person, words = 'Hello') =>
  storeMessage(sender.id, recipient.id, words);

export async function addBlock(blocker: Person, blocked: Person) {
  const block = refOf(blocksCollection.doc({ blockerId: blocker.id, blockedId: blocked.id }));
  await block.set({
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName: blocked.name,
    createdAt: serverTime,
  });
  await applyBlock(blocker.id, blocked.id);
  return block;
}

export async function addNotices({ id: userId }: Person, job: Job, count: number) {
  const notice = { kind: 'offerChanged', jobId: job.id, jobTitle: job.title, createdAt: serverTime };
  for (let index = 0; index < count; index++)
    await refOf(noticesCollection.doc({ userId, noticeId: `n${index}` })).set(notice);
}

export const stored = async (path: string) => (await db.doc(path).get()).data();
export const storedIn = async (path: string) =>
  (await db.collection(path).get()).docs.map((one) => one.data());

/** Oldest first, in the words that the user reads. */
export const noticesOf = async ({ id, role }: Person) =>
  (await readList(readerOf(), noticesQuery(id))).map((notice) => noticeText(notice, role, british)).reverse();

export const unreadOf = async ({ id }: Person) =>
  totalUnread(unreadCounts((await readOne(readerOf(), unreadCollection.doc({ userId: id })))?.threads ?? {}));

/** What the push stand-in has accepted for an account. */
export async function pushesTo({ id }: Person) {
  const sent: { to: string; body: string; data: { userId: string } }[] = await (
    await fetch(`${process.env.EXPO_BASE_URL}/sent`)
  ).json();
  return sent.filter(({ data }) => data.userId === id);
}

export async function everythingStored(parent: Firestore | DocumentReference = db): Promise<string> {
  const documents = await Promise.all((await parent.listCollections()).map((one) => one.listDocuments()));
  const texts = documents
    .flat()
    .map(async (one) => JSON.stringify((await one.get()).data()) + (await everythingStored(one)));
  return (await Promise.all(texts)).join();
}
