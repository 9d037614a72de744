import { subtract } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { moveStageCall } from '@/features/hiring/hiring.logic';
import { Refusal } from '@/services/failure.logic';

import { handler } from '../calls';
import { inTransaction, serverTime } from '../database';
import { notify } from '../notifications/notify';
import { canContact } from '../safety/blocked';
import { ownCandidacy, setBooked } from './candidacy';

export const moveStage = handler(moveStageCall, ['studio'], ({ stage, ...key }, caller) =>
  inTransaction(async (transaction, reader) => {
    const [candidacy, reachable] = await Promise.all([
      ownCandidacy(reader, key, caller.id),
      canContact(reader, caller.id, key.instructorId),
    ]);
    const { job, application, booked, applicationRef } = candidacy;
    if (application.stage === 'withdrawn') throw new Refusal('withdrawn');
    if (application.stage === stage) return;

    const freed = upcoming(booked, job.zone, Date.now());
    if (freed.length > 0) setBooked(transaction, candidacy, subtract(booked, freed));
    transaction.update(applicationRef, {
      stage,
      stageChangedAt: serverTime,
      offerLapsed: application.offerLapsed || stage === 'declined',
    });
    if (reachable) notify(transaction, key.instructorId, job, { kind: 'stage', stage, classes: freed });
  }),
);
