import { serverTimestamp } from 'firebase/firestore';

import type { Job } from '@/features/jobs/job.logic';
import type { ClassSet } from '@/features/timetable/classes.logic';
import { pairId } from '@/features/validation/rules.logic';
import { documentAt, transact } from '@/services/documents';
import { Refusal } from '@/services/failure.logic';

import { type Application, newApplication } from './application.logic';
import { type Waivers, waiversPath } from './offer.logic';

type Proposal = { offer: ClassSet; waivers: Waivers };

/** Resolves to false, and changes nothing, if she has applied already. */
export const applyTo = (
  job: Job,
  instructorId: string,
  { note, offer, waivers }: Proposal & { note: string },
) =>
  transact(async (transaction) => {
    const application = await transaction.get(documentAt(`applications/${pairId(job.id, instructorId)}`));
    if (application.exists()) return false;
    const times = {
      createdAt: serverTimestamp(),
      stageChangedAt: serverTimestamp(),
      offeredAt: serverTimestamp(),
    };
    transaction.set(application.ref, { ...newApplication(job, instructorId, { note, offer }), ...times });
    transaction.set(documentAt(waiversPath(instructorId, job.id)), waivers);
    return true;
  });

export const amendOffer = ({ id, instructorId, jobId }: Application, { offer, waivers }: Proposal) =>
  transact(async (transaction) => {
    transaction.update(documentAt(`applications/${id}`), {
      offer,
      offerLapsed: false,
      offeredAt: serverTimestamp(),
    });
    transaction.set(documentAt(waiversPath(instructorId, jobId)), waivers);
  });

export const withdraw = ({ id }: Application) =>
  transact(async (transaction) => {
    const application = await transaction.get(documentAt(`applications/${id}`));
    if (application.get('stage') === 'hired') throw new Refusal('alreadyHired');
    if (application.get('stage') !== 'withdrawn')
      transaction.update(application.ref, { stage: 'withdrawn', stageChangedAt: serverTimestamp() });
  });
