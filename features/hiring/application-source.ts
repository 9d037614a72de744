import { serverTimestamp } from 'firebase/firestore';

import type { ClassSet } from '@/engine/classes';
import type { AcceptedConflicts } from '@/engine/offers';
import type { Job } from '@/features/jobs/job.logic';
import { documentAt, transact } from '@/services/documents';
import { Refusal } from '@/services/failure.logic';
import { pairId } from '@/utils/ids';

import { acceptedConflictsPath, type Application, newApplication } from './application.logic';

type Proposal = { offer: ClassSet; acceptedConflicts: AcceptedConflicts };

/** Resolves to false, and changes nothing, if she has applied already. */
export const applyTo = (
  job: Job,
  instructorId: string,
  { note, offer, acceptedConflicts }: Proposal & { note: string },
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
    transaction.set(documentAt(acceptedConflictsPath(instructorId, job.id)), acceptedConflicts);
    return true;
  });

export const amendOffer = (
  { id, instructorId, jobId }: Application,
  { offer, acceptedConflicts }: Proposal,
) =>
  transact(async (transaction) => {
    transaction.update(documentAt(`applications/${id}`), {
      offer,
      offerLapsed: false,
      offeredAt: serverTimestamp(),
    });
    transaction.set(documentAt(acceptedConflictsPath(instructorId, jobId)), acceptedConflicts);
  });

export const withdraw = ({ id }: Application) =>
  transact(async (transaction) => {
    const application = await transaction.get(documentAt(`applications/${id}`));
    if (application.get('stage') === 'hired') throw new Refusal('alreadyHired');
    if (application.get('stage') !== 'withdrawn')
      transaction.update(application.ref, { stage: 'withdrawn', stageChangedAt: serverTimestamp() });
  });
