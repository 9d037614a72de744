import { onCall } from 'firebase-functions/https';

import { chooseRole } from './account/choose-role';
import { endOlderSessions } from './account/end-older-sessions';
import { eraseBusyTimes, saveBusyTimes } from './availability/busy-times';
import { saveAvailability } from './availability/save-availability';
import { routeTo } from './calls';
import { declineCover, takeCover } from './cover/answer';
import { cancelCover, setCoverAudience } from './cover/manage-request';
import { countRegulars, requestCover } from './cover/request-cover';
import { readArrivalNotes } from './hiring/arrival-notes';
import { reviewOffers } from './hiring/bookable';
import { hire } from './hiring/hire';
import { invite } from './hiring/invite';
import { moveStage } from './hiring/move-stage';
import { releaseClasses } from './hiring/release';
import { whoIsFree } from './hiring/who-is-free';
import { closeJob, dismissReleased } from './jobs/closing';
import { editJob } from './jobs/edit-job';
import { deleteDraft, saveJob } from './jobs/save-job';
import { forgetDevice, registerDevice } from './notifications/devices';
import { saveResume, setVisibility } from './profiles/save-resume';
import { saveStudio } from './profiles/save-studio';
import type { Stores } from './purchases/store';
import { purchaseVerifier } from './purchases/verify-purchase';
import { addRegular, askToBeRegular, removeRegular } from './regulars/membership';
import { findCities } from './search-cities';
import { region, secrets } from './settings';

/** One callable serves every call, so that a user waits for one cold start at most. */
export const createApi = (storeNamed: Stores) =>
  onCall(
    { region, secrets, memory: '1GiB', concurrency: 20 },
    routeTo([
      chooseRole,
      endOlderSessions,
      saveResume,
      setVisibility,
      saveStudio,
      saveAvailability,
      saveBusyTimes,
      eraseBusyTimes,
      saveJob,
      editJob,
      closeJob,
      dismissReleased,
      deleteDraft,
      moveStage,
      hire,
      reviewOffers,
      releaseClasses,
      readArrivalNotes,
      invite,
      whoIsFree,
      addRegular,
      askToBeRegular,
      removeRegular,
      requestCover,
      countRegulars,
      takeCover,
      declineCover,
      setCoverAudience,
      cancelCover,
      findCities,
      registerDevice,
      forgetDevice,
      purchaseVerifier(storeNamed),
    ]),
  );
