import { readFileSync } from 'node:fs';
import { getAuth } from 'firebase-admin/auth';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { atCentreOf } from '@/features/places/place.logic';
import { imagePrefix, photosCollection } from '@/features/profiles/photo.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { firstSiteAt, placeAtSite } from '@/features/profiles/site.logic';
import { arrivalNotesCollection, studiosCollection } from '@/features/profiles/studio.collection';
import { notesOfSites } from '@/features/profiles/studio.logic';
import { db, forEachPerson, refOf, serverTime } from '@/functions/src/database';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { formatCollection } from '@/functions/src/migrations/format.collection';
import { CURRENT_FORMAT, migrate } from '@/functions/src/migrations/migrate';
import { dateIn } from '@/utils/time-zones';

import { withoutTriggers } from '../local/emulator-data';
import { runScript } from '../local/processes';
import { addAccount } from './accounts';
import { farJobs } from './far-jobs';
import { sampleInstructors, sampleJobs, sampleStudios } from './market';
import { CITIES, SAMPLE_INSTRUCTORS, SAMPLE_SIGN_INS, SAMPLE_STUDIOS } from './people';
import { jobRecord, studioRecord } from './records';
import { playStories } from './stories';

const emailOf = (id: string) => Object.values(SAMPLE_SIGN_INS).find((signIn) => signIn.id === id)?.email;

async function loadMarket() {
  const today = dateIn(CITIES.london.zone, Date.now());

  // An interrupted load may have left some of these behind.
  await getAuth().deleteUsers(
    [...SAMPLE_STUDIOS, ...SAMPLE_INSTRUCTORS, ...farJobs(today).map(({ studio }) => studio)].map(
      ({ id }) => id,
    ),
  );
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);

  const batch = db.batch();
  const far = farJobs(today);
  const farStudios = far.map(({ studio }) => ({ ...studio, sites: [firstSiteAt(atCentreOf(studio.place))] }));
  for (const { id, ...studio } of [...sampleStudios, ...farStudios]) {
    const logoUrl = imagePrefix('webp') + readFileSync(`dev/sample/logos/${id}.webp`, 'base64');
    await addAccount(id, 'studio', emailOf(id));
    batch.set(refOf(studiosCollection.doc({ userId: id })), studioRecord(id, { ...studio, logoUrl }));
    batch.set(refOf(photosCollection.doc({ userId: id })), { image: logoUrl });
    batch.set(refOf(arrivalNotesCollection.doc({ userId: id })), notesOfSites(studio.sites));
  }
  for (const { id, resume, availability } of sampleInstructors(today)) {
    await addAccount(id, 'instructor', emailOf(id));
    batch.set(refOf(resumesCollection.doc({ userId: id })), resume);
    if (availability) batch.set(refOf(availabilityCollection.doc({ userId: id })), availability);
  }
  for (const { id, record } of sampleJobs(today)) batch.set(refOf(jobsCollection.doc({ jobId: id })), record);

  for (const { studio, ...form } of far) {
    const place = placeAtSite(firstSiteAt(atCentreOf(studio.place)));
    batch.set(refOf(jobsCollection.doc({ jobId: `${studio.id}-0` })), jobRecord(studio, { ...form, place }));
  }
  batch.set(refOf(formatCollection.doc({})), { version: CURRENT_FORMAT });
  await batch.commit();
  await forEachPerson(SAMPLE_INSTRUCTORS, ({ id }) => refreshMatching(id));
  await playStories(today);
  await forEachPerson(SAMPLE_INSTRUCTORS, ({ id }) => refreshMatching(id));
}

runScript(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('Sample data is for the emulators only. Run npm run demo.');
  const marker = db.doc('demo/sampleData');
  // Data that an earlier release saved is brought up to date.
  if ((await marker.get()).exists) return migrate();
  await withoutTriggers(loadMarket);
  await marker.set({ loadedAt: serverTime });
});
