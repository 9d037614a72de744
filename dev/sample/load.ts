import { getAuth } from 'firebase-admin/auth';
import { readFileSync } from 'node:fs';

import { JPEG_PREFIX } from '@/features/profiles/photo.logic';
import { db, serverTime } from '@/functions/src/database';
import { dateIn } from '@/utils/time-zones';

import { withoutTriggers } from '../local/emulator-data';
import { runScript } from '../local/processes';
import { addAccount } from './accounts';
import { sampleInstructors, sampleJobs, sampleStudios } from './market';
import { CITIES, SAMPLE_INSTRUCTORS, SAMPLE_SIGN_INS, SAMPLE_STUDIOS } from './people';
import { studioRecord } from './records';
import { playStories } from './stories';

const emailOf = (id: string) => Object.values(SAMPLE_SIGN_INS).find((signIn) => signIn.id === id)?.email;

async function loadMarket() {
  const today = dateIn(CITIES.london.zone, Date.now());
  // An interrupted load may have left some of these behind.
  await getAuth().deleteUsers([...SAMPLE_STUDIOS, ...SAMPLE_INSTRUCTORS].map(({ id }) => id));
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);

  const batch = db.batch();
  for (const { id, ...studio } of sampleStudios) {
    await addAccount(id, 'studio', emailOf(id));
    batch.set(db.doc(`studios/${id}`), studioRecord(id, studio));
  }
  for (const { id, resume, availability } of sampleInstructors(today)) {
    await addAccount(id, 'instructor', emailOf(id));
    batch.set(db.doc(`resumes/${id}`), resume);
    if (availability) batch.set(db.doc(`availability/${id}`), availability);
  }
  for (const { id, record } of sampleJobs(today)) batch.set(db.doc(`jobs/${id}`), record);

  const logo = JPEG_PREFIX + readFileSync('dev/sample/logo.jpg', 'base64');
  batch.update(db.doc(`studios/${SAMPLE_SIGN_INS.studio.id}`), { logoUrl: logo });
  batch.set(db.doc(`photos/${SAMPLE_SIGN_INS.studio.id}`), { image: logo });
  await batch.commit();
  await playStories(today);
}

runScript(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('Sample data is for the emulators only. Run npm run demo.');
  const marker = db.doc('demo/sampleData');
  if ((await marker.get()).exists) return;
  await withoutTriggers(loadMarket);
  await marker.set({ loadedAt: serverTime });
});
