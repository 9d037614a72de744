import { counted, duration } from '../counted';

export const tabs = {
  Jobs: 'Jobs',
  Schedule: 'Schedule',
  Applications: 'Applications',
  MyJobs: 'My Jobs',
  Talent: 'Talent',
  Messages: 'Messages',
  Profile: 'Profile',
};

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  change: 'Change',
  choose: 'Choose',
  close: 'Close',
  copied: 'Copied, ready to paste',
  date: 'Date',
  dismiss: 'Dismiss',
  done: 'Done',
  from: 'From',
  to: 'To',
  loading: 'Loading…',
  none: 'None',
  publish: 'Publish',
  reconnect: 'Reconnect',
  retry: 'Retry',
  save: 'Save',
  saveDraft: 'Save draft',
  deletedUser: 'Deleted user',
  removePicture: 'Remove picture',
  remove: (name: string) => `Remove ${name}`,
  removeQuestion: (name: string) => ({ title: 'Remove this?', body: name, confirm: 'Remove' }),
  characters: (count: number, limit: number) => `${count} of ${limit} characters`,
  classes: (count: number) => counted(count, 'class', 'classes'),
  weeks: (count: number) => counted(count, 'week'),
  minutes: (minutes: number) => `${minutes} min`,
  duration,
  zoneTime: (city: string) => `${city} time`,
  offline: 'Offline. Showing saved data.',
  offlinePublishing: 'Publishing needs a connection. Your changes are kept on this phone.',
  needsConnection: 'This needs a connection.',
  couldNotLoad: 'This could not be loaded',
  unreadable: {
    entries: (count: number) =>
      `${counted(count, 'entry', 'entries')} cannot be shown by this version of the app. Update it.`,
    bookings: (count: number) =>
      `This calendar is missing ${counted(count, 'booking')} that this version of the app cannot show. Update it.`,
  },
  update: {
    title: 'Update the app',
    body: 'This version is too old to carry on. Your drafts and unsent messages stay on this phone, and will be there after the update.',
    action: 'Get the update',
    signOutQuestion: {
      title: 'Sign out?',
      body: 'Any drafts and unsent messages on this phone will be lost.',
      confirm: 'Sign out',
    },
  },
  nothingSoFar: 'No match so far.',
  more: { available: 'Show more', stalled: 'Search further', failed: 'Could not load more. Retry' },
  gone: { title: 'Not available', body: 'This has been removed or hidden.' },
  crashed: { title: 'Something went wrong on this screen', body: 'Your saved work is safe.' },
  draftSaved: 'Draft saved',
  draftOnDevice: 'Draft saved on this phone',
  draftRestored: 'These are your changes from last time. They are not published yet.',
  discardDraft: 'Discard changes',
  discardQuestion: {
    title: 'Discard your changes?',
    body: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};

/** Patterns and names are moment's. */
export const dates = {
  locale: 'en',
  patterns: (monthFirst: boolean) => ({
    date: monthFirst ? 'MMM D' : 'D MMM',
    year: monthFirst ? ', YYYY' : ' YYYY',
    longDay: monthFirst ? 'dddd, MMMM D' : 'dddd D MMMM',
    longYear: monthFirst ? ', YYYY' : ' YYYY',
    month: 'MMMM YYYY',
  }),
  /** For what happens every week. Monday is first. */
  weekly: ['Mondays', 'Tuesdays', 'Wednesdays', 'Thursdays', 'Fridays', 'Saturdays', 'Sundays'],
};
