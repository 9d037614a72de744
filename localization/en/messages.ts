import { common } from './common';

export const messages = {
  message: 'Message',
  send: 'Send',
  newMessage: 'New message',
  viewProfile: 'View profile',
  sending: 'Sending…',
  waiting: 'Waiting for connection',
  unsent: 'Not sent yet',
  refusals: {
    closed: 'Not sent. This person cannot be messaged.',
    unanswered: 'Not sent. You can send 20 messages before they first answer.',
  },
  blockedThreads: 'Closed conversations',
  noBlockedThreads: {
    title: 'No closed conversations',
    body: 'Conversations that can no longer go on are kept here, so that you can still report them.',
  },
  discard: 'Delete',
  closed: 'You can no longer message this person.',
  unread: (count: number) => `${count} unread`,
  markRead: 'Mark read',
  clearAll: 'Clear all badges',
  holdHint: 'Hold to mark read',
  reportHint: 'Hold to report',
  none: 'No messages yet',
  sayHello: 'Write the first one below.',
  noneBody: {
    instructor: 'To write to a studio, open it from Jobs.',
    studio: 'To write to an instructor, open their résumé from Talent.',
  },
};

/** A count of null means weekly classes with no end. */
const amount = (count: number | null) => (count === null ? 'weekly classes' : common.classes(count));

export const notices = {
  title: 'Notifications',
  bell: (count: number) => (count > 0 ? `Notifications, ${count} new` : 'Notifications'),
  unread: 'Unread',
  none: 'Nothing yet',
  noneBody: {
    instructor: 'News of your applications, and of jobs that fit, appears here.',
    studio: 'News of applicants and released classes appears here.',
  },
  stage(stage: string, hired: boolean, count: number | null) {
    if (hired) return count === 0 ? 'You are hired.' : `You are hired, and booked for ${amount(count)}.`;
    return `Your application moved to ${stage}.${count === 0 ? '' : ` You are no longer booked for ${amount(count)}.`}`;
  },
  booked: (count: number | null) => `You are also booked for ${amount(count)}.`,
  released: (count: number | null) => `Released, and no longer booked: ${amount(count)}.`,
  timetable: (count: number | null) => `The job changed, which dropped ${amount(count)} from your offer.`,
  invited: () => 'You are invited to apply.',
  opening: () => 'This job has open classes that fit your schedule.',
  applied: () => 'You have a new applicant.',
  offerChanged: () => 'An applicant changed their offer.',
  withdrawn: () => 'An applicant withdrew.',
  other: () => 'There is news of this job. Update the app to read it.',
  channel: 'Messages and updates',
  switches: {
    pushMessages: 'Push for messages',
    pushNotices: 'Push for applications and jobs',
    jobAlerts: 'Alerts for jobs that fit',
  },
  alertsHint: (limit: number) => `At most ${limit} a day.`,
  pushOff: 'This phone does not show notifications from the app.',
  allowPush: 'Allow notifications',
};
