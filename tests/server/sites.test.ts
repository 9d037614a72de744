import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { sampleJobForm } from '@/dev/sample/records';
import { setOfClass } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { placeAtSite, type Site, type SiteForm } from '@/features/profiles/site.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { studioSearch } from '@/features/profiles/studio.logic';
import { eraseAccount } from '@/functions/src/account/erase';
import { db } from '@/functions/src/database';
import { readArrivalNotes } from '@/functions/src/hiring/arrival-notes';
import { closeJob } from '@/functions/src/jobs/closing';
import { followSites } from '@/functions/src/jobs/job-site';
import { saveJob } from '@/functions/src/jobs/save-job';
import { saveStudio } from '@/functions/src/profiles/save-studio';
import { readerOf, readList, readOne } from '@/functions/src/reading';
import { MINUTE, weekdayOf } from '@/utils/dates';
import type { Point } from '@/utils/geo';

import { block } from '../support/dates';
import { SOHO, UXBRIDGE } from '../support/sites';
import {
  addApplication,
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  bookingOf,
  changeJob,
  everythingStored,
  hireInto,
  noticesOf,
  releaseFrom,
  storedIn,
  type Person,
} from '../support/world';
import { changeAndFollowJob, editAndFollow } from './triggers';

let maya: Person, studio: Person;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [
    await addInstructor(),
    await addStudio('Northlight Pilates', { sites: [SOHO, UXBRIDGE] }),
  ];
});

const jobAt = (site: Site, at = '18:00') =>
  addJob(studio, { ...block([2], [at], 4), place: placeAtSite(site) });
const notesFor = (job: Job, person = maya) => readArrivalNotes.run({ jobId: job.id }, person);
const readStudio = () => readOne(readerOf(), studiosCollection.doc({ userId: studio.id }));

/** From a phone that last saw both sites as they began. */
async function saveSites(sites: SiteForm[]) {
  const before = await readStudio();
  await saveStudio.run(
    { edit: { base: { sites: [SOHO, UXBRIDGE] }, edited: { sites } }, photo: null },
    studio,
  );
  await followSites(before, await readStudio());
}

describe('a studio’s sites', () => {
  it('merge from two phones, with no arrival notes on the public profile', async () => {
    await saveSites([{ ...SOHO, address: '2 Dean Street' }, UXBRIDGE]);
    await saveSites([{ ...SOHO, arrivalNotes: 'Door code 3333' }]);

    expect((await readStudio())!.sites).toMatchObject([{ name: 'Soho', address: '2 Dean Street' }]);
    expect(await storedIn(`studios/${studio.id}/private`)).toEqual([{ bySite: { main: 'Door code 3333' } }]);
    expect(JSON.stringify(await storedIn('studios'))).not.toContain('Door code');
  });

  it('number from 1 to 20', async () => {
    const many = (count: number) =>
      Array.from({ length: count }, (_, index) => ({ ...SOHO, id: `site${index}` }));
    for (const count of [0, 21]) await expect(saveSites(many(count))).rejects.toThrow('badRequest');
    await saveSites(many(20));
    expect((await readStudio())!.sites).toHaveLength(20);
  });

  it('each make it findable, by distance and by country', async () => {
    await saveSites([SOHO, { ...UXBRIDGE, place: CITIES.lisbon }]);
    async function finds(centre: Point | null, country: string | null) {
      const { query, keep } = studioSearch({
        circle: centre && { centre, radiusKm: 10 },
        country,
        apparatus: 'mat',
      });
      return (await readList(readerOf(), query)).some(keep);
    }

    expect(
      await Promise.all([finds(CITIES.london, null), finds(CITIES.lisbon, 'PT'), finds(null, 'PT')]),
    ).toEqual([true, true, true]);
    expect(
      await Promise.all([finds(UXBRIDGE.place, null), finds(CITIES.lisbon, 'GB'), finds(null, 'CH')]),
    ).toEqual([false, false, false]);
  });

  it('cannot be removed, or taken to another city, while a job is open or a class is booked there', async () => {
    const job = await jobAt(UXBRIDGE);
    await expect(saveSites([SOHO, { ...UXBRIDGE, place: CITIES.lisbon }])).rejects.toThrow('siteInUse');
    await addHire(job, maya);
    await closeJob.run({ jobId: job.id }, studio);
    await expect(saveSites([SOHO])).rejects.toThrow('siteInUse');

    await releaseFrom(job, maya, classSetOf(job));
    await saveSites([SOHO]);
    expect(await readJob(job.id)).toMatchObject({ address: '4 Windsor Street' });
  });

  it.each(['open', 'closed'])(
    'take a correction to a job that is %s and to its booking, and she is told once',
    async (status) => {
      const job = await jobAt(SOHO);
      await addHire(job, maya);
      if (status === 'closed') await closeJob.run({ jobId: job.id }, studio);
      const corrected = { ...SOHO, address: '9 Frith Street', place: { ...SOHO.place, lat: 51.514 } };
      await changeAndFollowJob(job, () => saveSites([corrected, UXBRIDGE]));

      expect(await bookingOf(job, maya)).toMatchObject({ address: '9 Frith Street', lat: 51.514 });
      expect((await noticesOf(maya)).slice(1)).toEqual([
        'Northlight Pilates changed this job. New location: Soho, 9 Frith Street, London.',
      ]);
    },
  );

  it('leave no name, address or note when the account is deleted', async () => {
    await addHire(await jobAt(UXBRIDGE), maya);
    await eraseAccount(studio.id);
    expect(await everythingStored()).not.toMatch(/Uxbridge|Windsor|Door code/);
  });
});

