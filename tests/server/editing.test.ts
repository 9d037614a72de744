import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { availabilityRecord, sampleJobForm, studioRecord, weeklyAt } from '@/dev/sample/records';
import { countClasses } from '@/engine/class-sets';
import { classSetOf } from '@/engine/timetable';
import { blankAvailability } from '@/features/availability/availability.logic';
import { CLOSED, UNTOUCHED_BY_SERVER } from '@/features/jobs/job.logic';
import { atCentreOf } from '@/features/places/place.logic';
import { JPEG_PREFIX } from '@/features/profiles/photo.collection';
import { resumesCollection, type ResumeForm } from '@/features/profiles/resume.collection';
import { BLANK_RESUME, resumeFormOf } from '@/features/profiles/resume.logic';
import { firstSiteAt } from '@/features/profiles/site.logic';
import { saveAvailability } from '@/functions/src/availability/save-availability';
import { db } from '@/functions/src/database';
import { closeJob } from '@/functions/src/jobs/closing';
import { deleteDraft, saveJob } from '@/functions/src/jobs/save-job';
import { saveResume, setVisibility } from '@/functions/src/profiles/save-resume';
import { saveStudio } from '@/functions/src/profiles/save-studio';
import { readerOf, readOne } from '@/functions/src/reading';
import { block, dayOfWeek } from '@/tests/support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addStudio,
  changeJob,
  hireInto,
  noticesOf,
  setAvailability,
  stored,
  storedIn,
  type Person,
} from '@/tests/support/world';
import { editBetween } from '@/utils/edits';

import { changeAndFollowJob, editAndFollow } from './triggers';

let maya: Person, studio: Person;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
});

const JPEG = `${JPEG_PREFIX}AAAA`;
const editOf = (before: object, changes: object) => editBetween(before, { ...before, ...changes });
const readResume = async () => (await readOne(readerOf(), resumesCollection.doc({ userId: maya.id })))!;
const publishResume = (before: ResumeForm, changes: object, photo: string | null = null) =>
  saveResume.run({ edit: editOf(before, changes), publish: true, photo }, maya);
const changeAvailability = (changes: object) =>
  saveAvailability.run(
    { edit: editOf(blankAvailability(CITIES.london), changes), home: CITIES.london },
    maya,
  );

describe('a résumé', () => {
  it('keeps another phone’s photo, certificate and hiding when an old headline edit is published', async () => {
    const opened = resumeFormOf(await readResume());
    const certifications = [{ name: 'Mat', body: 'BASI', year: 2020 }];
    await publishResume(opened, { photoUrl: JPEG, certifications }, `${JPEG}FULL`);
    await setVisibility.run({ visible: false }, maya);

    await publishResume(opened, { headline: 'New headline' });
    expect(await readResume()).toMatchObject({
      headline: 'New headline',
      photoUrl: JPEG,
      certifications,
      visible: false,
    });
    expect(await storedIn('photos')).toEqual([{ image: `${JPEG}FULL` }]);
  });

  it('keeps a field and an apparatus that this build does not know', async () => {
    await db.doc(`resumes/${maya.id}`).update({ apparatus: ['mat', 'springboard'], pronouns: 'she' });
    await publishResume(resumeFormOf(await readResume()), { apparatus: ['tower'] });
    expect(await stored(`resumes/${maya.id}`)).toMatchObject({
      apparatus: ['tower', 'springboard'],
      pronouns: 'she',
    });
  });

  it('is not unpublished by a draft, nor published unfinished', async () => {
    expect(
      await saveResume.run({ edit: editOf({}, { bio: 'Draft' }), publish: false, photo: null }, maya),
    ).toBe(false);
    await expect(publishResume(resumeFormOf(await readResume()), { headline: '  ' })).rejects.toThrow(
      'editConflict',
    );
    expect(await readResume()).toMatchObject({ status: 'published', bio: '' });
  });

  it('can be hidden before it exists, and when it cannot be read', async () => {
    const form = resumeFormOf(await readResume());
    await db.doc(`resumes/${maya.id}`).update({ status: 'paused' });
    await setVisibility.run({ visible: false }, maya);
    expect(await stored(`resumes/${maya.id}`)).toMatchObject({ visible: false, status: 'paused' });

    await db.doc(`resumes/${maya.id}`).delete();
    await setVisibility.run({ visible: false }, maya);
    await publishResume(BLANK_RESUME, form);
    expect(await readResume()).toMatchObject({ visible: false, status: 'published' });
  });

  it.each([
    { certifications: [{ name: 'x'.repeat(1_000_000), body: 'BASI', year: 2020 }] },
    { photoUrl: 'https://example.com/tracker.jpg' },
    { photoUrl: 'data:image/svg+xml;base64,AAAA' },
    { yearsTeaching: 61 },
  ])('refuses what the form would (%#)', async (changes) => {
    await expect(publishResume(BLANK_RESUME, changes)).rejects.toThrow('badRequest');
  });
});

