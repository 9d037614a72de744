import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { CLOSED } from '@/features/jobs/job.logic';
import manifest from '@/functions/package.json';
import { requestCover } from '@/functions/src/cover/request-cover';
import { db } from '@/functions/src/database';
import { followApplication } from '@/functions/src/hiring/application-changed';
import { sweepJobs } from '@/functions/src/jobs/closing';
import { region } from '@/functions/src/settings';
import { MONDAY } from '@/tests/support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  noticesOf,
  everythingStored,
  stored,
} from '@/tests/support/world';
import { addDays, MINUTE } from '@/utils/dates';
import { unique } from '@/utils/lists';

import { addRegulars, standingAlone } from '../support/cover';

// The folder as a deploy sees it: copied out alone, beside nothing but the packages that it declares.
const folder = mkdtempSync(join(tmpdir(), 'functions '));

beforeAll(() => {
  execFileSync('npm', ['run', 'build:functions']);
  for (const name of ['package.json', 'lib', 'data'])
    cpSync(join('functions', name), join(folder, name), { recursive: true });
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link, 'junction');
  }
});
afterAll(() => rmSync(folder, { recursive: true }));
beforeEach(clearDatabase);

const runBuilt = (name: string, request = {}) =>
  execFileSync(
    'node',
    [
      '--input-type=module',
      '-e',
      `console.log(JSON.stringify(await (await import('./lib/index.js')).${name}.run(${JSON.stringify(request)}))); process.exit()`,
    ],
    { cwd: folder, encoding: 'utf8' },
  );

it('declares the package versions that the tests run on', () => {
  expect(JSON.parse(readFileSync('package.json', 'utf8')).devDependencies).toMatchObject(
    manifest.dependencies,
  );
});

it('locks the versions that it declares', () => {
  expect(JSON.parse(readFileSync('functions/package-lock.json', 'utf8')).packages[''].dependencies).toEqual(
    manifest.dependencies,
  );
});

it('deploys all but the database’s triggers to the one region, and gives each that can push the secret', () => {
  const script =
    "console.log(JSON.stringify(Object.entries(await import('./lib/index.js')).map(([name, one]) => ({ name, ...one.__endpoint }))))";
  const endpoints = JSON.parse(
    execFileSync('node', ['--input-type=module', '-e', script], { cwd: folder, encoding: 'utf8' }),
  );
  const others = endpoints.filter(({ eventTrigger }) => !eventTrigger?.eventType.includes('firestore'));
  expect(unique(others.map(({ region }) => String(region)))).toEqual([region]);
  expect(endpoints.filter((one) => one.secretEnvironmentVariables?.length).map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'jobWritten',
      'bookingWritten',
      'coverRequestWritten',
      'advanceDueRequests',
      'noticeCreated',
      'messageCreated',
    ]),
  );
});

it('erases an account from the trigger of its deleted sign-in', async () => {
  const maya = await addInstructor('Maya Erased');
  runBuilt('accountDeleted', { uid: maya.id });
  expect(await everythingStored()).not.toContain('Erased');
  expect(await stored(`users/${maya.id}`)).toMatchObject({ role: null });
});

it('takes a due cover request’s next step from its schedule', async () => {
  const [studio, maya] = [await addStudio(), await addInstructor()];
  await addRegulars(studio, maya);
  await requestCover.run({ requestId: 'due', target: standingAlone(), note: '' }, studio);
  runBuilt('advanceDueRequests');
  expect(await stored(`coverAsks/due_${maya.id}`)).toMatchObject({ state: 'asked' });
});

it('holds nothing of the development tools', () => {
  const sources = readFileSync(join(folder, manifest.main), 'utf8').match(/^\/\/ [\w-]+(?=\/.*\.ts$)/gm);
  expect(sources).toContain('// functions');
  expect(sources).not.toContain('// dev');
});

it('loads alone, and its schedule closes ended jobs and ends expired features', async () => {
  const studio = await addStudio();
  const [ended, running] = [
    await addJob(studio, { endDate: addDays(MONDAY, -21) }),
    await addJob(studio, { endDate: MONDAY }),
  ];
  await db.doc(`jobs/${running.id}`).update({ featured: true, featuredUntil: new Date(Date.now() - MINUTE) });
  runBuilt('closeEndedJobs');
  expect([await readJob(ended.id), await readJob(running.id)]).toMatchObject([
    CLOSED,
    { status: 'open', featured: false },
  ]);
});

it('finds a small place in the list beside it', async () => {
  const request = {
    data: { name: 'searchCities', input: { typed: 'Mykonos' } },
    auth: await addStudio(),
    rawRequest: { rawBody: '' },
  };
  expect(JSON.parse(runBuilt('api', request))).toMatchObject([{ city: 'Mykonos', country: 'GR' }]);
});

it('closes a Los Angeles job that ends on 30 June at 07:00 UTC on 1 July', async () => {
  const { id } = await addJob(await addStudio(), { place: CITIES.losAngeles, endDate: '2027-06-30' });
  await sweepJobs(Date.parse('2027-07-01T06:59Z'));
  expect((await readJob(id)).status).toBe('open');
  await sweepJobs(Date.parse('2027-07-01T07:00Z'));
  expect((await readJob(id)).status).toBe('closed');
});

it('counts and announces an application once, however often its trigger runs', async () => {
  const [studio, maya] = [await addStudio(), await addInstructor()];
  const job = await addJob(studio);
  await addApplication(job, maya);
  const after = await applicationOf(job, maya).get();
  await followApplication({ after });
  await followApplication({ after });
  expect([(await readJob(job.id)).counts.new, await noticesOf(studio)]).toEqual([
    1,
    ['Maya Okafor applied.'],
  ]);
});