describe('a job', () => {
  const publishAt = (place: object) =>
    saveJob.run(
      { jobId: 'job', edit: { base: {}, edited: sampleJobForm({ place }) }, publish: true },
      studio,
    );

  it('is where its site is, whatever the phone says', async () => {
    await expect(publishAt({ ...CITIES.london, siteId: 'removed' })).rejects.toThrow('siteGone');
    await publishAt({ ...CITIES.lisbon, siteId: 'uxbridge', address: 'Made up' });
    expect(await readJob('job')).toMatchObject(placeAtSite(UXBRIDGE));
  });

  it('moves to another site only with nothing booked, but one at no site can gain one in its city', async () => {
    const [atSoho, atNone] = [await jobAt(SOHO), await addJob(studio, block([4], ['18:00']))];
    for (const job of [atSoho, atNone]) await addHire(job, maya);

    await expect(changeJob(atSoho, { place: placeAtSite(UXBRIDGE) })).rejects.toThrow('releaseFirst');
    await editAndFollow(atNone, { place: placeAtSite(UXBRIDGE) });
    expect(await bookingOf(atNone, maya)).toMatchObject(placeAtSite(UXBRIDGE));
  });

  it('is not booked at the studio’s other site without time to get there', async () => {
    await addHire(await jobAt(SOHO, '10:00'), maya);
    const outcomeAt = async (site: Site, at: string) => (await addHire(await jobAt(site, at), maya)).outcome;

    expect(await outcomeAt(UXBRIDGE, '11:30')).toBe('impossible');
    expect(await outcomeAt(SOHO, '09:10')).toBe('hired');
    expect(await outcomeAt(UXBRIDGE, '11:35')).toBe('hired');
  });
});

describe('arrival notes', () => {
  it('are given for her own site, only while she is booked there', async () => {
    const [job, other] = [await jobAt(UXBRIDGE), await jobAt(SOHO)];
    await addApplication(job, maya);
    await expect(notesFor(job)).rejects.toThrow('denied');

    await hireInto(job, maya);
    expect(await notesFor(job)).toBe('Door code 2222');
    await expect(notesFor(other)).rejects.toThrow('denied');
    await expect(notesFor(job, await addInstructor('Hannah'))).rejects.toThrow('denied');

    await releaseFrom(job, maya, classSetOf(job), studio);
    await expect(notesFor(job)).rejects.toThrow('denied');
  });

  it('last until her last class ends, or until a block', async () => {
    const job = await jobAt(UXBRIDGE);
    await addHire(job, maya);
    async function beginMinutesAgo(minutes: number) {
      const [date, at] = new Date(Date.now() - minutes * MINUTE).toISOString().slice(0, 16).split('T');
      const classes = setOfClass({ date, at, day: weekdayOf(date), minutes: 50 });
      await db.doc(`bookings/${job.id}_${maya.id}`).update({ zone: 'UTC', classes });
    }

    await beginMinutesAgo(60);
    await expect(notesFor(job)).rejects.toThrow('denied');
    await beginMinutesAgo(10);
    expect(await notesFor(job)).toBe('Door code 2222');
    await addBlock(studio, maya);
    await expect(notesFor(job)).rejects.toThrow('denied');
  });
});
