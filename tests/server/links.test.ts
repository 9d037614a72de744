import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { CITIES } from '@/dev/sample/people';
import { CLOSED } from '@/features/jobs/job.logic';
import { db, serverTime } from '@/functions/src/database';
import { answerLink } from '@/functions/src/links/link-pages';
import { setStoreLinks, takeDownJob } from '@/functions/src/support';

import { block, british, MONDAY } from '../support/dates';
import { pounds } from '../support/jobs';
import { addInstructor, addJob, addStudio, type Person } from '../support/world';

let studio: Person;

beforeEach(async () => {
  await clearDatabase();
  studio = await addStudio('Arch & "Curl"');
});

const visit = (path: string, languages = ['en-GB']) => answerLink(path, languages, 'pilatesjobs://');

it('shows a job’s title, studio, city and dates, and leads to the app', async () => {
  const place = { ...CITIES.lisbon, address: '4 Rua Secreta' };
  const job = await addJob(studio, { ...block([2], ['18:00']), place, rate: pounds(45) });
  const { status, html } = await visit(`/job/${job.id}`);

  expect(status).toBe(200);
  for (const shown of [
    'Reformer teacher',
    'Lisbon, Portugal',
    british.range({ from: MONDAY, to: job.endDate! }),
    '£45 per class',
    `href="pilatesjobs://job/${job.id}"`,
  ])
    expect(html).toContain(shown);
  expect(html).not.toContain('Secreta');
  expect((await visit(`/job/${job.id}`, ['de', 'pt-BR', 'en'])).html).toMatch(
    /lang="pt-BR".*por aula.*Abrir no app/s,
  );
});

it('keeps users’ text as text', async () => {
  const job = await addJob(studio, { title: '"><script>alert(1)</script>', payText: '<img src=x>' });
  const { html } = await visit(`/job/${job.id}`);

  expect(html).not.toMatch(/<script|<img|"Curl"/);
  expect(html).toContain('&quot;&gt;&lt;script&gt;');
  expect((await visit(`/studio/${studio.id}`)).html).toContain('<h1>Arch &amp; &quot;Curl&quot;</h1>');
});

it('says that a closed job is closed', async () => {
  const job = await addJob(studio);
  await db.doc(`jobs/${job.id}`).update(CLOSED);
  expect((await visit(`/job/${job.id}`)).html).toContain('not taking applications');
});

it('answers for whatever is hidden exactly as for what never existed', async () => {
  const leaver = await addStudio('Leaver');
  const [draft, regulars, removed, left] = [
    await addJob(studio),
    await addJob(studio),
    await addJob(studio),
    await addJob(leaver),
  ];
  await db.doc(`jobs/${draft.id}`).update({ status: 'draft', listed: false });
  await db.doc(`jobs/${regulars.id}`).update({ regularsOnly: true, listed: false });
  await takeDownJob(removed.id);
  // Marked as deleted, before anything has been erased.
  await db.doc(`users/${leaver.id}`).update({ deletedAt: serverTime });

  const missing = await visit('/job/never');
  expect(missing.status).toBe(404);
  const hidden = [
    ...[draft, regulars, removed, left].map(({ id }) => `/job/${id}`),
    `/studio/${leaver.id}`,
    `/studio/${(await addInstructor()).id}`,
    `/thread/${studio.id}`,
    '/job/..%2Fusers',
    '/job/a/b/c',
  ];
  for (const path of hidden) expect(await visit(path)).toEqual(missing);
});

it('says where to get the app', async () => {
  expect((await visit('/')).html).toContain('Search for Pilates Jobs');
  await expect(setStoreLinks(['https://example.com/app'])).rejects.toThrow('apps.apple.com');
  await setStoreLinks(['https://play.google.com/store/apps/details?id=app&hl=en']);
  expect((await visit('/')).html).toContain(
    '<a href="https://play.google.com/store/apps/details?id=app&amp;hl=en">Google Play</a>',
  );
});
