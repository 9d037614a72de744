import type { Locator } from '@playwright/test';

import { british } from '@/tests/support/dates';

import { Phone } from './phone';

export async function startJob(phone: Phone, title: string, type: string) {
  await phone.tap('Post a job');
  await phone.fill({ Title: title, Description: 'Small, friendly groups on eight reformers.' });
  await phone.tap(type, 'Reformer');
}

export async function publishJob(phone: Phone) {
  await phone.tap('Publish');
  await phone.toast('Job published');
}

export async function sendApplication(phone: Phone) {
  await phone.tap('Send application');
  await phone.toast('Application sent');
}

export async function pickCalendarDate(phone: Phone, date: string) {
  await phone.tap('Month');
  const month = phone.front.getByRole('heading', { name: british.month(date) });
  while (!(await month.isVisible())) await phone.tap('Next month');
  const [day, name] = [Number(date.slice(8)), british.month(date).split(' ')[0]];
  await phone.tap(new RegExp(`day(, ${name} ${day}| ${day} ${name})(,|$)`));
}

export async function openThread(phone: Phone, name?: string) {
  await phone.tab('Messages');
  await phone.cards('thread-row', name).click();
}

export async function swipeRight({ page }: Phone, row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.move(x + 60, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 260, y + 40, { steps: 12 });
  await page.mouse.up();
}

export async function sendReport(phone: Phone) {
  await phone.fill({ 'What is wrong?': 'Abuse' });
  await phone.tap('Send report');
  await phone.toast('Report sent');
}

/** The server gets these requests, and the phone never hears back. */
export const loseAnswers = ({ page }: Phone, url: string) =>
  page.route(url, async (route) => {
    await route.fetch();
    await route.abort();
  });
