import { moveStageCall } from '@/features/hiring/hiring.logic';
import { subtract } from '@/features/timetable/class-sets.logic';
import { upcoming } from '@/features/timetable/classes.logic';
import { Refusal } from '@/services/failure.logic';

import { answer } from '../calls';
import { atomically, serverTime } from '../database';
import { notify } from '../notifications/notify';
import { canDeal } from '../safety/blocked';
import { ownCandidacy, setBooked } from './candidacy';

export const moveStage = answer(moveStageCall, ['studio'], ({ stage, ...key }, caller) =>
  atomically(async (transaction, reader) => {
    const [candidacy, reachable] = await Promise.all([
      ownCandidacy(reader, key, caller.id),
      canDeal(reader, caller.id, key.instructorId),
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
