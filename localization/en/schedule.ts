import { byCount, counted } from '../counted';
import { common, dates } from './common';

export const schedule = {
  load({ booked, offered, planned, cap }: Record<'booked' | 'offered' | 'planned' | 'cap', string | null>) {
    const parts = [`${booked} booked`, offered && `${offered} offered`, planned && `${planned} planned`];
    return parts.filter(Boolean).join(' + ') + (cap ? ` of your ${cap} cap` : '');
  },
  changeHours: 'Change this day’s hours',
  addClass: 'Add a class',
  nextBooked: (when: string) => `Next booked: ${when}`,
  moreUnderJobs: (count: number) => `Jobs has ${count} more.`,
  looking: 'Looking for openings…',
  openingsFailed: 'Openings could not be loaded, so only your own classes are shown.',
  tooManyOpenings: 'There are more jobs in reach than can be shown. Choose a smaller radius to see them all.',
  nothingFits: 'No new opening fits this month. More hours or a wider radius may find some.',
};

export const calendar = {
  views: { agenda: 'Agenda', month: 'Month', week: 'Week', day: 'Day' },
  previous: { month: 'Previous month', week: 'Previous week', day: 'Previous day' },
  next: { month: 'Next month', week: 'Next week', day: 'Next day' },
  today: 'Today',
  noClasses: 'No classes on this day.',
  nothingMore: 'Nothing more today.',
  moreOpenings: (count: number) => `${counted(count, 'more opening')} in this gap`,
  journey: (minutes: number, place: string, available: string) =>
    `About ${minutes} min to ${place}; you have ${available}`,
  inCity: (city: string) => `In ${city}`,
  upTo: (money: string) => `to ${money}`,
  offShort: 'Off',
  several: (count: number, areEvents: boolean) => `${count} ${areEvents ? 'events' : 'jobs'}`,
  /** What a shape on the week's grid says under its name. */
  states: {
    booked: null,
    outside: null,
    event: null,
    planned: 'Planned',
    offered: 'Applied',
    invited: 'Invited',
    uncovered: 'Open',
    opening: 'Open',
  },
  kinds: {
    booked: 'Booked',
    outside: 'Elsewhere',
    event: 'Calendar',
    planned: 'In the plan',
    offered: 'Applied for',
    invited: 'Invited',
    uncovered: 'Needs cover',
    opening: 'Opening',
    off: 'Time off',
    trip: 'Trip',
  },
};

export const fit = {
  fits: (free: number, total: number, weeks: number | null) =>
    `Fits ${free} of ${common.classes(total)}${weeks ? ` over ${weeks} weeks` : ''}`,
  fitsIfYouGo: (free: number, total: number, weeks: number | null) =>
    `If you go, fits ${free} of ${common.classes(total)}${weeks ? ` over ${weeks} weeks` : ''}`,
  unknown: 'Availability unknown',
  nothingOpen: 'No open classes right now',
  needs: (pieces: string) => `Needs ${pieces}`,
  needsHours: 'Your availability is unknown, so every job is shown. Set your hours to see which fit.',
  reasons: {
    off: (count: number) => `${count} in your time off`,
    far: (count: number) => `${count} beyond your radius`,
    away: (count: number) => `${count} while you are on a trip`,
    clash: (count: number) => `${count} while you are busy`,
    travel: (count: number) => `${count} with too little time to travel`,
    hours: (count: number) => `${count} outside your hours`,
  },
  short: {
    off: 'Time off',
    far: 'Too far',
    clash: 'Already busy',
    travel: 'Too little time to travel',

    hours: 'Outside your hours',
  },
  journey: {
    from: (needed: number, place: string, available: number) =>
      `About ${needed} min from ${place}; you have ${available}`,
    to: (needed: number, place: string, available: number) =>
      `About ${needed} min on to ${place}; you have ${available}`,
  },
  leastGap: {
    from: (needed: number, place: string, available: number) =>
      `You allow ${needed} min after ${place}; you have ${available}`,
    to: (needed: number, place: string, available: number) =>
      `You allow ${needed} min before ${place}; you have ${available}`,
  },
  somethingElse: 'something else in your day',
  slotFits: 'Fits',
  alsoOffered: (studio: string) => `Also offered to ${studio}`,
};

