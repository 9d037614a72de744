import { Phone } from './phone';

/** Called on each screen and sheet, once it has been opened. */
export type Visit = (name: string) => Promise<unknown>;
type Stop = [name: string, go: (phone: Phone) => Promise<unknown>];

const tourOf = (stops: Stop[]) => async (phone: Phone, visit: Visit) => {
  for (const [name, go] of stops) {
    await go(phone);
    if (name) await visit(name);
  }
};

const tapping =
  (...names: (string | RegExp)[]) =>
  (phone: Phone) =>
    phone.tap(...names);
const opening = (testId: string, words?: string) => (phone: Phone) =>
  phone.cards(testId, words).first().click();
const tab = (name: string) => (phone: Phone) => phone.tab(name);
const leaving = (...names: string[]): Stop => ['', tapping(...names)];

// Each tour needs the sample market, and ends where it can start again.
export const signedOutTour = tourOf([
  ['Welcome', (phone) => phone.sees('Pilates work')],
  ['Sign up', tapping('Create account')],
  ['Sign in', tapping('Back', 'Sign in')],
  ['Reset password', tapping('Forgot your password?')],
  leaving('Back', 'Back'),
]);

export const instructorTour = tourOf([
  ['Jobs', (phone) => phone.sees('Openings')],
  ['Filters', tapping(/^Filters/)],
  leaving('Show results'),
  ['Job', (phone) => phone.cards('job-card', 'Fits').filter({ hasNotText: 'Applied' }).first().click()],
  ['Apply', tapping('Apply')],
  ['Studio', tapping('Close', /View studio/)],
  ['Report or block', tapping('Report or block')],
  ['Report', tapping('Report this user')],
  leaving('Close', 'Close', 'Back', 'Back'),
  ['Studios', tapping('Studios')],
  leaving('Openings'),
  ['Schedule week', tab('Schedule')],
  ['Schedule month', tapping('Month')],
  ['Schedule day', tapping('Day')],
  ['Day hours', tapping(/^Change this day/)],
  leaving('Close', 'Week'),
  ['Plan', tapping('Fill my schedule')],
  ['Apply to all', tapping('Apply to all')],
  leaving('Close', 'Back'),
  ['Availability', tapping('Edit availability')],
  ['Weekday hours', tapping(/^Monday/)],
  ['Classes elsewhere', tapping('Close', 'Add classes')],
  ['Trip', tapping('Close', 'Add trip')],
  ['City picker', tapping(/^City: /)],
  leaving('Close', 'Close', 'Back'),
  ['Applications', tab('Applications')],
  ['Release', tapping('Release classes')],
  leaving('Close'),
  ['Notifications', tapping(/^Notifications/)],
  leaving('Back'),
  ['Messages', tab('Messages')],
  ['Thread', opening('thread-row', 'Northlight')],
  leaving('Back'),
  ['Profile', tab('Profile')],
  ['Résumé editor', tapping('Edit résumé')],
  ['Position', tapping('Add position')],
  leaving('Close', 'Back'),
  ['', tab('Jobs')],
]);

export const studioTour = tourOf([
  ['My Jobs', (phone) => phone.sees('Drafts')],
  ['Applicants', opening('job-card', 'Parental leave')],
  ['Hire', (phone) => phone.control('Hire').first().click()],
  leaving('Close'),
  ['Who is free', tapping('Who is free')],
  leaving('Back'),
  ['Job editor', tapping('Edit job')],
  leaving('Back', 'Back'),
  ['Cover calendar', tapping('Cover calendar')],
  leaving('Back'),
  ['Talent', tab('Talent')],
  ['Résumé', opening('talent-card')],
  ['Invite', tapping('Invite to apply')],
  leaving('Close', 'Back'),
  ['Studio’s profile', tab('Profile')],
  ['Studio editor', tapping('Edit studio profile')],
  leaving('Back'),
  ['Purchases', tapping('Purchases')],
  leaving('Back'),
  ['Blocked users', tapping('Blocked users')],
  leaving('Back'),
  ['', tab('MyJobs')],
]);
