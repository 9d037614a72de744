import { expect } from '@playwright/test';

import { readJob } from '@/dev/sample/documents';
import { weeklyAt } from '@/dev/sample/records';
import { db } from '@/functions/src/database';
import { block, dayOfWeek } from '@/tests/support/dates';
import { addJob, addStudio, storedIn } from '@/tests/support/world';

import { test } from './support/fixtures';
import type { Phone } from './support/phone';
import { loseAnswers, startJob } from './support/steps';

const storedTitles = async () => (await storedIn('jobs')).map(({ title }) => title).sort();

async function publishAndLoseTheAnswer(studio: Phone) {
  await loseAnswers(studio, '**/api');
  await studio.tap('Publish');
  await studio.toast('may or may not have gone through');
  await studio.page.unrouteAll();
}

test('a reopened draft shows its newest version, from this phone or another', async ({ openPhone }) => {
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'First wording', 'Permanent');
  await studio.tap('Save draft', /First wording/);
  await studio.fill({ Title: 'Second wording' });
  await studio.tap('Save draft', /Second wording/);
  await expect(studio.field('Title')).toHaveValue('Second wording');

  const [draft] = await db.collection('jobs').listDocuments();
  await draft.update({ title: 'From the tablet', timetable: weeklyAt([6], ['11:00']) });
  await expect(studio.field('Title')).toHaveValue('From the tablet');
  await expect(studio.field('Class 1 starts')).toHaveValue('11:00');
});

test('a double tap, or a retry after a lost answer, makes one job', async ({ openPhone }) => {
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'Double tap', 'Permanent');
  await studio.control('Publish').dblclick();
  await studio.cards('job-card').waitFor();

  await startJob(studio, 'Lost answer', 'Permanent');
  await publishAndLoseTheAnswer(studio);
  await studio.tap('Publish');
  await expect(studio.cards('job-card')).toHaveCount(2);
  expect(await storedTitles()).toEqual(['Double tap', 'Lost answer']);
});

test('typing over a draft that was published unnoticed leaves that job alone', async ({ openPhone }) => {
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'Evening teacher', 'Permanent');
  await publishAndLoseTheAnswer(studio);
  await studio.tap('Back', 'Post a job');
  await studio.fill({ Title: 'Weekend teacher' });
  await studio.tap('Publish', 'Make a separate job');
  await studio.toast('Job published');
  expect(await storedTitles()).toEqual(['Evening teacher', 'Weekend teacher']);

  await studio.tap('Post a job');
  await expect(studio.field('Title')).toHaveValue('');
});

test('a look at One day or To be agreed loses neither the type, the dates nor the skipped dates', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  const form = {
    ...block([2], ['18:00']),
    type: 'seasonal',
    timetable: { ...weeklyAt([2], ['18:00']), skip: [dayOfWeek(2, 2)] },
  };
  const job = await addJob(owner, form);
  const studio = await openPhone(owner);

  await studio.tap(
    /Reformer teacher/,
    'Edit job',
    'One day',
    'Every week',
    'To be agreed',
    'One day',
    'Every week',
  );
  await studio.fill({ Title: 'Same classes' });
  await studio.tap('Save changes');
  await studio.toast('Changes saved');
  expect(await readJob(job.id)).toMatchObject({ ...form, title: 'Same classes' });
});