export const availability = {
  title: 'Availability',
  edit: 'Edit availability',
  waiting: 'Saved on phone',
  whereTitle: 'Where do you teach?',
  whereHint: 'Openings are looked for around this city.',
  whenTitle: 'When do you want to teach?',
  whenHint: 'Pick the closest match to see what fits. You can change each day later.',
  presets: { allDay: 'All day', split: 'Split shifts', mornings: 'Mornings', evenings: 'Evenings' },
  weeklyHours: 'Weekly hours',
  weeklyHoursHint: 'When you want to teach. Studios never see these.',
  noHours: 'No hours',
  window: (position: number) => `hours ${position}`,
  addWindow: 'Add hours',
  copyTo: 'Copy to other days',
  dayOff: 'Take this day off',
  undoDayOff: 'Work this day after all',
  earlierStudios: 'Entered before',
  backToUsual: 'Back to my usual hours',
  overrides: 'Changed days',
  overridesHint: 'Tap a day in your Schedule to change its hours.',
  commitments: 'Classes elsewhere',
  commitmentsHint: 'What you teach outside this app, so that nothing is booked over it.',
  pauseHint: 'Weekly ones pause during time off and trips, unless you date them inside one.',
  commitmentCity: 'City',
  commitmentCityHint: 'Optional. With a place, the journey to and from these classes counts.',
  commitmentPlace: 'place',
  addCommitment: 'Add classes',
  commitmentLabel: 'Studio or client',
  timeOff: 'Time off',
  addTimeOff: 'Add time off',
  firstDay: 'First day',
  lastDay: 'Last day',
  trips: 'Trips',
  trip: 'Trip',
  tripsHint: 'On a trip, you see openings there instead of at home.',
  addTrip: 'Add trip',
  limits: 'Limits',
  radius: 'Radius',
  radiusHint: 'From your home, or from where a trip takes you.',
  journeys: 'Journeys',
  journeysHint: 'Times are estimates from the distance in a straight line.',
  travel: 'How you travel',
  travelModes: { walk: 'Walk', bike: 'Bike', transit: 'Public transport', drive: 'Drive' },
  gap: 'Least time between studios',
  gapHint: 'A longer journey gets the time that it needs.',
  home: 'Your home',
  homeHint: 'Private. Your résumé shows only your city.',
  minimum: 'Minimum pay',
  minimumAmount: 'At least',
  minimumHint:
    'Studios never see this. Work that pays less stays out of your plans and alerts, and is marked in lists.',
  noMinimumHint: 'Leave it empty for no minimum.',
  cap: 'Weekly cap',
  capHours: 'Most hours a week',
  capHint: 'Counts classes elsewhere too. Leave it empty for no cap.',
  discoverable: 'Show me in Who is free',
  discoverableHint: 'A studio sees only how many classes of its own job you are free for.',
};

export const plan = {
  title: 'Fill my schedule',
  goals: { hours: 'Most hours', pay: 'Most pay', classes: 'A set number' },
  moreClasses: (count: number) => `${counted(count, 'more class', 'more classes')} a week`,
  fewer: 'Fewer classes',
  more: 'More classes',
  dates: 'Dates of the plan',
  from: 'Starting',
  length: 'For',
  when: (from: string, weeks: number) => `From ${from}, for ${weeks} weeks`,
  classesAWeek: (count: number, written: string) =>
    `+${written} ${byCount(count, 'class', 'classes')} a week`,
  classesInAll: (count: number, weeks: number) => `+${common.classes(count)} in ${weeks} weeks`,
  moneyAWeek: (money: string) => `About ${money} a week`,
  moneyInAll: (money: string) => `${money} in all`,
  makeUp: (classes: number, studios: number, duration: string, averagedWeeks: number | null) =>
    `${averagedWeeks ? `Averaged over ${averagedWeeks} weeks: ` : ''}${common.classes(classes)} and ${duration} in all, at ${counted(studios, 'studio')}.`,
  unpriced: (count: number) => `Not counted in the money: ${common.classes(count)} with no rate.`,
  onlyCurrency: (currency: string) => `Only rates in ${currency} count towards the most pay.`,
  journey: (minutes: number) => `about ${minutes} min away`,
  dropHint: 'Drop any that you do not want, and the plan is made again.',
  drop: (title: string, weekday: number) => `Drop ${title} on ${dates.weekly[weekday - 1]}`,
  undoDrops: 'Bring back what I dropped',
  nothingFits: 'Nothing more fits',
  obstacles: {
    cap: 'There are openings in your hours, but each would take you over your weekly cap.',
    classLimit: 'Each opening has more classes on one day than you asked for in a week. Ask for more.',
    underpaid: 'The openings that fit your week pay less than your minimum.',
    hours: 'There are openings in reach, but they fall outside your hours.',
    busy: 'The openings in reach fall in your time off, or too close to your classes, offers and calendar events.',
    unsuited:
      'You have applied to the openings in reach, or they need an apparatus or job type that your résumé leaves out.',
    radius: 'No job with class times is within your radius in these weeks.',
    dropped: 'You have dropped everything that fits.',
  },
  applyToAll: 'Apply to all',
  thenCarriesOn: (lastDate: string | null) => `Then on ${lastDate ? `until ${lastDate}` : 'with no end'}`,
  carryOn: (lastDate: string) => `Carry on after ${lastDate}`,
  backToPlan: 'Back to the plan',
  send: (count: number) => `Send ${counted(count, 'application')}`,
  retry: (count: number) => `Retry ${counted(count, 'application')}`,
  unsent: (count: number) => `${counted(count, 'application')} could not be sent. Any others went through.`,
  sent: 'Applications sent',
};
