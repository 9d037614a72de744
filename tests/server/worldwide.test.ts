import { beforeEach, describe, expect, it } from 'vitest';

import { runSearch } from '@/bench/run-search';
import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { applicationRecord, weeklyAt } from '@/dev/sample/records';
import { jobSearch } from '@/features/jobs/job-queries.logic';
import type { Job } from '@/features/jobs/job.collection';
import { talentNameSearch } from '@/features/profiles/talent-search.logic';
import { requestCover } from '@/functions/src/cover/request-cover';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { registerDevice } from '@/functions/src/notifications/devices';
import { saveResume } from '@/functions/src/profiles/save-resume';
import { readerOf, readList } from '@/functions/src/reading';
import { takeDownJob } from '@/functions/src/support';
import { text } from '@/localization';
import type { Circle } from '@/utils/geo';
import { searchWordsOf } from '@/utils/words';

import { standingAlone } from '../support/cover';
import { block, dayOfWeek, only } from '../support/dates';
import { pounds } from '../support/jobs';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  changeJob,
  hireInto,
  noticesOf,
  pushesTo,
  setAvailability,
  stored,
  type Person,
} from '../support/world';

const season = { ...block([1], ['09:00'], 4), type: 'seasonal' as const, place: CITIES.lisbon };
const gym = { label: 'Gym', startDate: null, endDate: null, timetable: weeklyAt([1], ['09:00']) };
let studio: Person;

beforeEach(async () => {
  await clearDatabase();
  studio = await addStudio('Maré', { place: CITIES.lisbon });
});

describe('languages', () => {
  it('sends one event to each phone in its own language', async () => {
    const job = await addJob(studio, {
      ...block([2], ['18:00'], 1),
      place: CITIES.lisbon,
      rate: { amount: 3250, currency: 'EUR', per: 'class' },
    });
    const readers = [];
    for (const [language, locale] of [
      ['pt', 'pt-BR'],
      ['es', 'es-ES'],
      [undefined, 'en-GB'],
    ]) {
      const reader = await addInstructor('Reader', { place: CITIES.lisbon });
      await registerDevice.run(
        { token: `ExponentPushToken[${reader.id}]`, language, calendar: { locale, zone: 'Europe/Lisbon' } },
        reader,
      );
      await refreshMatching(reader.id);
      readers.push(reader);
    }
    await alertPublished(job.id);

    expect((await Promise.all(readers.map(pushesTo))).map(([{ body }]) => body)).toEqual([
      expect.stringMatching(
        /^Maré tem aulas .* livre para ter \d+ \p{Ll}{3}.*, 18:00\. Valor: €\s32,50 por aula\.$/u,
      ),
      expect.stringMatching(
        /^Maré tiene clases .* libre para mar\. \d+ .*, 18:00\. Tarifa: 32,50\s€ por clase\.$/,
      ),
      expect.stringMatching(/^Maré has openings .* free for Tue \d+ .*, 18:00\. Rate: €32\.50 per class\.$/),
    ]);
    expect(text.language).toBe('en');
  });

  it('words a cover job in its studio’s language', async () => {
    await requestCover.run({ requestId: 'one', target: standingAlone(), note: '', language: 'pt' }, studio);
    expect((await readJob('one')).title).toBe('Substituição de Reformer');
  });
});

