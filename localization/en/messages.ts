import { counted } from '../counted';

export const messages = {
  message: 'Message',
  send: 'Send',
  newMessage: 'New message',
  viewProfile: 'View profile',
  sending: 'Sending…',
  waiting: 'Waiting for connection',
  unsent: 'Not sent yet',
  refused: 'Not sent',
  toLatest: (unread: number) => (unread > 0 ? counted(unread, 'new message') : 'Latest'),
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

/** The classes in words, or null if a notice is about none. */
type When = string | null;

export const notices = {
  title: 'Notifications',
  bell: (count: string) => `Notifications, ${count} new`,
  unread: 'Unread',
  none: 'Nothing yet',
  noneBody: {
    instructor: 'News of your applications, and of jobs that fit, appears here.',
    studio: 'News of applicants and released classes appears here.',
  },
  /** By the reader's role, for a notice that was stored without a name. */
  someone: { instructor: 'The studio', studio: 'An instructor' },
  needsCover: (jobTitle: string) => `⚠️ Needs cover: ${jobTitle}`,
  moved: (who: string, stage: string) => `${who} moved your application to ${stage}.`,
  declined: (who: string) => `${who} declined your application.`,
  hired: (who: string, when: When) =>
    when ? `${who} hired you for ${when}.` : `${who} hired you. No classes are booked.`,
  noLongerBooked: (when: string) => `You are no longer booked for ${when}.`,
  confirmOffer: 'Confirm your offer, so that you can be booked.',
  booked: (who: string, when: When) => `${who} also booked you for ${when}.`,
  released: {
    instructor: (who: string, when: When) => `${who} cancelled your booking for ${when}.`,
    studio: (who: string, when: When) => `${who} can’t teach ${when}.`,
  },
  jobChanged: (who: string) => `${who} changed this job.`,
  dropped: (when: string) => `Your offer no longer has ${when}.`,
  rate: (rate: string) => `Rate: ${rate}.`,
  bookedKeepRate: 'Classes that are already booked keep their pay.',
  agreeToRate: 'You cannot be booked at this rate unless you agree to it.',
  jobFilled: (who: string, when: When) =>
    `${who} filled this job.${when ? ` Someone else teaches ${when}.` : ''}`,
  jobEnded: (who: string) => `This job at ${who} has no open class left.`,
  jobClosed: (who: string, when: When) =>
    `This job at ${who} has closed.${when ? ` You can no longer be booked for ${when}.` : ''}`,
  invited: (who: string, when: When) => `${who} invited you to apply${when ? ` for ${when}` : ''}.`,
  opening: (who: string, when: When) =>
    `${who} has openings that fit your schedule.${when ? ` You are free for ${when}.` : ''}`,
  openingAway: (who: string, when: When, site = '') =>
    `${who} is hiring in ${site}.${when ? ` If you go, you are free for ${when}.` : ''}`,
  applied: (who: string, when: When) => `${who} applied${when ? ` for ${when}` : ''}.`,
  offerChanged: (who: string, when: When) =>
    when ? `${who} now offers ${when}.` : `${who} changed their offer.`,
  withdrawn: (who: string, when: When) => `${who} withdrew${when ? `, and no longer offers ${when}` : ''}.`,
  regularAdded: (who: string) =>
    `${who} made you a regular. You are asked first for cover, and your yes books you.`,
  regularAsked: (who: string) => `${who} asks to be one of your regulars.`,
  coverAsked: (who: string, when: When, site = '') => `${who} needs cover at ${site}. Can you take ${when}?`,
  coverOpening: (who: string, when: When, site = '') =>
    `${who} needs temporary cover at ${site}. You are free for ${when}.`,
  coverTaken: (who: string, when: When, site = '') => `${who} took ${when} at ${site}, and is booked.`,
  coverBooked: (who: string, when: When, site = '') => `You are booked with ${who} at ${site} for ${when}.`,
  coverFound: (who: string, when: When) => `${who} has found cover for ${when}.`,
  coverWarning: (_who: string, when: When) => `Nobody is booked yet for ${when}.`,
  coverFilled: (who: string, when: When) => `Already covered: ${who} has someone for ${when}.`,
  coverCancelled: (who: string, when: When) => `${who} cancelled its cover request for ${when}.`,
  coverMissed: (who: string, when: When) => `The cover request from ${who} for ${when} is over.`,
  pay: (pay: string) => `Pay: ${pay}.`,
  note: (note: string) => `“${note}”`,
  other: () => 'There is news of this job. Update the app to read it.',
  channel: 'Messages and updates',
  switches: {
    pushMessages: 'Push for messages',
    pushNotices: 'Push for applications and jobs',
    jobAlerts: 'Alerts for jobs that fit',
    coverStartsByItself: 'Ask regulars after a sick call',
    coverOpensToAll: 'Then ask everyone nearby',
    coverNeedsConfirming: 'Confirm each yes myself',
  },
  alertsHint: (limit: number) =>
    `At most ${limit} a day for new jobs, and ${limit} from each studio for cover.`,
  pushOff: 'This phone does not show notifications from the app.',
  allowPush: 'Allow notifications',
};
