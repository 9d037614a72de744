import { counted } from '../counted';
import { common, dates } from './common';

export const jobs = {
  job: 'Job',
  lists: { jobs: 'Openings', studios: 'Studios' },
  statuses: { open: 'Open', draft: 'Drafts', closed: 'Closed' },
  noMatches: {
    title: 'No jobs match these filters',
    body: 'Try fewer filters or other words, or check back soon.',
  },
  noneOfStatus: {
    open: { title: 'No open jobs', body: 'Post a job, and the instructors that it fits are told.' },
    draft: { title: 'No drafts', body: 'A job that you save without publishing waits here.' },
    closed: { title: 'No closed jobs', body: 'Jobs move here when they end or you close them.' },
  },
  post: 'Post a job',
  postAgain: 'Post again',
  edit: 'Edit job',
  jobTitle: 'Title',
  type: 'Type',
  description: 'Description',
  timetable: 'Classes',

  apparatus: 'Apparatus needed',
  rate: 'Rate',
  rateHint: 'Optional. With a rate, instructors can compare your job and add it up.',
  rateEditHint:
    'Booked classes keep their pay. Unless this is a rise, applicants must agree to it before you can book them.',
  pay: 'Pay in words',
  payHint: 'Optional, such as “plus €2 a head over six”.',
  editHint:
    'Classes that you move or remove are dropped from offers. Applicants are told of that, and of new pay, dates or site.',
  leftOut: (amount: string) =>
    `Leaves out ${amount}: cancelled, or booked or still open in another posting of this job.`,
  changes: {
    pay: (before: string, after: string) => `Pay: ${after || 'not stated'} (was ${before || 'not stated'}).`,
    rate: (before: string, after: string) =>
      `Rate: ${after || 'not stated'} (was ${before || 'not stated'}).`,
    dates: (dates: string) => `Dates: ${dates}.`,
    city: (city: string) => `New location: ${city}.`,
  },
  notIncluded: 'Not part of this job',
  onThisPhone: 'Only on this phone',
  changedOnThisPhone: 'Changed on this phone',
  manage: 'Manage job',
  view: 'View job',
  saveChanges: 'Save changes',
  published: 'Job published',
  publishedAlreadyQuestion: (title: string) => ({
    title: 'Make this a separate job?',
    body: `An earlier version is already published, as “${title}”. To change that one, open it from My Jobs.`,
    confirm: 'Make a separate job',
  }),
  updated: 'Changes saved',
  close: 'Close job',
  closeQuestion: {
    title: 'Close this job?',
    body: 'Booked classes stay booked, but no more can be, so hire anyone you want first. Applicants are told, and the job cannot be reopened.',
    confirm: 'Close job',
  },
  deleteDraft: 'Delete draft',
  deleteQuestion: { title: 'Delete this draft?', body: 'This cannot be undone.', confirm: 'Delete' },
  removed: 'Removed job',
  featured: 'Featured',
  states: { draft: 'Draft', filled: 'Covered', ended: 'No classes left', closed: 'Closed' },
  cover: (covered: number, total: number, weeks: number | null) =>
    `${covered} of ${total} covered${weeks ? ` over ${weeks} weeks` : ''}`,
};

export const timetable = {
  rhythm: 'When',
  rhythms: { weekly: 'Every week', once: 'One day', agreed: 'To be agreed' },
  agreedHint: 'Give class times to see who is free, and to book them when you hire.',
  toBeAgreed: 'Times to be agreed',
  startDate: 'Start date',
  endDate: 'End date',
  noEnd: 'No end date',
  clearDates: 'Clear dates',
  days: 'Days',
  start: (position: number) => `Class ${position} starts`,
  addTime: 'Add a class time',
  length: 'Length in minutes',
  addGroup: 'Other days at other times',
  removeGroup: 'Remove these classes',
  skipped: 'Skipped dates',
  skipHint: 'No classes on',
  except: (dates: string) => `No classes on ${dates}`,
  ongoing: 'Ongoing',
  starting: (date: string) => `From ${date}`,
  until: (date: string) => `Until ${date}`,
  classesAWeek: (weekly: number, extra: number) =>
    `${common.classes(weekly)} a week${extra > 0 ? ` and ${extra} more` : ''}`,
  withNoEnd: (date: string) => `from ${date}, no end`,
  spanExcept: (span: string, dates: string) => `${span}, except ${dates}`,
  andMoreDates: (dates: string, count: number) => `${dates} and ${counted(count, 'more date')}`,
  andAlso: (amount: string) => `and ${amount} besides`,
  showAll: 'Show all dates',
  showFewer: 'Show fewer dates',
  every: (weekday: number, time: string) => `${dates.weekly[weekday - 1]} ${time}`,
  dates: 'Dates',
  datesOf: (slot: string) => `Dates of ${slot}`,
  selectAll: 'Select all',
  selectNone: 'Clear',
  noteOnSome: (note: string, dates: string) => `${note}: ${dates}`,
  ticked: (amount: string) => `Selected: ${amount}`,
  laterDates: 'Show later dates',
};

export const purchases = {
  title: 'Purchases',
  feature: 'Feature this job',
  explanation: (days: number) => `A featured job is listed first, with a flag, for ${days} days.`,
  buy: (price: string | null | undefined) => (price ? `Feature this job · ${price}` : 'Feature this job'),
  endsEarly: (when: string, days: number) =>
    `This job leaves the list before the ${days} days are up (${when}). The feature ends with it, at the full price.`,
  useSaved: 'Use my saved purchase',
  saved: (count: number) => `You have ${counted(count, 'paid feature')} waiting to be used.`,
  featuredUntil: (when: string) => `Featured until ${when}`,
  verifying: 'Paid, and waiting to be verified. This finishes by itself, even if you close the app.',
  covered: 'This job has no open class, so it is not listed and cannot be featured.',
  outcomes: {
    featured: 'Your job is now featured',
    saved: 'Your purchase is saved under Purchases, to use on any open job.',
    pending: 'The store is waiting for your payment to go through.',
    refused: 'The store did not confirm this purchase. If you were charged, contact support.',
    failed: 'The purchase did not go through, and nothing changed.',
  },
};
