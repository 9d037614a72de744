export const failures = {
  offline: 'You are offline. Connect and try again.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  unconfirmed: 'No answer came, so this may or may not have gone through. Trying again will not do it twice.',
  unreadable:
    'This version of the app cannot open this. Nothing is lost. Update the app, or contact support.',
  denied: 'The server did not allow that. Something may have changed since you opened this screen.',
  unexpected: 'Something went wrong. Please try again.',
  badRequest: 'The server could not accept that. Check what you entered, or update the app.',
  tooOften: 'That was tried too often. Wait a while and try again.',
  wrongSignIn: 'The e-mail address or password is wrong.',
  wrongPassword: 'The password is wrong.',
  badEmail: 'This is not a valid e-mail address.',
  emailTaken: 'This address already has an account. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  accountClosed: 'This account has been closed. Contact support.',
  roleFixed: 'This account already has a role. Support can change it.',
  locationDenied: 'Location is turned off for this app. You can allow it in your phone’s settings.',
  noPosition: 'Your phone could not tell where it is.',
  notInCity: 'You are not in that city right now, so the position was not changed.',
  pastedElsewhere:
    'That position is over 60 km from the city. Check the city, and that latitude comes first.',
  badCoordinates: 'These are not coordinates. They look like 51.5072, -0.1276.',
  noCentre: 'That city’s centre could not be found. Choose the city again.',
  siteInUse:
    'A site with open jobs or booked classes cannot be removed or moved to another city. Add a new site, and move or close those jobs first.',
  siteGone: 'This job’s site has been removed. Choose another.',
  badPhoto: 'That picture could not be read. Choose another.',
  availabilityFull:
    'Your availability can hold 1,000 dated entries, 50 trips, and 1,000 weekly classes elsewhere with 1,000 skipped dates. Remove some first.',
  editConflict:
    'This was also changed on another device, and the changes do not go together. Check it and save again.',
  studioProfileFirst: 'Save your studio’s profile first.',
  tooManyOpenJobs: 'A studio can have 200 open jobs. Close some first.',
  tooManyDrafts: 'A studio can have 100 drafts. Publish or delete some first.',
  tooManyPublished: 'A studio can publish 100 jobs a day. Save this as a draft, and publish it tomorrow.',
  jobClosed: 'This job is closed.',
  jobFilled: 'Every class of this job now has an instructor, so it takes no applications.',
  jobEnded: 'This job’s last class has started, so it takes no applications.',
  jobGone: 'This job is no longer available.',
  jobChanged: 'This job has just changed, so nothing was sent. Check it first.',
  nothingLeftToPost:
    'All of these classes are booked or still open in another posting of this job. Choose other dates or times.',
  declined: 'The studio has declined this application, so its offer cannot be changed.',
  releaseFirst: 'That would move or remove a booked class. Release it under Hired first.',
  alreadyApplied: 'You already applied',
  alreadyHired: 'You have just been hired, so release classes instead.',
  sheApplied: 'This instructor has already applied to this job.',
  withdrawn: 'This application has been withdrawn.',

  personUnavailable: 'This person is no longer available.',
  hireChanged:
    'Some of those classes are no longer possible, so nothing was booked. These are the ones left.',
  tooIntricate: 'This job is split into too many pieces. Post the rest as a new job.',
  purchasesUnavailable: 'Purchases are unavailable in this version of the app.',
};

export type FailureReason = keyof typeof failures;
