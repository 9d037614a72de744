import { counted } from './common';

export const stages = {
  new: 'New',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  hired: 'Hired',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  other: 'Another stage',
};

export const applications = {
  apply: 'Apply',
  applied: 'Applied',
  applyTo: (studio: string) => `Apply to ${studio}`,
  appliedOn: (when: string) => `Applied ${when}`,
  publishFirst: 'Publish your résumé to apply',
  note: 'Cover note',
  noteHint: 'Optional. Your published résumé is attached.',
  nothingTicked: 'No class is selected. A studio can only book classes that you offer.',
  send: 'Send application',
  sent: 'Application sent',
  offline: 'Applying needs a connection.',
  yours: 'Your application',
  yourNote: (note: string) => `Your note: ${note}`,
  yourOffer: 'Your offer',
  replacesOffer:
    'This replaces your earlier offer, with any classes in it that went to someone else. Booked classes stay booked.',
  changedMeanwhile: 'This job has just changed.',
  noLongerOpen: 'No longer open',
  acceptChanges: 'Continue with the changed job',
  saveOffer: 'Confirm offer',
  agreeToRate: 'Agree and confirm offer',
  offerSaved: 'Offer updated',

  withdraw: 'Withdraw',
  withdrawQuestion: {
    title: 'Withdraw this application?',
    body: 'You cannot apply to this job again.',
    confirm: 'Withdraw',
  },

  invitedBy: (studio: string) => `${studio} invited you to apply.`,
  jobGone: 'This job is no longer available',
  none: {
    title: 'No applications yet',
    body: 'Jobs that you apply to, and invitations from studios, appear here.',
  },
  findJobs: 'Find jobs',
};

export const bookings = {
  class: 'Class',
  wholeBooking: 'See the whole booking',
  giveUp: { instructor: 'I can’t teach this', studio: 'Release' },
  notBooked: { instructor: 'You are not booked for this class', studio: 'Nobody is booked' },
  release: 'Release classes',
  releaseHint: {
    instructor: (name: string) =>
      `${name} is told at once, so that it can find cover. You are not offered these classes again.`,
    studio: (name: string) =>
      `${name} is told either way. To find someone else, your regulars are asked first. A cancelled class cannot be booked again.`,
  },
  releaseNoteHint: (name: string) => `Optional. Only ${name} sees it.`,
  findSomeoneElse: 'Find someone else',
  cancelClasses: (isOne: boolean) => (isOne ? 'Cancel the class' : 'Cancel the classes'),
  cancelled: (amount: string) => `Cancelled ${amount}`,
  isCancelled: 'Cancelled',
  releaseAmount: (amount: string) => `Release ${amount}`,
  released: (amount: string) => `Released ${amount}`,
  stillBooked: (amount: string) => `You are still booked for ${amount} that you are not free for.`,
  settle: 'Settle',
  conflictTitle: 'Still booked',
  conflictHint: 'Releasing tells the studio, so that it can find cover. Until then you are expected.',
  conflictOffline: 'This needs a connection. It stays here until you have settled it.',
  conflicts: {
    off: 'In your time off',
    far: 'Too far from where you will be',
    clash: 'While you are busy elsewhere',
  },
  stayBooked: 'Stay booked',
};

export const hiring = {
  applicants: 'Applicants',
  applicant: 'Applicant',
  noApplicants: 'No applicants yet',

  noResume: 'This résumé is hidden.',
  nobodyIn: (stage: string) => `Nobody in ${stage}`,
  noNewBody: 'New applicants appear here. Who is free finds instructors to invite.',
  swipeHint: 'Swipe an applicant right to move them on, or left to decline.',
  moveTo: {
    new: 'Back to New',
    shortlisted: 'Shortlist',
    interview: 'Interview',
    hired: 'Hire',
    declined: 'Decline',
  },
  moved: (name: string, stage: string) => `${name} moved to ${stage}`,
  leaveHiredQuestion: (name: string) => ({
    title: `Take ${name} out of Hired?`,
    body: 'Any future classes booked for this job open again.',
    confirm: 'Move',
  }),
  allApplicants: 'All applicants',
  message: (name: string) => `Message ${name}`,
  hire: (name: string) => `Hire ${name}`,
  book: (amount: string) => `Book ${amount}`,
  bookMore: 'Book more classes',
  hireWithoutClasses: 'Hire without booking classes',
  hired: (name: string) => `${name} is hired`,
  booked: (name: string) => `${name} is booked`,
  nothingMore: 'No more classes can be booked now.',
  noTimetable: 'This job has times to be agreed, so hiring books no classes.',
  whoIsFree: 'Who is free',
  freeFor: (free: number, total: number) => `Free for ${free} of ${total}`,
  nothingToCount: 'This job has no open class to compare, so these are the instructors in reach.',
  nobodyFree: {
    title: 'Nobody is free yet',
    body: 'No instructor in reach teaches this apparatus, wants this type of job and has these times free.',
  },
  browseTalent: 'Browse talent',
  invite: 'Invite to apply',
  invited: 'Invited',
  select: 'Select',
  selectOne: (name: string) => `Select ${name}`,
  inviteMany: (count: number) => `Invite ${counted(count, 'instructor')}`,
  invitedMany: (count: number, passedOver: number) =>
    `${counted(count, 'instructor')} invited${passedOver > 0 ? `. ${passedOver} had applied or are no longer available.` : ''}`,
  freeWhen: 'Free on',
  allDates: 'All dates',
  chooseJob: 'Invite to which job?',
  noJobToInviteTo: { title: 'No open jobs', body: 'Post one from My Jobs, then invite instructors to it.' },
  coverCalendar: 'Cover calendar',
  stillOpen: 'Still open, soonest first',
  nothingOpen: 'No class needs an instructor.',
};
