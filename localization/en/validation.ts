const reasons = {
  required: () => 'Fill this in.',
  tooShort: (min: string) => `Use at least ${min} characters.`,
  tooLong: (max: string) => `Use at most ${max} characters.`,
  wholeNumber: () => 'Enter a whole number.',
  tooSmall: (min: string) => `Enter ${min} or more.`,
  tooLarge: (max: string) => `Enter ${max} or less.`,
  tooMany: (max: string) => `That is more than the limit of ${max}.`,
  amount: () => 'Enter one amount, such as 45 or 45.50, or leave this empty.',
  amountTooLarge: () => 'That amount is too large.',
  nameInUse: () => 'Another site has this name.',
  chooseOne: () => 'Choose at least one.',
  chooseCity: () => 'Choose a city.',
  unknownZone: () => 'This version of the app does not know that city’s time zone. Update the app.',
  chooseDate: () => 'Choose a date.',
  chooseTime: () => 'Choose a time.',
  tooFarAhead: (years: string) => `Choose a date within ${years} years.`,
  endBeforeStart: () => 'The end date is before the start date.',
  endTimeBeforeStart: () => 'The end must be after the start.',
  alreadyOver: () => 'This date has passed.',
  classesOver: () => 'All of these classes have already started.',
  classStarted: () => 'That class has already started. Choose a later time or day.',
  oneRoomAtATime: () => 'These classes overlap. For two rooms at once, send a request for each.',
  rateNeeded: () => 'Enter a rate, such as 45 or 45.50.',
  classLength: () => 'A class lasts from 10 to 480 minutes.',
  noSlots: () => 'Choose at least one day.',
  classesOverlap: () => 'Two of these classes overlap. Change a start time or the length.',
  noClassInDates: () => 'No class falls between these dates.',
  tripsOverlap: () => 'These dates overlap another trip.',
  email: () => 'Enter an e-mail address, such as name@example.com.',
  website: () => 'Enter a web address, such as example.com.',
  acceptTerms: () => 'Accept the terms to continue.',
};

export type Reason = keyof typeof reasons;

export function describeReason(message: string) {
  const [code, limit = ''] = message.split(':');
  return Object.entries(reasons).find(([name]) => name === code)?.[1](limit) ?? 'This is not valid.';
}
