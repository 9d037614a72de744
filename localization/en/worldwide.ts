export const relocation = {
  applying: (city: string) =>
    `These are judged as if you stayed in ${city}, with your classes at home stopped. The studio is told that you would relocate.`,
  wouldDisplace: (amount: string) => `Going would displace your bookings: ${amount}.`,
  wouldRelocate: 'Would relocate for this job',
  lacksTrip: (city: string) => `You are booked in ${city}, but have no trip there.`,
  offerTrip: (city: string, dates: string) =>
    `Add a trip to ${city}, ${dates}, so that your schedule knows where you are.`,
  noEnd:
    'This work has no end. Once you have moved, change the home city on your résumé, and end your classes elsewhere.',
  displacesNothing: 'It displaces none of your classes.',
  displacesBooking: (studio: string, amount: string) => `Too far to teach at ${studio}: ${amount}`,
  bookingsStay: 'Booked classes stay booked until you release them.',
  displacesElsewhere: (name: string, amount: string) => `You would miss at ${name}: ${amount}`,
  addTrip: 'Add this trip',
  tripAdded: 'Trip added',
  alerts: 'Alerts by country',
  alertsHint: 'Hear of new seasonal and permanent jobs there that are over 100 km from your home.',
  alertsNeedWilling: 'These come only while your published résumé says that you are willing to relocate.',
  tapCountry: 'Tap a country to add it.',
  addCountry: 'Add a country',
};

export const sharing = {
  shareJob: 'Share this job',
  shareStudio: 'Share this studio',
  job: (title: string, studio: string, terms: string) => `${studio} is hiring: ${title} · ${terms}`,
  studio: (name: string, place: string) => `${name} (${place}) is on Pilates Jobs.`,
  app: 'Pilates instructors and studios find each other on Pilates Jobs.',
  toTeachers: (studio: string) => `${studio} posts its classes and cover on Pilates Jobs. Join us there.`,
  toStudios: 'I find my classes on Pilates Jobs. Post yours there, and see who is free to teach them.',
  inviteTeachers: 'Invite your teachers',
  inviteStudios: 'Invite your studios',
  alerts: {
    jobs: 'You will get an alert when a job that fits is posted within your radius.',
    jobsOnceReady: 'Publish your résumé and set your hours, and you will get an alert when a job fits.',
    jobsOff: 'Turn on job alerts in Profile, and you will hear when a job fits.',
    teachers: 'Teachers get an alert when you post a job that fits, and you get one when they apply.',
    applicants: 'You will get an alert when someone applies.',
  },
  signInToOpen: 'Create an account or sign in, and the link will open.',
  page: {
    open: 'Open in the app',
    about: 'Instructors see which openings fit their week. Studios see who is free, and get classes covered.',
    closed: 'This job is not taking applications.',
    getIt: 'No app yet? Get it, and then open this link again.',
    searchStore: 'No app yet? Search for Pilates Jobs in your phone’s store, and then open this link again.',
  },
};
