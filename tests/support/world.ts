import { randomBytes } from 'node:crypto';

import { addAccount } from '@/dev/sample/accounts';
import { CITIES } from '@/dev/sample/people';
import {
  applicationRecord,
  availabilityRecord,
  jobRecord,
  resumeRecord,
  studioRecord,
} from '@/dev/sample/records';
import type { ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import type { Role } from '@/features/account/account.logic';
import type { Availability } from '@/features/availability/availability.logic';
import { type Job, type JobForm, jobSchema } from '@/features/jobs/job.logic';
import { messageSchema, threadIdOf } from '@/features/messaging/message.logic';
import { totalUnread, unreadCounts, unreadPath } from '@/features/messaging/unread.logic';
import { noticeSchema, noticesQuery, noticeText } from '@/features/notifications/notice.logic';
import type { Resume } from '@/features/profiles/resume.logic';
import { db, readerOf, readList, serverTime } from '@/functions/src/database';
import { hire } from '@/functions/src/hiring/hire';
import { moveStage } from '@/functions/src/hiring/move-stage';
import { releaseClasses } from '@/functions/src/hiring/release';
import { applyBlock } from '@/functions/src/safety/apply-block';
import { fold } from '@/utils/fold';
import { pairId } from '@/utils/ids';

// Puts people and jobs straight into the emulator, for the server, phone, browser and stress tests.

export type Person = Awaited<ReturnType<typeof addPerson>>;

/** Ids are never reused, so that a late trigger from one test cannot touch the next. */
export const freshId = (name: string) =>
  `${fold(name)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, 12)}x${randomBytes(4).toString('hex')}`;

async function addPerson(name: string, role: Role) {
  const account = await addAccount(freshId(name), role);
  return { ...account, name, uid: account.id, token: {} };
}

export async function addStudio(
  name = 'Northlight Pilates',
  profile: Parameters<typeof studioRecord>[1] = {},
) {
  const studio = await addPerson(name, 'studio');
  await db.doc(`studios/${studio.id}`).set(studioRecord(studio.id, { name, ...profile }));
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
  await db.doc(`resumes/${instructor.id}`).set(resumeRecord(instructor.id, { displayName: name, ...resume }));
  if (availability)
    await setAvailability(instructor, { home: resume.place ?? CITIES.london, ...availability });
  return instructor;
}

export const setAvailability = ({ id }: Person, changes: Partial<Availability>) =>
  db.doc(`availability/${id}`).set(availabilityRecord(changes));

export const readJob = async (id: string) => jobSchema.parse((await readerOf().get([`jobs/${id}`]))[0]);

export async function addJob(studio: Person, form: Partial<JobForm> = {}) {
  const id = freshId('job');
  await db.doc(`jobs/${id}`).set(jobRecord(studio, form));
  return readJob(id);
}

export const applicationOf = (job: Job, instructor: Person) =>
  db.doc(`applications/${pairId(job.id, instructor.id)}`);

export const addApplication = (job: Job, instructor: Person, offer = openClassSet(job, Date.now())) =>
  applicationOf(job, instructor).set(applicationRecord(job, instructor.id, offer));

const between = (job: Job, instructor: Person) => ({ jobId: job.id, instructorId: instructor.id });
const ownerOf = (job: Job) => ({ uid: job.studioId, token: {} });

export const hireInto = (job: Job, instructor: Person, classes = openClassSet(job, Date.now())) =>
  hire.run({ ...between(job, instructor), classes }, ownerOf(job));

export const moveTo = (job: Job, instructor: Person, stage: string) =>
  moveStage.run({ ...between(job, instructor), stage }, ownerOf(job));

export const releaseFrom = (job: Job, instructor: Person, classes: ClassSet, by = instructor) =>
  releaseClasses.run({ ...between(job, instructor), classes }, by);

export async function addHire(job: Job, instructor: Person, classes?: ClassSet) {
  await addApplication(job, instructor, classes);
  return hireInto(job, instructor, classes);
}

export async function addMessage(sender: Person, recipient: Person, words = 'Hello') {
  const [id, threadId] = [freshId('message'), threadIdOf(sender.id, recipient.id)];
  const path = `threads/${threadId}/messages/${id}`;
  await db.doc(path).set({ clientId: id, threadId, senderId: sender.id, text: words, sentAt: serverTime });
  return messageSchema.parse((await readerOf().get([path]))[0]);
}

export async function addBlock(blocker: Person, blocked: Person) {
  const block = db.doc(`blocks/${pairId(blocker.id, blocked.id)}`);
  await block.set({
    blockerId: blocker.id,
    blockedId: blocked.id,
    blockedName: blocked.name,
    createdAt: serverTime,
  });
  await applyBlock(blocker.id, blocked.id);
  return block;
}

export const stored = async (path: string) => (await db.doc(path).get()).data();
export const storedIn = async (path: string) =>
  (await db.collection(path).get()).docs.map((one) => one.data());

/** Oldest first, in the words that the user reads. */
export const noticesOf = async ({ id }: Person) =>
  (await readList(readerOf(), noticesQuery(id), noticeSchema)).map(noticeText).reverse();

export const unreadOf = async ({ id }: Person) =>
  totalUnread(unreadCounts((await stored(unreadPath(id)))?.threads ?? {}));

/** What the push stand-in has accepted for an account. */
export async function pushesTo({ id }: Person) {
  const sent: { to: string; body: string; data: { userId: string } }[] = await (
    await fetch(`${process.env.EXPO_BASE_URL}/sent`)
  ).json();
  return sent.filter(({ data }) => data.userId === id);
}
