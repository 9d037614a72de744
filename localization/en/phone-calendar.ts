export const phoneCalendar = {
  title: 'Your phone’s calendar',
  pitch:
    'Nothing is booked over its events, and your bookings appear in it. Only start and end times leave this phone.',
  connect: 'Connect my calendar',
  connectHere: 'Use this phone’s calendar',
  change: 'Choose calendars',
  refresh: 'Read it again',
  counted: 'Calendars that make you busy',
  countedHint: 'Their busy times for the next six months are stored, without titles. Studios never see them.',
  target: 'Add my bookings to',
  targetHint:
    'Each class gets its studio, address and an alarm an hour before. No other event is ever changed.',
  noTarget: 'No calendar',
  nothingChosen: 'Choose at least one calendar, for either purpose.',
  replacesOther: 'Busy times come from one phone at a time. These replace the ones that are stored now.',

  connectNow: 'Connect',
  connected: 'Calendar connected',
  disconnect: 'Disconnect',
  disconnectQuestion: {
    title: 'Disconnect your calendar?',
    body: 'Your stored busy times are erased, so studios can book over them. Your coming bookings leave this phone’s calendar, and stay booked.',
    confirm: 'Disconnect',
  },
  disconnected: 'Calendar disconnected',
  eventsLeft: 'Your busy times are erased. Your bookings could not be taken out of this phone’s calendar.',
  openSettings: 'Open settings',
  readAt: (when: string) => `Calendar last read: ${when}`,
  sending: 'Sending your new busy times…',
  reading: 'Reading your calendar…',
  unsent:
    'Your calendar has changed, and studios can still book over the new events until this phone has sent them.',
  keptFrom: (when: string) => `The busy times from the last reading (${when}) still count.`,
  elsewhere: (when: string) =>
    `Your busy times come from another phone, or from before you last signed in, so this phone does not keep them up to date. Last change: ${when}.`,
  busy: 'Busy',
  allDay: 'All day',
  notBusy: (dates: string) => `${dates}. Your calendar does not count this as busy.`,
  takenOff: (dates: string) => `${dates}. You have taken this off.`,
  takeOff: (isOneDay: boolean) => (isOneDay ? 'Take that day off' : 'Take these days off'),
  eventTitle: (studio: string, job: string) => `${studio}: ${job}`,
  eventNote: 'Booked in Pilates Jobs. To give this class up, use the app: deleting it here changes nothing.',
};