describe('search by words', () => {
  const titlesFor = async (typed: string, circle: Circle | null = null) =>
    (
      await runSearch(
        readerOf(),
        jobSearch({ circle, type: null, country: null, apparatus: null, words: searchWordsOf(typed) }),
      )
    ).items.map(({ title }) => title);

  it('follows a rename, and never finds a hidden résumé', async () => {
    const namesFor = async (typed: string) =>
      (await readList(readerOf(), talentNameSearch(searchWordsOf(typed)).query)).map(
        ({ displayName }) => displayName,
      );
    const maya = await addInstructor('Maya Okafor');
    await addInstructor('Maya Hidden', { visible: false });
    expect(await namesFor('may')).toEqual(['Maya Okafor']);

    await saveResume.run(
      { edit: { base: {}, edited: { displayName: 'Zoë 田中 2nd' } }, publish: true, photo: null },
      maya,
    );
    expect([
      await namesFor('okafor'),
      await namesFor('ZOE 田 2'),
      await namesFor('constructor a.b/c*'),
    ]).toEqual([[], ['Zoë 田中 2nd'], []]);
  });

  it('follows an edited title, keeps to the area, and forgets a job that was taken down', async () => {
    const job = await addJob(studio, { title: 'Rehabilitation mornings', place: CITIES.lisbon });
    await addJob(studio, { title: 'Rehabilitative evenings' });
    expect(await titlesFor('rehabilitation')).toEqual(['Rehabilitation mornings']);
    expect(await titlesFor('reh', { centre: CITIES.london, radiusKm: 50 })).toEqual([
      'Rehabilitative evenings',
    ]);

    expect([await titlesFor('morn rehabilitat'), await titlesFor('morose rehab')]).toEqual([
      ['Rehabilitation mornings'],
      [],
    ]);

    await changeJob(job, { title: 'Sunrise flow' });
    expect([await titlesFor('mornings'), await titlesFor('sun')]).toEqual([[], ['Sunrise flow']]);
    await takeDownJob(job.id);
    expect(JSON.stringify(await stored(`jobs/${job.id}`))).not.toMatch(/sunr/i);
  });
});

describe('relocating', () => {
  const applyToRelocate = (job: Job, instructor: Person) =>
    applicationOf(job, instructor).set({ ...applicationRecord(job, instructor.id), relocates: true });

  it('books over her classes at home only if she offered to relocate', async () => {
    const job = await addJob(studio, season);
    const maya = await addInstructor('Maya', { availability: { commitments: [gym] } });
    await addApplication(job, maya);
    expect(await hireInto(job, maya)).toEqual({ outcome: 'impossible', possible: [] });
    await applyToRelocate(job, maya);
    expect(await hireInto(job, maya)).toEqual({ outcome: 'hired' });
  });

  it('never books over a booking, time off or a trip that she has added since', async () => {
    const job = await addJob(studio, season);
    const maya = await addInstructor();
    await applyToRelocate(job, maya);
    await addHire(await addJob(await addStudio(), block([1], ['09:30'], 1)), maya);
    await setAvailability(maya, {
      timeOff: [only(dayOfWeek(2, 1))],
      trips: [{ ...only(dayOfWeek(3, 1)), place: CITIES.basel }],
    });

    expect(await hireInto(job, maya)).toMatchObject({
      outcome: 'impossible',
      possible: [{ from: dayOfWeek(4, 1), to: dayOfWeek(4, 1) }],
    });
  });

  it('alerts, once, those who asked for the country and would go', async () => {
    const asking = { alertCountries: ['PT'], commitments: [gym] };
    const people = {
      willing: await addInstructor('A', { relocate: true, availability: asking }),
      unwilling: await addInstructor('B', { availability: asking }),
      elsewhere: await addInstructor('C', { relocate: true, availability: { alertCountries: ['ES'] } }),
      underpaid: await addInstructor('D', {
        relocate: true,
        availability: { ...asking, minimumPay: pounds(60) },
      }),
    };
    const jobs = [
      await addJob(studio, { ...season, rate: pounds(50) }),
      await addJob(studio, { ...season, rate: pounds(50), timetable: null }),
      await addJob(studio, { ...season, type: 'temporary' }),
    ];
    for (const { id } of [...jobs, ...jobs]) await alertPublished(id);

    const [willing, ...others] = await Promise.all(Object.values(people).map(noticesOf));
    expect(willing).toEqual([
      expect.stringMatching(
        /^Maré is hiring in Lisbon\. If you go, you are free for 4 classes.*£50 per class/,
      ),
      'Maré is hiring in Lisbon. Rate: £50 per class.',
    ]);
    expect(others).toEqual([[], [], []]);
  });
});