it('merges a studio’s edits, and lists it only where it is', async () => {
  for (const edited of [
    { about: 'By the canal' },
    { sites: [firstSiteAt(atCentreOf(CITIES.lisbon))], cells: ['world'], userId: 'rival' },
  ])
    await saveStudio.run({ edit: { base: {}, edited }, photo: null }, studio);
  expect(await storedIn('studios')).toEqual([
    studioRecord(studio.id, { about: 'By the canal', place: CITIES.lisbon }),
  ]);
});

describe('availability', () => {
  it('is not written over when it cannot be read', async () => {
    await setAvailability(maya, { discoverable: false, home: { ...CITIES.london, zone: 'Mars/Olympus' } });
    const before = await storedIn('availability');
    await expect(changeAvailability({ radiusKm: 50 })).rejects.toThrow('unreadable');
    expect(await storedIn('availability')).toEqual(before);
  });

  it('takes neither a reach nor a date that the app would not send', async () => {
    const commitments = [{ label: '', ...block([2], ['18:00']), startDate: '+275760-09-13' }];
    await expect(changeAvailability({ commitments })).rejects.toThrow('badRequest');
    await changeAvailability({ reach: ['world'] });
    expect(await storedIn('availability')).toEqual([availabilityRecord()]);
  });
});

describe('a job', () => {
  const form = sampleJobForm(block([2], ['18:00']));
  const save = (changes: object = {}, publish = true, by = studio) =>
    saveJob.run({ jobId: 'job', edit: { base: {}, edited: { ...form, ...changes } }, publish }, by);

  it('keeps newer times, pay and offers when an old title edit arrives', async () => {
    const opened = await addJob(studio, form);
    const newer = { timetable: weeklyAt([4], ['07:00']), payText: '£50' };
    await changeJob(opened, newer);
    await addApplication(await readJob(opened.id), maya);

    await editAndFollow(opened, { title: 'New title' });
    expect(await readJob(opened.id)).toMatchObject({ ...newer, title: 'New title' });
    expect(countClasses((await storedIn('applications'))[0].offer)).toBe(8);
  });

  it('refuses two edits that are each valid, but not together', async () => {
    const opened = await addJob(studio, form);
    await changeJob(opened, { endDate: dayOfWeek(2, 7) });
    await expect(changeJob(opened, { startDate: dayOfWeek(4, 1) })).rejects.toThrow('editConflict');
  });

  it('books no offer at a new place, even before its trigger has run', async () => {
    const job = await addJob(studio, form);
    await addApplication(job, maya);
    await changeAndFollowJob(job, async () => {
      await changeJob(job, { place: { ...CITIES.london, city: 'Camden', lat: 51.55 } });
      expect(await hireInto(job, maya)).toEqual({ outcome: 'impossible', possible: [] });
    });
    expect(await noticesOf(maya)).toEqual([
      expect.stringContaining('New location: Camden. Your offer no longer has 8 classes'),
    ]);
  });

  it('takes nothing from a studio that is the server’s to set', async () => {
    await save({
      featured: true,
      counts: { new: 9 },
      taken: classSetOf(form),
      studioName: 'Famous',
      publishedAt: 4e12,
    });
    const job = await readJob('job');
    expect(job).toMatchObject({
      ...UNTOUCHED_BY_SERVER,
      studioName: studio.name,
      publishedAt: job.createdAt,
    });
  });

  it.each([
    { title: '    ' },
    { endDate: '2999-01-01' },
    { timetable: { weekly: ['x'.repeat(1_000_000)], skip: [] } },
  ])('refuses what the form would (%#)', async (changes) => {
    await expect(save(changes)).rejects.toThrow('badRequest');
    await expect(changeJob(await addJob(studio, form), changes)).rejects.toThrow('badRequest');
  });

  it('goes from draft to open to closed, for its own studio, and never back', async () => {
    const rival = await addStudio('Rival');
    await save({}, false);
    await expect(save({}, true, rival)).rejects.toThrow('denied');
    await expect(deleteDraft.run({ jobId: 'job' }, rival)).rejects.toThrow('denied');

    expect([await save(), await save(), await save({}, false)]).toEqual([
      null,
      null,
      { publishedAs: form.title },
    ]);
    await expect(deleteDraft.run({ jobId: 'job' }, studio)).rejects.toThrow('denied');

    await closeJob.run({ jobId: 'job' }, studio);
    await save();
    expect(await readJob('job')).toMatchObject(CLOSED);
  });
});
