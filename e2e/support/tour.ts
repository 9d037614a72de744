/** The browser's driver and the phone presets' both offer these. */
type Driver = Record<'tab', (name: string) => Promise<unknown>> &
  Record<'tap' | 'tapFirst' | 'sees', (...names: (string | RegExp)[]) => Promise<unknown>>;

/** Called on each screen and sheet, once it has been opened. */
type Visit = (name: string) => Promise<unknown>;
type Stop = [name: string, go: (phone: Driver) => Promise<unknown>];

const tourOf = (stops: Stop[]) => async (phone: Driver, visit: Visit) => {
  for (const [name, go] of stops) {
    await go(phone);
    if (name) await visit(name);
  }
};

const tapping =
  (...names: (string | RegExp)[]) =>
  (phone: Driver) =>
    phone.tap(...names);
const opening = (name: string | RegExp) => (phone: Driver) => phone.tapFirst(name);
const tab = (name: string) => (phone: Driver) => phone.tab(name);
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
  ['Job', opening(/Featured/)],
  ['Apply', tapping('Apply')],
  ['Dates of a slot', opening(/^Dates of/)],
  ['Studio', tapping('Close', /View studio/)],
  ['Report or block', tapping('Report or block')],
  ['Report', tapping('Report this user')],
  leaving('Close', 'Close', 'Back', 'Back'),
  ['Studios', tapping('Studios')],
  leaving('Openings'),
  ['Schedule', tab('Schedule')],
  ['Cover request to answer', opening(/needs cover/)],
  leaving('Back'),
  ['Schedule week', tapping('Week')],
  ['Schedule month', tapping('Month')],
  ['Schedule day', tapping('Day')],
  ['Day hours', tapping(/^Change this day/)],
  ['Add a class', tapping('Close', 'Add a class')],
  leaving('Close', 'Agenda'),
  ['Plan', tapping('Fill my schedule')],
  ['Apply to all', tapping('Apply to all')],
  ['Plan dates', tapping('Close', /^From .* weeks$/)],
  ['Plan of a set number', tapping('Close', 'A set number')],
  leaving('Back'),
  ['Availability', tapping('Availability')],
  ['Weekday hours', tapping(/^Monday/)],
  ['Minimum pay', tapping('Close', /^Minimum pay/)],
  ['Currency', tapping(/^Currency: /)],
  ['Coordinates', tapping('Close', 'Close', 'Paste coordinates')],
  ['Classes elsewhere', tapping('Close', 'Add classes')],
  ['Trip', tapping('Close', 'Add trip')],
  ['City picker', tapping(/^City: /)],
  leaving('Close', 'Close', 'Back'),
  ['Applications', tab('Applications')],
  ['Release', tapping('Release classes')],
  leaving('Close'),
  ['Notifications', tapping(/^Notifications/)],
  ['Booked class', opening(/hired you/)],
  leaving('Back', 'Back'),
  ['Messages', tab('Messages')],
  ['Thread', opening(/Northlight/)],
  leaving('Back'),
  ['Profile', tab('Profile')],
  ['Studios that list her', tapping(/^Regulars/)],
  ['Statement', tapping('Back', /^Monthly statement/)],
  ['Résumé editor', tapping('Back', 'Edit résumé')],
  ['Position', tapping('Add position')],
  leaving('Close', 'Back'),
  ['', tab('Jobs')],
]);

export const studioTour = tourOf([
  ['My Jobs', (phone) => phone.sees('Drafts')],
  ['Need cover', tapping('Need cover')],
  ['Terms of cover', tapping(/Change site/)],
  ['Regulars', tapping('Close', /^Regulars/)],
  ['Cover settings', tapping('How cover works')],
  leaving('Close', 'Back'),
  ['Cover request', tapping(/Reformer cover/)],
  leaving('Back'),
  ['Applicants', opening(/^Parental leave cover, evenings(?! ·)/)],
  ['Hire', opening('Hire')],
  leaving('Close'),
  ['Who is free', tapping('Who is free')],
  leaving('Back'),
  ['Job editor', tapping('Edit job')],
  leaving('Back', 'Back'),
  ['Cover calendar', tapping('Cover calendar')],
  ['Uncovered class', opening(/evenings · \d+ class/)],
  ['Ask for cover', tapping('Ask for cover')],
  leaving('Close'),
  leaving('Back', 'Back'),
  ['', tapping(/^Notifications/)],
  ['Applicant', opening(/ applied for /)],
  leaving('Back', 'Back'),
  ['Talent', tab('Talent')],
  ['Résumé', opening(/teaching/)],
  ['Invite', tapping('Invite to apply')],
  leaving('Close', 'Back'),
  ['Studio’s profile', tab('Profile')],
  ['Studio editor', tapping('Edit studio profile')],
  ['Site', opening(/^Uxbridge/)],
  leaving('Close', 'Back'),
  ['Studio’s statement', tapping(/^Monthly statement/)],
  leaving('Back'),
  ['Purchases', tapping('Purchases')],
  leaving('Back'),
  ['Blocked users', tapping('Blocked users')],
  leaving('Back'),
  ['', tab('MyJobs')],
]);
