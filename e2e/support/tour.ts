import { SAMPLE_SIGN_INS } from '@/dev/sample/people';
import { text } from '@/localization';

/** The browser's driver and the phone presets' both offer these. */
type Driver = Record<'tab', (name: string) => Promise<unknown>> &
  Record<'tap' | 'tapFirst' | 'sees', (...names: (string | RegExp)[]) => Promise<unknown>>;

/** Called on each screen and sheet, once it has been opened. */
type Visit = (name: string) => Promise<unknown>;
type Stop = [name: string, go: (phone: Driver) => Promise<unknown>];

/** The stops are made when a tour starts, in the language that is current then. */
const tourOf =
  (stops: (hasStore: boolean) => Stop[]) =>
  async (phone: Driver, visit: Visit, { hasStore = true } = {}) => {
    for (const [name, go] of stops(hasStore)) {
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

/** Stands for any name, date or amount in a sentence. */
const ANY = '…';
const patternOf = (words: string) => words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replaceAll(ANY, '.*');
const having = (words: string) => new RegExp(patternOf(words));
const starting = (words: string) => new RegExp(`^${patternOf(words)}`);

// Each tour needs the sample market, and ends where it can start again.
export const signedOutTour = tourOf(() => {
  const { account, common } = text;
  return [
    ['Welcome', (phone) => phone.sees(account.welcome)],
    ['Sign up', tapping(account.signUp)],
    ['Sign in', tapping(common.back, account.signIn)],
    ['Reset password', tapping(account.forgotPassword)],
    leaving(common.back, common.back),
  ];
});

export const instructorTour = tourOf(() => {
  const { availability, calendar, filters, jobs, plan, safety } = text;
  const { back, close } = text.common;
  return [
    ['Jobs', (phone) => phone.sees(jobs.lists.studios)],
    ['Filters', tapping(starting(filters.title))],
    leaving(filters.apply),
    ['Job', opening(having(jobs.featured))],
    ['Apply', tapping(text.applications.apply)],
    ['Dates of a slot', opening(starting(text.timetable.datesOf(ANY)))],
    ['Studio', tapping(close, having(text.studios.view))],
    ['Report or block', tapping(safety.menu)],
    ['Report', tapping(safety.report.user)],
    leaving(close, close, back, back),
    ['Studios', tapping(jobs.lists.studios)],
    leaving(jobs.lists.jobs),
    ['Schedule', tab('Schedule')],
    ['Cover request to answer', opening(having(text.cover.needsYou(ANY)))],
    leaving(back),
    ['Schedule week', tapping(calendar.views.week)],
    ['Schedule month', tapping(calendar.views.month)],
    ['Schedule day', tapping(calendar.views.day)],
    ['Day hours', tapping(starting(text.schedule.changeHours))],
    ['Add a class', tapping(close, text.schedule.addClass)],
    leaving(close, calendar.views.agenda),
    ['Plan', tapping(plan.title)],
    ['Apply to all', tapping(plan.applyToAll)],
    ['Plan dates', tapping(close, starting(plan.when(ANY, 8)))],
    ['Plan of a set number', tapping(close, plan.goals.classes)],
    leaving(back),
    ['Availability', tapping(availability.title)],
    ['Weekday hours', tapping(starting(text.dates.weekly[0]?.slice(0, -1) ?? ''))],
    ['Minimum pay', tapping(close, starting(availability.minimum))],
    ['Currency', tapping(starting(`${text.pay.currency}: `))],
    ['Coordinates', tapping(close, close, text.places.sources.pasted)],
    ['Classes elsewhere', tapping(close, availability.addCommitment)],
    ['Trip', tapping(close, availability.addTrip)],
    ['City picker', tapping(starting(`${text.places.city}: `))],
    leaving(close, close, back),
    ['Applications', tab('Applications')],
    ['Release', tapping(text.bookings.release)],
    leaving(close),
    ['Notifications', tapping(starting(text.notices.title))],
    ['Booked class', opening(having(text.notices.hired(ANY, ANY)))],
    leaving(back, back),
    ['Messages', tab('Messages')],
    ['Thread', opening(/Northlight/)],
    leaving(back),
    ['Profile', tab('Profile')],
    ['Studios that list her', tapping(starting(text.regulars.title))],
    ['Statement', tapping(back, starting(text.statement.title))],
    ['Résumé editor', tapping(back, text.profile.editResume)],
    ['Position', tapping(text.resumes.addPosition)],
    ['Month picker', tapping(starting(text.resumes.started.month))],
    leaving(close, close, back),
    ['', tab('Jobs')],
  ];
});

export const studioTour = tourOf((hasStore) => {
  const { cover, hiring } = text;
  const { back, close } = text.common;
  return [
    ['My Jobs', (phone) => phone.sees(text.jobs.statuses.draft)],
    ['Need cover', tapping(cover.need)],
    ['Terms of cover', tapping(having(cover.details))],
    ['Regulars', tapping(close, starting(text.regulars.title))],
    ['Cover settings', tapping(cover.settings.title)],
    leaving(close, back),
    ['Cover request', tapping(/Reformer cover/)],
    leaving(back),
    ['Applicants', opening(/^Parental leave cover, evenings(?! ·)/)],
    ['Hire', opening(text.standing.studio.actions.hire)],
    leaving(close),
    ['Who is free', tapping(hiring.whoIsFree)],
    leaving(back),
    ['Job editor', tapping(text.jobs.edit)],
    leaving(back, back),
    ['Cover calendar', tapping(hiring.coverCalendar)],
    ['Uncovered class', opening(/evenings · \d+ [a-z]/)],
    ['Ask for cover', tapping(cover.askRegulars)],
    leaving(close, back, back),
    ['', tapping(starting(text.notices.title))],
    ['Applicant', opening(having(text.notices.applied(ANY, ANY)))],
    leaving(back, back),
    ['Talent', tab('Talent')],
    ['Talent filters', tapping(starting(text.filters.title))],
    [
      'Résumé',
      (phone) => phone.tap(close).then(() => phone.tapFirst(having(text.resumes.years(7).replace('7', '')))),
    ],
    ['Invite', tapping(hiring.invite)],
    leaving(close, back),
    ['Studio’s profile', tab('Profile')],
    ['Studio editor', tapping(text.profile.editStudio)],
    ['Site', opening(/^Uxbridge/)],
    leaving(close, back),
    ['Studio’s statement', tapping(starting(text.statement.title))],
    leaving(back),
    ...(hasStore ? ([['Purchases', tapping(text.purchases.title)], leaving(back)] as Stop[]) : []),
    ['Blocked users', tapping(text.safety.blockedUsers)],
    leaving(back),
    ['', tab('MyJobs')],
  ];
});

export const TOURS = [
  ['a visitor', null, signedOutTour],
  ['an instructor', SAMPLE_SIGN_INS.instructor, instructorTour],
  ['a studio', SAMPLE_SIGN_INS.studio, studioTour],
] as const;
