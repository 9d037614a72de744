import { expect } from '@playwright/test';

import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { placeAtSite } from '@/features/profiles/site.logic';
import { block, british, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import { pounds } from '@/tests/support/jobs';
import { SOHO, UXBRIDGE } from '@/tests/support/sites';
import { addHire, addInstructor, addJob, addStudio, stored } from '@/tests/support/world';
import { addDays, weekdayOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { test } from './support/fixtures';
import { Phone } from './support/phone';
import { pickCalendarDate } from './support/steps';

const TUESDAY = dayOfWeek(1, 2);

async function openWeek(phone: Phone) {
  await phone.tab('Schedule');
  await pickCalendarDate(phone, TUESDAY);
  await phone.tap('Week');
}

test('Schedule opens on what comes next, in order and in words', async ({ openPhone }) => {
  const tomorrow = addDays(dateIn('Europe/London', Date.now()), 1);
  const on = (at: string) => ({
    type: 'temporary',
    startDate: tomorrow,
    endDate: tomorrow,
    timetable: weeklyAt([weekdayOf(tomorrow)], [at]),
  });
  const [maya, owner, other] = [await addInstructor(), await addStudio(), await addStudio('The Spring Room')];
  await addHire(await addJob(owner, { ...on('12:00'), rate: pounds(45), place: placeAtSite(SOHO) }), maya);
  await addHire(await addJob(owner, { ...on('15:00'), place: placeAtSite(UXBRIDGE) }), maya);
  await addJob(other, { ...on('07:00'), rate: pounds(50) });
  await addJob(other, { ...on('07:00'), rate: pounds(30) });
  await addJob(other, { title: 'Privates' });
  const phone = await openPhone(maya);

  await phone.tab('Schedule');
  await expect(phone.cards('agenda-day', 'Tomorrow')).toHaveText([
    /07:00–07:50 · 0.0 km.*Opening.*The Spring Room.*£50 per class.*1 more opening.*12:00–12:50.*Booked.*Northlight Pilates · Soho.*£45 per class.*About 45 min to Uxbridge.*15:00/,
  ]);
  await expect(phone.control(/^Privates/)).toHaveCount(1);
});

test('on the week, each of two short openings opens itself, and a trip and a day off are named', async ({
  openPhone,
}) => {
  const studio = await addStudio('The Spring Room');
  for (const [title, at] of [
    ['First half', '12:00'],
    ['Second half', '12:30'],
  ])
    await addJob(studio, { title, ...block([], [], 1), timetable: weeklyAt([2], [at], 30) });
  const availability = {
    timeOff: [only(dayOfWeek(1, 4))],
    trips: [{ ...only(dayOfWeek(1, 6)), place: CITIES.lisbon }],
  };
  const phone = await openPhone(await addInstructor('Maya', { availability }));
  await openWeek(phone);
  await phone.sees(/Thu\d+Off.*Sat\d+Lisbon/);

  for (const title of ['First half', 'Second half']) {
    const shape = phone.control(new RegExp(`^Opening: ${title}`)).getByText('Open');
    await shape.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await shape.boundingBox())!;
    await phone.page.mouse.click(x + width / 2, y + height / 2);
    await phone.sees(new RegExp(`^.?Job.{0,2}${title}`));
    await phone.tap('Back');
  }
});

test('a tap on empty time adds a class there, at a studio that she has entered before', async ({
  openPhone,
}) => {
  const gym = {
    label: 'City gym',
    startDate: null,
    endDate: null,
    timetable: weeklyAt([5], ['07:00']),
    place: CITIES.london,
  };
  const maya = await addInstructor('Maya', { availability: { commitments: [gym] } });
  const phone = await openPhone(maya, { viewport: { width: 360, height: 640 } });
  await openWeek(phone);

  await phone.front.getByTestId(`empty ${TUESDAY} 10`).click();
  const rows = await Promise.all(
    ['Mon', 'Sun'].map(async (day) => (await phone.control(day).boundingBox())!.y),
  );
  expect(rows[0]).toBe(rows[1]);
  await phone.tap('City gym', 'Save');

  await expect(phone.control(`Elsewhere: City gym, ${british.day(TUESDAY)}, 10:00–10:50`)).toBeVisible();
  await expect
    .poll(async () => (await stored(`availability/${maya.id}`)).commitments[1])
    .toMatchObject({ label: 'City gym', startDate: TUESDAY, place: { city: 'London' } });
});

test('time off that is over is refused, the rest is listed by date, and repeated hours are kept once', async ({
  openPhone,
}) => {
  const maya = await addInstructor('Maya', { availability: { timeOff: [only(dayOfWeek(3, 1))] } });
  const phone = await openPhone(maya);
  await phone.tab('Schedule');
  await phone.tap('Availability', 'Add time off');
  await phone.fill({ 'First day': '2025-03-01', 'Last day': '2025-03-02' });
  await phone.tap('Save');
  await phone.sees('This date has passed');
  await phone.fill({ 'First day': MONDAY });
  await phone.tap('Save');
  await phone.sees(new RegExp(`${british.date(MONDAY)}.*${british.date(dayOfWeek(3, 1))}`));

  await phone.tap(/^Monday/, 'Evenings', 'Add hours', 'Save');
  await expect(phone.control(/^Monday/)).toHaveText(/^Monday16:00–21:30\W*$/);
});
